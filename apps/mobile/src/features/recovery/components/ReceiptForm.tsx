import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Alarm } from '@/components/Alarm';
import { Button } from '@/components/Button';
import { Choices } from '@/components/Choices';
import { Field } from '@/components/Field';
import { Notice } from '@/components/Notice';
import { KEYPADS } from '@/components/OneFieldForm';
import { Step } from '@/components/Step';
import { Words } from '@/components/Words';
import { FIELD_NAMES, type ReceiptFormModel } from '../hooks/useReceiptForm';
import type { FieldName } from '../model/paste';

const KEYPAD_OF = { receiptNumber: KEYPADS.capitals, email: KEYPADS.email };

interface ReceiptFormProps {
  form: ReceiptFormModel;
  signedIn: boolean;
}

export function ReceiptForm({ form, signedIn }: ReceiptFormProps): ReactElement {
  const { t } = useTranslation('recovery');
  const { paste } = form;
  return (
    <Step title={t('form.title')} guidance={t('form.guidance')}>
      {(paste?.kind === 'tooLong' || paste?.kind === 'nothingFound') && (
        <Notice tone="danger" icon="alert-circle" text={t(`paste.${paste.kind}`)} />
      )}
      {FIELD_NAMES.map((name) => (
        <ReceiptField key={name} name={name} form={form} />
      ))}
      <Button icon="search" label={t('form.submit')} onPress={form.submit} />
      {!signedIn && (
        <Words preset="caption" soft centered>
          {t('form.signInNext')}
        </Words>
      )}
    </Step>
  );
}

function ReceiptField({ name, form }: { name: FieldName; form: ReceiptFormModel }): ReactElement {
  const { t } = useTranslation('recovery');
  const value = form.values[name];
  const finding = form.paste?.kind === 'receipt' ? form.paste.reading[name] : undefined;
  const candidates = finding?.candidates ?? [];
  const question = t(`${name}.which`, { count: candidates.length });
  const missed = finding && candidates.length === 0 && value === '';
  return (
    <>
      <Field
        {...KEYPAD_OF[name]}
        label={t(`${name}.label`)}
        help={finding?.sure === value ? t('paste.filled') : missed ? t('paste.missed') : undefined}
        error={form.invalid[name] ? t(`${name}.invalid`) : undefined}
        value={value}
        onChangeText={(text) => form.type(name, text)}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {candidates.length > 0 && !finding?.sure && (
        <>
          <Alarm says={question}>
            <Words preset="caption">{question}</Words>
          </Alarm>
          <Choices
            label={t(`${name}.found`)}
            options={candidates.map((candidate) => ({ value: candidate, label: candidate }))}
            chosen={value}
            onChoose={(candidate) => form.choose(name, candidate)}
          />
        </>
      )}
    </>
  );
}
