import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { KEYPADS, OneFieldForm } from '@/components/ui/OneFieldForm';

interface CodeEntryProps {
  label: string;
  schema: ZodType<string, string>;
  /** Shown when what was typed does not fit the schema. */
  invalid: string;
  submitLabel: string;
  verifying: boolean;
  codeError: string | undefined;
  verifyCode: (code: string) => void;
  sending: boolean;
  sendError: string | undefined;
  resent: boolean;
  resend: () => void;
}

/** Takes a code that came by mail, and offers to send another. */
export function CodeEntry(props: CodeEntryProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <OneFieldForm
        {...KEYPADS.digits}
        autoFocus
        label={props.label}
        help={t('code.help')}
        schema={props.schema}
        invalid={props.invalid}
        error={props.codeError}
        submitLabel={props.submitLabel}
        busy={props.verifying}
        onSubmit={props.verifyCode}
      />
      <Button
        compact
        kind="plain"
        label={t('code.resend')}
        busy={props.sending}
        onPress={props.resend}
      />
      {props.resent && <Notice tone="accent" icon="mail" text={t('code.resent')} />}
      {props.sendError && <Notice tone="danger" icon="alert-circle" text={props.sendError} />}
    </>
  );
}
