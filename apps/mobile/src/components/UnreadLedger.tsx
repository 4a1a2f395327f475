import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/services/ledger';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';

interface UnreadLedgerProps {
  ledger: Pick<Ledger<unknown>, 'open' | 'erase'>;
  title: string;
}

/** Stands for records that could not be read. Only the rider's word has them written over. */
export function UnreadLedger({ ledger, title }: UnreadLedgerProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Notice tone="danger" icon="alert-circle" title={title} text={t('unread.text')} />
      <Button kind="tinted" icon="refresh" label={t('tryAgain')} onPress={ledger.open} />
      <Button kind="plain" label={t('unread.afresh')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={t('unread.afresh')}
          paragraphs={[t('unread.warning')]}
          verb={t('unread.verb')}
          act={ledger.erase}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
