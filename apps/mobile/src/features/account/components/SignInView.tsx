import { emailField, signInCodeField } from '@rail/shared/schemas/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { KEYPADS, OneFieldForm } from '@/components/ui/OneFieldForm';
import { Page } from '@/components/ui/Page';
import { StepCard } from '@/components/ui/StepCard';
import type { SignInModel } from '../hooks/useSignIn';
import { CodeEntry } from './CodeEntry';
import { DemoMailNotice } from './DemoMailNotice';

export function SignInView(model: SignInModel): ReactElement {
  const { t } = useTranslation('account');
  const { sentTo, skipSending } = model;
  return (
    <Page title={t('signIn')}>
      {sentTo === null ? (
        <StepCard title={t('email.title')} guidance={t('email.guidance')}>
          <OneFieldForm
            {...KEYPADS.email}
            label={t('email.label')}
            defaultValue={model.emailDraft}
            onChangeText={model.setEmail}
            schema={emailField}
            invalid={t('email.invalid')}
            error={model.sendError}
            submitLabel={t('email.send')}
            busy={model.sending}
            onSubmit={model.send}
          />
          {skipSending && (
            <Button compact kind="plain" label={t('email.haveCode')} onPress={skipSending} />
          )}
        </StepCard>
      ) : (
        <StepCard title={t('code.title')} guidance={t('code.guidance', { email: sentTo })}>
          <CodeEntry
            {...model}
            label={t('code.label')}
            invalid={t('code.invalid')}
            schema={signInCodeField}
            submitLabel={t('signIn')}
            resend={() => model.send(sentTo)}
          />
          <Button compact kind="plain" label={t('code.change')} onPress={model.changeAddress} />
        </StepCard>
      )}
      <DemoMailNotice />
    </Page>
  );
}
