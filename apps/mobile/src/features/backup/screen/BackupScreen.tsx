import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { SignInRequired, useAccountRemountKey } from '@/features/account';
import { PaywallGate, openPaywall, useIsFeatureUnlocked } from '@/features/paywall';
import { BackupView } from '../components/BackupView';
import { useBackup } from '../hooks/useBackup';

export function BackupScreen(): ReactElement {
  return <AccountBackup key={useAccountRemountKey()} />;
}

function AccountBackup(): ReactElement {
  const { t } = useTranslation('backup');
  const backup = useBackup();
  const unlocked = useIsFeatureUnlocked('backup');
  const subscribe = (): void => openPaywall('backup');
  const page = (
    <Page key={backup.step.kind} title={t('title')}>
      {backup.status.kind === 'signedOut' ? (
        <SignInRequired reason={t('whySignIn')} />
      ) : (
        <BackupView {...backup} begin={unlocked ? backup.begin : subscribe} subscribe={subscribe} />
      )}
    </Page>
  );
  // Reading the code and deleting the copy are free, so the paywall shows only when there is neither.
  if (unlocked || backup.status.kind !== 'off' || backup.hasCopy !== false) return page;
  return (
    <PaywallGate feature="backup" title={t('title')}>
      {page}
    </PaywallGate>
  );
}
