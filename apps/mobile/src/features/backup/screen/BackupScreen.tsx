import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { SignInFirst } from '@/features/account/components/SignInFirst';
import { Gate } from '@/features/paywall/components/Gate';
import { openPaywall } from '@/features/paywall/hooks/useUnlocked';
import { useSignedIn } from '@/services/session';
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
        <SignInFirst reason={t('whySignIn')} />
      )}
    </Page>
  );
  // A rider whose subscription has lapsed can still read their code and delete their copy.
  if (backup.status.kind !== 'off') return page;
  return (
    <Gate feature="backup" title={t('title')}>
      {page}
    </Gate>
  );
}
