import { useState, type ComponentProps, type ReactElement } from 'react';
import type { ZodType } from 'zod';
import { Button } from './Button';
import { TextField } from './TextField';

/** The keypad and autofill for each kind of thing that a rider is asked for. */
export const KEYPADS = {
  email: { inputMode: 'email', autoCapitalize: 'none', autoComplete: 'email' },
  digits: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  capitals: { autoCapitalize: 'characters', autoComplete: 'off' },
} as const;

interface OneFieldFormProps extends ComponentProps<typeof TextField> {
  schema: ZodType<string, string>;
  /** Shown when what was typed breaks the rule. */
  invalid: string;
  submitLabel: string;
  busy: boolean;
  onSubmit: (value: string) => void;
}

/** One field and its button. `error` goes away as soon as the rider types something else. */
export function OneFieldForm({
  schema,
  invalid,
  submitLabel,
  busy,
  onSubmit,
  error,
  defaultValue = '',
  onChangeText,
  ...field
}: OneFieldFormProps): ReactElement {
  const [typed, setTyped] = useState(defaultValue);
  const [submitted, setSubmitted] = useState<string>();
  const { data } = schema.safeParse(typed);
  const submit = (): void => {
    setSubmitted(typed);
    if (data !== undefined && !busy) onSubmit(data);
  };
  const message = data === undefined ? invalid : error;
  return (
    <>
      <TextField
        {...field}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          onChangeText?.(text);
        }}
        error={submitted === typed ? message : undefined}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} busy={busy} onPress={submit} />
    </>
  );
}
