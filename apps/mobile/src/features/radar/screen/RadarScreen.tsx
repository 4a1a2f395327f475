import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { useRefresh } from '@/features/departures/hooks/useRefresh';
import { openTrip } from '@/features/departures/openTrip';
import { Gate } from '@/features/paywall/components/Gate';
import { useScreenReader } from '@/services/screenReader';
import { RadarView } from '../components/RadarView';
import { useRadar } from '../hooks/useRadar';

const open = (tripId: string): void => openTrip({ tripId });

function Radar(): ReactElement {
  const { t } = useTranslation('maps');
  const { sweep, error } = useRadar();
  const listFirst = useScreenReader();
  return (
    // A pull to refresh would take the map's downward drags.
    <Page title={t('radar.title')} actions={useRefresh().actions}>
      {sweep ? (
        <RadarView sweep={sweep} listFirst={listFirst} onOpen={open} />
      ) : (
        <Awaited error={error} failed={t('radar.failed')} loading={t('radar.loading')} />
      )}
    </Page>
  );
}

export function RadarScreen(): ReactElement {
  const { t } = useTranslation('maps');
  return (
    <Gate feature="radar" title={t('radar.title')}>
      <Radar />
    </Gate>
  );
}
