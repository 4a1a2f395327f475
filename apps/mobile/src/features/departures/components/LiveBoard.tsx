import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Awaited } from '@/components/LoadFailure';
import { Notice } from '@/components/Notice';
import { Vacancy } from '@/components/Vacancy';
import { chooseStation } from '@/features/stations/hooks/useMyStations';
import { serverNow } from '@/services/serverClock';
import { useLiveBoard } from '../hooks/useLiveBoard';
import { alertsOnRoute, passedOver } from '../model/board';
import { AlertBanner } from './AlertBanner';
import type { Route } from './CommuteGate';
import { FreshnessLine } from './FreshnessLine';
import { NextTrainCard } from './NextTrainCard';
import { PossibleStops } from './PossibleStops';
import { Shortcuts } from './Shortcuts';
import { TimetableEnded } from './TimetableEnded';
import { TrainGroup } from './TrainGroup';

function NoTrains({ railway, from, to }: Route): ReactElement {
  const { t } = useTranslation('departures');
  const { timetableEnds } = railway.operator;
  if (Date.parse(timetableEnds) < serverNow()) return <TimetableEnded lastDay={timetableEnds} />;
  if (!to) {
    const text = t('board.noTrainsText', { from: from.name });
    return <Vacancy icon="moon" title={t('board.noTrains')} text={text} />;
  }
  const text = t('board.noDirectText', { from: from.name, to: to.name });
  return (
    <Vacancy icon="git-branch" title={t('board.noDirect')} text={text}>
      <Button label={t('board.showAll')} onPress={() => chooseStation('to', undefined)} />
    </Vacancy>
  );
}

/** Everything under the lead card, once the rider has chosen a station. */
export function LiveBoard(route: Route): ReactElement {
  const { t } = useTranslation('departures');
  const { railway, from, to } = route;
  const { reply, board, moment, error } = useLiveBoard(from.id, to?.id);
  if (!reply || !board)
    return <Awaited error={error} failed={t('failed')} loading={t('loading')} />;

  const first = reply.departures[0] ?? reply.later[0];
  const shared = { railway, toId: to?.id };
  const group = { ...shared, nowMs: moment.nowMs };
  return (
    <>
      <FreshnessLine moment={moment} demo={railway.operator.demo} like={first?.scheduledAt} />
      <AlertBanner alerts={alertsOnRoute(reply.alerts, from, to)} railway={railway} />
      {!first && <NoTrains {...route} />}
      {first && reply.departures.length === 0 && !moment.kept && (
        <Notice icon="moon" text={t(to ? 'board.quietDirect' : 'board.quiet')} />
      )}
      {board.next && (
        <NextTrainCard
          {...shared}
          train={board.next}
          moment={moment}
          passedOver={passedOver(board)}
        />
      )}
      <Shortcuts />
      <TrainGroup {...group} title={t('board.soon')} trains={board.soon} />
      <PossibleStops stops={board.mayAlsoStop} />
      <TrainGroup {...group} title={t('board.later')} trains={board.later} below />
      <TrainGroup {...group} title={t('board.past')} trains={board.past} below />
    </>
  );
}
