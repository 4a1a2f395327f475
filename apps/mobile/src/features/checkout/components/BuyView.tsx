import type { CheckoutPrefill } from '@rail/shared/schemas/checkout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { errorText } from '@/api/errors';
import type { BuyModel } from '../hooks/useBuy';
import { CheckoutPage } from './CheckoutPage';

const STEP_ICONS = {
  start: { icon: 'card-outline' },
  unpaid: { icon: 'hourglass', tone: 'warning' },
  unknown: { icon: 'hourglass', tone: 'warning' },
  closed: { icon: 'close', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
  paid: { icon: 'checkmark' },
} as const;

interface BuyViewProps extends BuyModel {
  prefill: CheckoutPrefill;
  showTickets: () => void;
}

export function BuyView({
  step,
  opening,
  failure,
  open,
  finalize,
  cancel,
  prefill: { origin, destination },
  showTickets,
}: BuyViewProps): ReactElement {
  const { t } = useTranslation('checkout');
  if (step.kind === 'checkout') {
    const leave = <Button compact kind="tinted" label={t('page.leave')} onPress={finalize} />;
    return (
      <Page fixed title={t('page.title')} footer={leave}>
        <CheckoutPage allowlist={step.allowlist} onEnd={finalize} />
      </Page>
    );
  }
  const checkAgain = <Button kind="tinted" icon="refresh" label={t('check')} onPress={finalize} />;
  const toCheckout = (label: string): ReactElement => (
    <Button icon="lock-closed" label={label} busy={opening} onPress={open} />
  );
  const actions = {
    start: toCheckout(t('start.open')),
    finalizing: null,
    unpaid: (
      <>
        {toCheckout(t('unpaid.resume'))}
        {checkAgain}
      </>
    ),
    unknown: checkAgain,
    closed: toCheckout(t('closed.again')),
    cancelled: toCheckout(t('closed.again')),
    paid: <Button label={t('paid.show')} onPress={showTickets} />,
  };
  return (
    <Page key={step.kind} title={t('title')} footer={actions[step.kind]}>
      {failure && <Notice tone="danger" icon="alert-circle" text={failure} />}
      {step.kind === 'finalizing' ? (
        <Spinner label={t('finalizing')} />
      ) : (
        <EmptyState
          {...STEP_ICONS[step.kind]}
          title={t(`${step.kind}.title`, { count: step.kind === 'paid' ? step.count : 0 })}
          text={t(`${step.kind}.text`)}
        />
      )}
      {step.kind === 'unpaid' && (
        <Button compact kind="plain" label={t('unpaid.cancel')} onPress={cancel} />
      )}
      {step.kind === 'start' && origin && destination && (
        <Notice tone="accent" icon="train" text={t('start.stations', { origin, destination })} />
      )}
      {step.kind === 'start' && <Notice icon="card" text={t('start.fares')} />}
      {step.kind === 'unknown' && <Notice text={errorText(step.error)} />}
    </Page>
  );
}
