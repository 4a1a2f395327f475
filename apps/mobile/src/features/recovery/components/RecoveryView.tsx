import { codeField } from '@rail/shared/calls/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Row } from '@/components/Row';
import { Step } from '@/components/Step';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { CodeEntry } from '@/features/account/components/CodeEntry';
import { DemoMailNotice } from '@/features/account/components/DemoMailNotice';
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
  const { step, last, receiptNumber, startOver } = props;
  switch (step.kind) {
    case 'form':
      if (last.busy) return <Waiting label={t('lookingUp')} />;
      return (
        <>
          {last.failure && <Notice tone="danger" icon="alert-circle" text={last.failure} />}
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
      const refusal = step.error && !last.busy ? t(`confirm.${step.error}`) : undefined;
      return (
        <>
          <Step title={t('confirm.title')} guidance={t('confirm.guidance', { receiptNumber })}>
            <CodeEntry
              label={t('confirm.label')}
              rule={codeField}
              verb={t('confirm.submit')}
              checking={last.verb === 'confirm' && last.busy}
              codeFailure={last.verb === 'confirm' ? (last.failure ?? refusal) : undefined}
              check={(code) => props.confirm(step.id, code)}
              sending={last.verb === 'resend' && last.busy}
              sendFailure={last.verb === 'resend' ? last.failure : undefined}
              resent={last.verb === 'resend' && !last.busy && !last.failure}
              resend={() => props.resend(step.id)}
            />
            <Button compact kind="plain" label={t('confirm.giveUp')} onPress={startOver} />
          </Step>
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
        <Vacancy
          icon="alert"
          tone="danger"
          title={t(`failed.${step.reason}.title`)}
          text={t(`failed.${step.reason}.text`, { receiptNumber })}
        >
          <Button label={t('failed.back')} onPress={startOver} />
        </Vacancy>
      );
  }
}
