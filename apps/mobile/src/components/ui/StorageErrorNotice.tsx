import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersistedList } from '@/storage/persistedList';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

interface StorageErrorNoticeProps {
  store: Pick<PersistedList<unknown>, 'load' | 'erase'>;
  title: string;
}

/** Shown for records that could not be read. They are erased only if the rider confirms it. */
export function StorageErrorNotice({ store, title }: StorageErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Notice tone="danger" icon="alert-circle" title={title} text={t('storageError.text')} />
      <Button kind="tinted" icon="refresh" label={t('tryAgain')} onPress={store.load} />
      <Button kind="plain" label={t('storageError.reset')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title={t('storageError.reset')}
          paragraphs={[t('storageError.warning')]}
          confirmLabel={t('storageError.confirm')}
          onConfirm={store.erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
