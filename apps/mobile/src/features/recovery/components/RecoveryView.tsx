import { sixDigitCodeField } from '@rail/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { StepCard } from '@/components/ui/StepCard';
import { EmptyState, Spinner } from '@/components/ui/EmptyState';
import { CodeEntry, DemoMailNotice } from '@/features/account';
import type { ReceiptFormModel } from '../hooks/useReceiptForm';
import type { RecoveryModel } from '../hooks/useRecovery';
import { ImportedTickets } from './ImportedTickets';
import { ReceiptForm } from './ReceiptForm';

interface RecoveryViewProps extends RecoveryModel {
  form: ReceiptFormModel;
  signedIn: boolean;
  subscriber: boolean;
  showTickets: () => void;
}

export function RecoveryView(props: RecoveryViewProps): ReactElement {
  const { t } = useTranslation('recovery');
  const { step, lastRequest, receiptNumber, startOver } = props;
  switch (step.kind) {
    case 'form':
      if (lastRequest.busy) return <Spinner label={t('lookingUp')} />;
      return (
        <>
          {lastRequest.failure && (
            <Notice tone="danger" icon="alert-circle" text={lastRequest.failure} />
          )}
          <ReceiptForm form={props.form} signedIn={props.signedIn} />
          <RowGroup title={t('purchases.group')}>
            <Row
              icon={props.subscriber ? 'search' : 'lock-closed'}
              title={t('purchases.title')}
              caption={t(props.subscriber ? 'purchases.caption' : 'purchases.locked')}
              onPress={props.findPurchases}
            />
          </RowGroup>
          <DemoMailNotice />
        </>
      );
    case 'confirm': {
      const codeRejection =
        step.error && !lastRequest.busy ? t(`confirm.${step.error}`) : undefined;
      return (
        <>
          <StepCard title={t('confirm.title')} guidance={t('confirm.guidance', { receiptNumber })}>
            <CodeEntry
              label={t('confirm.label')}
              invalid={t('confirm.invalid')}
              schema={sixDigitCodeField}
              submitLabel={t('confirm.submit')}
              verifying={lastRequest.action === 'confirm' && lastRequest.busy}
              codeError={
                lastRequest.action === 'confirm'
                  ? (lastRequest.failure ?? codeRejection)
                  : undefined
              }
              verifyCode={(code) => props.confirm(step.id, code)}
              sending={lastRequest.action === 'resend' && lastRequest.busy}
              sendError={lastRequest.action === 'resend' ? lastRequest.failure : undefined}
              resent={lastRequest.action === 'resend' && !lastRequest.busy && !lastRequest.failure}
              resend={() => props.resend(step.id)}
            />
            <Button compact kind="plain" label={t('confirm.giveUp')} onPress={startOver} />
          </StepCard>
          <DemoMailNotice />
        </>
      );
    }
    case 'imported':
      return (
        <ImportedTickets tickets={step.tickets} added={step.added}>
          <Button label={t('imported.show')} onPress={props.showTickets} />
          <Button compact kind="plain" label={t('imported.another')} onPress={startOver} />
        </ImportedTickets>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert"
          tone="danger"
          title={t(`failed.${step.reason}.title`)}
          text={t(`failed.${step.reason}.text`, { receiptNumber })}
        >
          <Button label={t('failed.back')} onPress={startOver} />
        </EmptyState>
      );
  }
}
