import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { recoveryRequest } from '@rail/shared/schemas/recoveries';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useEmailDraft } from '@/storage/emailDraft';
import { classifyPaste, type ReceiptFieldName, type PasteResult } from '../model/paste';

export const RECEIPT_FIELD_NAMES = ['receiptNumber', 'email'] as const;

type Receipt = Record<ReceiptFieldName, string>;

export interface ReceiptFormModel {
  values: Receipt;
  invalid: Record<ReceiptFieldName, boolean>;
  /** What became of the last paste that was more than a field's value. */
  paste: PasteResult | undefined;
  changeText: (field: ReceiptFieldName, text: string) => void;
  choose: (field: ReceiptFieldName, value: string) => void;
  submit: () => void;
  /** Makes ready for another receipt of the same rider. */
  clearNumber: () => void;
}

export function useReceiptForm(
  receiptNumber: string,
  onSubmit: (receipt: Receipt) => void,
): ReceiptFormModel {
  const { watch, getValues, setValue, handleSubmit, reset, formState } = useForm<Receipt>({
    resolver: standardSchemaResolver(recoveryRequest),
    defaultValues: { receiptNumber, email: useEmailDraft.getState() },
  });
  const [paste, setPaste] = useState<PasteResult>();

  const choose = (field: ReceiptFieldName, value: string): void => {
    setValue(field, value, { shouldValidate: formState.isSubmitted });
    if (field === 'email') useEmailDraft.setState(value);
  };
  const applyPaste = (field: ReceiptFieldName, text: string): boolean => {
    const found = classifyPaste(field, text);
    if (found.kind === 'value') return false;
    setPaste(found);
    if (found.kind !== 'receipt') return true;
    for (const name of RECEIPT_FIELD_NAMES) {
      const { sure, candidates } = found.parsed[name];
      // What was typed stays, unless the receipt names something else.
      const typed = recoveryRequest.shape[name].safeParse(getValues(name)).data;
      if (candidates.length > 0) choose(name, sure ?? candidates.find((c) => c === typed) ?? '');
    }
    return true;
  };

  return {
    values: watch(),
    invalid: {
      receiptNumber: formState.errors.receiptNumber !== undefined,
      email: formState.errors.email !== undefined,
    },
    paste,
    changeText: (field, text) => {
      const oneKey = Math.abs(text.length - getValues(field).length) === 1;
      if (oneKey || !applyPaste(field, text)) choose(field, text);
    },
    choose,
    submit: () => {
      // A label that was typed key by key is dropped here.
      for (const name of RECEIPT_FIELD_NAMES) applyPaste(name, getValues(name));
      void handleSubmit(onSubmit)();
    },
    clearNumber: () => {
      reset({ receiptNumber: '', email: getValues('email') });
      setPaste(undefined);
    },
  };
}
