import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Notice } from '@/components/Notice';
import { KEYPADS, OneFieldForm } from '@/components/OneFieldForm';
import { Step } from '@/components/Step';
import type { BackupModel } from '../hooks/useBackup';
import { recoveryCodeField } from '../model/recoveryCode';
import { BackupOverview } from './BackupOverview';
import { CodeCard } from './CodeCard';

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
        <CodeCard code={step.code}>
          <Button label={t('code.saved')} busy={busy} onPress={() => props.create(step.code)} />
          {cancel}
        </CodeCard>
      )}
      {step.kind === 'showCode' && (
        <CodeCard code={step.code}>
          <Button label={t('common:done')} onPress={close} />
        </CodeCard>
      )}
      {step.kind === 'askCode' && (
        <Step title={t('restore.title')} guidance={t('restore.guidance')}>
          <OneFieldForm
            {...KEYPADS.capitals}
            label={t('restore.label')}
            rule={recoveryCodeField}
            invalid={t('restore.invalid')}
            error={failure}
            verb={t('restore.submit')}
            busy={busy}
            onSubmit={props.restore}
          />
          <Button compact kind="plain" label={t('restore.lost')} onPress={askToErase} />
          {cancel}
        </Step>
      )}
      {erasing && (
        <ConfirmSheet
          title={t('erase.title')}
          paragraphs={[t('erase.goes'), t('erase.stays')]}
          verb={t('erase.verb')}
          act={props.erase}
          onClose={() => setErasing(false)}
        />
      )}
    </>
  );
}
