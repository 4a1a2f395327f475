import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { PaywallGate } from '@/features/paywall';
import { useDeparted } from '@/api/boards';
import { RequireStations, type SelectedStations } from '../components/RequireStations';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { TrainGroup } from '../components/TrainGroup';
import { useRefresh } from '@/components/rail/useRefresh';
import { useDataFreshness } from '@/components/rail/useDataFreshness';

function DepartedTrains({ railway, from }: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const fetched = useDeparted(from.id);
  const freshness = useDataFreshness(fetched);
  const { reply, error } = fetched;
  if (!reply) return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;
  const [station, trains] = [from.name, reply.departures];
  return (
    <>
      <FreshnessLine
        freshness={freshness}
        demo={railway.operator.demo}
        like={trains[0]?.scheduledAt}
      />
      <TrainGroup
        title={t(freshness.kept ? 'departed.fromKept' : 'departed.from', { station })}
        trains={trains}
        railway={railway}
        nowMs={freshness.nowMs}
      />
      {trains.length === 0 && (
        <EmptyState
          icon="time"
          title={t('departed.none')}
          text={t(freshness.kept ? 'departed.noneKept' : 'departed.noneText', { station })}
        />
      )}
    </>
  );
}

export function DepartedScreen(): ReactElement {
  const title = useTranslation('departures').t('departed.title');
  return (
    <PaywallGate feature="departed" title={title}>
      <Page title={title} {...useRefresh()}>
        <RequireStations>{(route) => <DepartedTrains {...route} />}</RequireStations>
      </Page>
    </PaywallGate>
  );
}
