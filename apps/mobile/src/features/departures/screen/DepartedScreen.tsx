import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaited } from '@/components/LoadFailure';
import { Page } from '@/components/Page';
import { Vacancy } from '@/components/Vacancy';
import { Gate } from '@/features/paywall/components/Gate';
import { useDeparted } from '@/services/boards';
import { CommuteGate, type Route } from '../components/CommuteGate';
import { FreshnessLine } from '../components/FreshnessLine';
import { TrainGroup } from '../components/TrainGroup';
import { useRefresh } from '../hooks/useRefresh';
import { useStanding } from '../hooks/useStanding';

function DepartedTrains({ railway, from }: Route): ReactElement {
  const { t } = useTranslation('departures');
  const fetched = useDeparted(from.id);
  const moment = useStanding(fetched);
  const { reply, error } = fetched;
  if (!reply) return <Awaited error={error} failed={t('failed')} loading={t('loading')} />;
  const [station, trains] = [from.name, reply.departures];
  return (
    <>
      <FreshnessLine moment={moment} demo={railway.operator.demo} like={trains[0]?.scheduledAt} />
      <TrainGroup
        title={t(moment.kept ? 'departed.fromKept' : 'departed.from', { station })}
        trains={trains}
        railway={railway}
        nowMs={moment.nowMs}
      />
      {trains.length === 0 && (
        <Vacancy
          icon="time"
          title={t('departed.none')}
          text={t(moment.kept ? 'departed.noneKept' : 'departed.noneText', { station })}
        />
      )}
    </>
  );
}

export function DepartedScreen(): ReactElement {
  const title = useTranslation('departures').t('departed.title');
  return (
    <Gate feature="departed" title={title}>
      <Page title={title} {...useRefresh()}>
        <CommuteGate>{(route) => <DepartedTrains {...route} />}</CommuteGate>
      </Page>
    </Gate>
  );
}
