import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadFailure } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Vacancy, Waiting } from '@/components/Vacancy';
import { Words } from '@/components/Words';
import { Gate } from '@/features/paywall/components/Gate';
import { useUnlocked } from '@/features/paywall/hooks/useUnlocked';
import { useRailway } from '@/services/railway';
import { Insights } from '../components/Insights';
import { RideList } from '../components/RideList';
import { RidingRow } from '../components/RidingRow';
import { Tally } from '../components/Tally';
import { ridesOf } from '../model/rides';
import { usePassportEntries, useRiding } from '../passportBook';

function Passport(): ReactElement {
  const { t } = useTranslation('passport');
  const { railway, error, refresh } = useRailway();
  const entries = usePassportEntries();
  const rides = useMemo(() => ridesOf(entries), [entries]);
  const riding = useRiding();
  const withInsights = useUnlocked('insights');
  if (!railway) {
    return error ? (
      <LoadFailure title={t('failed')} error={error} onRetry={refresh} />
    ) : (
      <Waiting label={t('loading')} />
    );
  }
  return (
    <>
      {riding && <RidingRow riding={riding} railway={railway} />}
      {rides.length > 0 ? (
        <>
          <Tally rides={rides} railway={railway} />
          <RideList rides={rides} railway={railway} />
        </>
      ) : (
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
