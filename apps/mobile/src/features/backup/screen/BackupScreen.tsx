import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { SignInRequired } from '@/features/account';
import { PaywallGate, openPaywall } from '@/features/paywall';
import { useSignedIn } from '@/storage/session';
import { BackupView } from '../components/BackupView';
import { useBackup } from '../hooks/useBackup';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation('backup');
  const backup = useBackup();
  const page = (
    <Page key={backup.step.kind} title={t('title')}>
      {useSignedIn() ? (
        <BackupView {...backup} subscribe={() => openPaywall('backup')} />
      ) : (
        <SignInRequired reason={t('whySignIn')} />
      )}
    </Page>
  );
  // A rider whose subscription has lapsed can still read their code and delete their copy.
  if (backup.status.kind !== 'off') return page;
  return (
    <PaywallGate feature="backup" title={t('title')}>
      {page}
    </PaywallGate>
  );
}
