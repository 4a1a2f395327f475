import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '@/components/ui/LegalLinks';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { AccountRows } from '@/features/account';
import { useBackupStatus } from '@/features/backup';
import { LocationRow } from '@/features/maps';
import { useEntitlement } from '@/features/paywall';
import { ReminderSettings } from '@/features/reminders';
import { ExpiryNoticeSettings } from '@/features/tickets';
import { setDiagnosticsEnabled } from '@/storage/diagnostics';
import { usePreferences } from '@/storage/preferences';
import { useSession } from '@/storage/session';
import { useStations } from '@/api/stations';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'backup']);
  const entitlement = useEntitlement();
  const backup = useBackupStatus();
  const diagnostics = usePreferences((preferences) => preferences.diagnostics);
  const operator = useStations().stationIndex?.operator.name ?? t('about.theOperator');
  const lapsed = useSession((session) => session.lapsed);
  return (
    // A new page starts at the top, where the notice of an ended session and Sign in are.
    <Page key={String(lapsed)} title={t('title')}>
      <AccountRows />
      <RowGroup title={t('subscription.group')}>
        {entitlement?.pro ? (
          <Row icon="sparkles" title={t('subscription.on')} caption={t('subscription.onCaption')} />
        ) : (
          <Row
            icon="sparkles"
            title={t('subscription.off')}
            caption={t('subscription.offCaption')}
            onPress={() => router.push('/paywall')}
          />
        )}
        <Row
          icon="cloud-upload"
          tone={backup.kind === 'failed' ? 'warning' : 'accent'}
          title={t('backup:title')}
          caption={t(`backup:status.${backup.kind}`, {
            count: 'count' in backup ? backup.count : 0,
          })}
          onPress={() => router.push('/backup')}
        />
      </RowGroup>
      <ReminderSettings />
      <ExpiryNoticeSettings />
      <RowGroup title={t('privacy')}>
        <LocationRow />
        <SwitchRow
          icon="pulse"
          title={t('diagnostics.title')}
          caption={t('diagnostics.caption')}
          on={diagnostics}
          onSwitch={setDiagnosticsEnabled}
        />
        {diagnostics && (
          <Row
            icon="document-text"
            title={t('diagnostics.view')}
            onPress={() => router.push('/diagnostics')}
          />
        )}
      </RowGroup>
      <RowGroup title={t('about.group')}>
        <Row title={t('about.independent')} caption={t('about.notice', { operator })} />
        <Row title={t('about.version')} caption={Constants.expoConfig?.version} />
      </RowGroup>
      <LegalLinks />
    </Page>
  );
}
