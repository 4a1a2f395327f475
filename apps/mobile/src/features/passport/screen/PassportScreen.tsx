import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { UnreadLedger } from '@/components/UnreadLedger';
import { Vacancy } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { Gate } from '@/features/paywall/components/Gate';
import { useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { useRailway } from '@/services/railway';
import { Insights } from '../components/Insights';
import { RideList } from '../components/RideList';
import { RidingRow } from '../components/RidingRow';
import { Tally } from '../components/Tally';
import { ridesOf } from '../model/rides';
import { passportLedger, usePassportEntries, useRiding } from '../passportBook';

function Passport(): ReactElement {
  const { t } = useTranslation('passport');
  const { railway, error } = useRailway();
  const entries = usePassportEntries();
  const rides = useMemo(() => ridesOf(entries), [entries]);
  const riding = useRiding();
  const unread = passportLedger.useUnread();
  const withInsights = useUnlocked('insights');
  if (!railway) return <Awaited error={error} failed={t('failed')} loading={t('loading')} />;
  return (
    <>
      {riding && <RidingRow riding={riding} railway={railway} />}
      {unread && <UnreadLedger ledger={passportLedger} title={t('unread')} />}
      {rides.length > 0 && (
        <>
          <Tally rides={rides} railway={railway} />
          <RideList rides={rides} railway={railway} />
        </>
      )}
      {rides.length === 0 && !riding && !unread && (
        <Vacancy icon="ribbon-outline" title={t('empty.title')} text={t('empty.text')} />
      )}
      <Words preset="caption" soft centered>
        {t('private')}
      </Words>
      {withInsights && <Insights railway={railway} />}
    </>
  );
}

export function PassportScreen(): ReactElement {
  const { t } = useTranslation('passport');
  return (
    <Gate feature="passport" title={t('title')}>
      <Page title={t('title')}>
        <Passport />
      </Page>
    </Gate>
  );
}
