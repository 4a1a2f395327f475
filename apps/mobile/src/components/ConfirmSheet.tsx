import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/services/failure';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface ConfirmSheetProps {
  title: string;
  paragraphs: readonly string[];
  /** The label of the button that goes ahead. */
  verb: string;
  act: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before something is given up. It closes once that is done, and shows why if it is not. */
export function ConfirmSheet({
  title,
  paragraphs,
  verb,
  act,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: act, onSuccess: onClose });
  return (
    <Sheet title={title} onClose={onClose}>
      {paragraphs.map((paragraph) => (
        <Words key={paragraph}>{paragraph}</Words>
      ))}
      {error && <Notice tone="danger" icon="alert-circle" text={failureText(error)} />}
      <Button kind="danger" label={verb} busy={isPending} onPress={() => mutate()} />
      <Button kind="plain" label={t('cancel')} onPress={onClose} />
    </Sheet>
  );
}
