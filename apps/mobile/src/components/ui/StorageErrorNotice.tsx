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

/** Stands for records that could not be read. Only the rider's word has them written over. */
export function StorageErrorNotice({ store, title }: StorageErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Notice tone="danger" icon="alert-circle" title={title} text={t('unread.text')} />
      <Button kind="tinted" icon="refresh" label={t('tryAgain')} onPress={store.load} />
      <Button kind="plain" label={t('unread.afresh')} onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title={t('unread.afresh')}
          paragraphs={[t('unread.warning')]}
          confirmLabel={t('unread.verb')}
          onConfirm={store.erase}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
