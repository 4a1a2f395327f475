import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { failureText } from '@/services/failure';
import type { BuyModel } from '../hooks/useBuy';
import { CheckoutPage } from './CheckoutPage';

interface BuyViewProps extends BuyModel {
  showTickets: () => void;
}

export function BuyView({
  step,
  opening,
  failure,
  open,
  finalize,
  showTickets,
}: BuyViewProps): ReactElement {
  const { t } = useTranslation('checkout');
  if (step.kind === 'checkout') {
    const leave = <Button compact kind="tinted" label={t('page.leave')} onPress={finalize} />;
    return (
      <Page fixed title={t('page.title')} footer={leave}>
        <CheckoutPage bounds={step.bounds} onEnd={finalize} />
      </Page>
    );
  }
  const checkAgain = <Button kind="tinted" icon="refresh" label={t('check')} onPress={finalize} />;
  return (
    <Page title={t('title')}>
      {step.kind === 'start' && (
        <Vacancy icon="card-outline" title={t('start.title')} text={t('start.text')}>
          <Button icon="lock-closed" label={t('start.open')} busy={opening} onPress={open} />
          <Words preset="caption" soft centered>
            {t('start.fares')}
          </Words>
        </Vacancy>
      )}
      {step.kind === 'finalizing' && <Waiting label={t('finalizing')} />}
      {step.kind === 'unpaid' && (
        <Vacancy icon="hourglass" tone="warning" title={t('unpaid.title')} text={t('unpaid.text')}>
          <Button label={t('unpaid.resume')} busy={opening} onPress={open} />
          {checkAgain}
        </Vacancy>
      )}
      {step.kind === 'unknown' && (
        <Vacancy
          icon="hourglass"
          tone="warning"
          title={t('unknown.title')}
          text={t('unknown.text')}
        >
          <Notice text={failureText(step.error)} />
          {checkAgain}
        </Vacancy>
      )}
      {step.kind === 'closed' && (
        <Vacancy icon="close" tone="neutral" title={t('closed.title')} text={t('closed.text')}>
          <Button label={t('closed.again')} busy={opening} onPress={open} />
        </Vacancy>
      )}
      {step.kind === 'paid' && (
        <Vacancy
          icon="checkmark"
          title={t('paid.title', { count: step.count })}
          text={t('paid.text')}
        >
          <Button label={t('paid.show')} onPress={showTickets} />
        </Vacancy>
      )}
      {failure && <Notice tone="danger" icon="alert-circle" text={failure} />}
    </Page>
  );
}
