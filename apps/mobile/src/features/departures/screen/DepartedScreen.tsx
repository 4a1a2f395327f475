import { isOutage } from '@rail/shared/rules/freshness';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaywallGate } from '@/features/paywall';
import { useDepartedTrains } from '@/api/boards';
import { RequireStations, type SelectedStations } from '../components/RequireStations';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { toLastKnownRow } from '../model/rows';
import { TrainGroup } from '../components/TrainGroup';
import { useRefreshControls } from '@/components/rail/useRefreshControls';
import { useDataFreshness } from '@/components/rail/useDataFreshness';

function DepartedTrains({ stationIndex, from }: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const fetched = useDepartedTrains(from.id);
  const freshness = useDataFreshness(fetched);
  const { reply, error } = fetched;
  if (!reply) return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  const [station, trains] = [
    from.name,
    reply.departures.map((row) => toLastKnownRow(row, freshness)),
  ];
  const lastKnown = freshness.outdated || isOutage(freshness);
  const empty = lastKnown ? 'unknown' : 'none';
  return (
    <>
      <FreshnessLine
        freshness={freshness}
        demo={stationIndex.operator.demo}
        like={trains[0]?.scheduledAt}
      />
      <TrainGroup
        title={t(lastKnown ? 'departed.fromLastKnown' : 'departed.from', { station })}
        rows={trains}
        stationIndex={stationIndex}
        nowMs={freshness.nowMs}
      />
      {trains.length === 0 && (
        <EmptyState
          icon="time"
          title={t(`departed.${empty}`)}
          text={t(`departed.${empty}Text`, { station })}
        />
      )}
    </>
  );
}

export function DepartedScreen(): ReactElement {
  const title = useTranslation('departures').t('departed.title');
  return (
    <PaywallGate feature="departed" title={title}>
      <Page title={title} {...useRefreshControls()}>
        <RequireStations>{(route) => <DepartedTrains {...route} />}</RequireStations>
      </Page>
    </PaywallGate>
  );
}
