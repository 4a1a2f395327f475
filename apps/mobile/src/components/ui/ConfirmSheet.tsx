import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/api/errors';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  paragraphs: readonly string[];
  /** The label of the button that goes ahead. */
  confirmLabel: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something is given up. It closes once that is done, and shows why if it is not. */
export function ConfirmSheet({
  title,
  paragraphs,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onConfirm, onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {error && <Notice tone="danger" icon="alert-circle" text={errorText(error)} />}
      <Button kind="danger" label={confirmLabel} busy={isPending} onPress={() => mutate()} />
      <Button kind="plain" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
