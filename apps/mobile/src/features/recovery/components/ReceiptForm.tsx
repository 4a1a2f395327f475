import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAnnouncer } from '@/components/ui/ErrorAnnouncer';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { TextField } from '@/components/ui/TextField';
import { Notice } from '@/components/ui/Notice';
import { KEYPADS } from '@/components/ui/OneFieldForm';
import { StepCard } from '@/components/ui/StepCard';
import { Text } from '@/components/ui/Text';
import { RECEIPT_FIELD_NAMES, type ReceiptFormModel } from '../hooks/useReceiptForm';
import type { ReceiptFieldName } from '../model/paste';

const KEYPAD_OF = { receiptNumber: KEYPADS.capitals, email: KEYPADS.email };

interface ReceiptFormProps {
  form: ReceiptFormModel;
  signedIn: boolean;
}

export function ReceiptForm({ form, signedIn }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation('recovery');
  const { paste } = form;
  return (
    <StepCard title={t('form.title')} guidance={t('form.guidance')}>
      {(paste?.kind === 'tooLong' || paste?.kind === 'nothingFound') && (
        <Notice tone="danger" icon="alert-circle" text={t(`paste.${paste.kind}`)} />
      )}
      {RECEIPT_FIELD_NAMES.map((name) => (
        <ReceiptField key={name} name={name} form={form} />
      ))}
      <Button icon="search" label={t('form.submit')} onPress={form.submit} />
      {!signedIn && (
        <Text preset="caption" secondary centered>
          {t('form.signInNext')}
        </Text>
      )}
    </StepCard>
  );
}

function ReceiptField({
  name,
  form,
}: {
  name: ReceiptFieldName;
  form: ReceiptFormModel;
}): ReactElement {
  const { t } = useTranslation('recovery');
  const value = form.values[name];
  const matches = form.paste?.kind === 'receipt' ? form.paste.parsed[name] : undefined;
  const candidates = matches?.candidates ?? [];
  const question = t(`${name}.which`, { count: candidates.length });
  const missed = matches && candidates.length === 0 && value === '';
  return (
    <>
      <TextField
        {...KEYPAD_OF[name]}
        label={t(`${name}.label`)}
        help={matches?.sure === value ? t('paste.filled') : missed ? t('paste.missed') : undefined}
        error={form.invalid[name] ? t(`${name}.invalid`) : undefined}
        value={value}
        onChangeText={(text) => form.changeText(name, text)}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {candidates.length > 0 && !matches?.sure && (
        <>
          <ErrorAnnouncer message={question}>
            <Text preset="caption">{question}</Text>
          </ErrorAnnouncer>
          <ChipGroup
            label={t(`${name}.found`)}
            options={candidates.map((candidate) => ({ value: candidate, label: candidate }))}
            selected={value}
            onSelect={(candidate) => form.choose(name, candidate)}
          />
        </>
      )}
    </>
  );
}
