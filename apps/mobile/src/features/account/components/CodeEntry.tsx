import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodType } from 'zod';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { KEYPADS, OneFieldForm } from '@/components/OneFieldForm';

interface CodeEntryProps {
  label: string;
  rule: ZodType<string, string>;
  verb: string;
  checking: boolean;
  codeFailure: string | undefined;
  check: (code: string) => void;
  sending: boolean;
  sendFailure: string | undefined;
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
        rule={props.rule}
        invalid={t('code.invalid')}
        error={props.codeFailure}
        verb={props.verb}
        busy={props.checking}
        onSubmit={props.check}
      />
      <Button
        compact
        kind="plain"
        label={t('code.resend')}
        busy={props.sending}
        onPress={props.resend}
      />
      {props.resent && <Notice tone="accent" icon="mail" text={t('code.resent')} />}
      {props.sendFailure && <Notice tone="danger" icon="alert-circle" text={props.sendFailure} />}
    </>
  );
}
