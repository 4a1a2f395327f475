import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { KEYPADS, OneFieldForm } from '@/components/ui/OneFieldForm';
import { StepCard } from '@/components/ui/StepCard';
import type { BackupModel } from '../hooks/useBackup';
import { recoveryCodeField } from '../model/recoveryCode';
import { BackupOverview } from './BackupOverview';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export function BackupView(props: BackupModel & { subscribe: () => void }): ReactElement {
  const { t } = useTranslation(['backup', 'common']);
  const { step, busy, failure, close } = props;
  const [erasing, setErasing] = useState(false);
  const askToErase = (): void => setErasing(true);
  const cancel = <Button compact kind="plain" label={t('common:cancel')} onPress={close} />;
  return (
    <>
      {failure && step.kind !== 'askCode' && (
        <Notice tone="danger" icon="alert-circle" text={failure} />
      )}
      {step.kind === 'overview' && <BackupOverview {...props} askToErase={askToErase} />}
      {step.kind === 'newCode' && (
        <RecoveryCodeCard code={step.code}>
          <Button label={t('code.saved')} busy={busy} onPress={() => props.create(step.code)} />
          {cancel}
        </RecoveryCodeCard>
      )}
      {step.kind === 'showCode' && (
        <RecoveryCodeCard code={step.code}>
          <Button label={t('common:done')} onPress={close} />
        </RecoveryCodeCard>
      )}
      {step.kind === 'askCode' && (
        <StepCard title={t('restore.title')} guidance={t('restore.guidance')}>
          <OneFieldForm
            {...KEYPADS.capitals}
            label={t('restore.label')}
            schema={recoveryCodeField}
            invalid={t('restore.invalid')}
            error={failure}
            submitLabel={t('restore.submit')}
            busy={busy}
            onSubmit={props.restore}
          />
          <Button compact kind="plain" label={t('restore.lost')} onPress={askToErase} />
          {cancel}
        </StepCard>
      )}
      {erasing && (
        <ConfirmSheet
          title={t('erase.title')}
          paragraphs={[t('erase.goes'), t('erase.stays')]}
          confirmLabel={t('erase.confirm')}
          onConfirm={props.erase}
          onClose={() => setErasing(false)}
        />
      )}
    </>
  );
}
