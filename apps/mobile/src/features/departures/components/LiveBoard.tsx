import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Notice } from '@/components/ui/Notice';
import { EmptyState } from '@/components/ui/EmptyState';
import { chooseStation } from '@/storage/useMyStations';
import { serverNow } from '@/storage/serverClock';
import { useLiveBoard } from '../hooks/useLiveBoard';
import { alertsOnRoute, unusableBefore } from '../model/board';
import { AlertBanner } from '@/components/rail/AlertBanner';
import type { SelectedStations } from './RequireStations';
import { FreshnessLine } from '@/components/rail/FreshnessLine';
import { NextTrainCard } from './NextTrainCard';
import { PossibleStops } from './PossibleStops';
import { Shortcuts } from './Shortcuts';
import { TimetableEnded } from './TimetableEnded';
import { TrainGroup } from './TrainGroup';

function NoTrains({ railway, from, to }: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const { timetableEnds } = railway.operator;
  if (Date.parse(timetableEnds) < serverNow()) return <TimetableEnded lastDay={timetableEnds} />;
  if (!to) {
    const text = t('board.noTrainsText', { from: from.name });
    return <EmptyState icon="moon" title={t('board.noTrains')} text={text} />;
  }
  const text = t('board.noDirectText', { from: from.name, to: to.name });
  return (
    <EmptyState icon="git-branch" title={t('board.noDirect')} text={text}>
      <Button label={t('board.showAll')} onPress={() => chooseStation('to', undefined)} />
    </EmptyState>
  );
}

/** Everything under the lead card, once the rider has chosen a station. */
export function LiveBoard(route: SelectedStations): ReactElement {
  const { t } = useTranslation('departures');
  const { railway, from, to } = route;
  const { reply, board, freshness, error } = useLiveBoard(from.id, to?.id);
  if (!reply || !board)
    return <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />;

  const first = reply.departures[0] ?? reply.later[0];
  const shared = { railway, toId: to?.id };
  const group = { ...shared, nowMs: freshness.nowMs };
  return (
    <>
      <FreshnessLine freshness={freshness} demo={railway.operator.demo} like={first?.scheduledAt} />
      <AlertBanner alerts={alertsOnRoute(reply.alerts, from, to)} railway={railway} />
      {!first && <NoTrains {...route} />}
      {first && reply.departures.length === 0 && !freshness.kept && (
        <Notice icon="moon" text={t(to ? 'board.quietDirect' : 'board.quiet')} />
      )}
      {board.next && (
        <NextTrainCard
          {...shared}
          train={board.next}
          freshness={freshness}
          unusableBefore={unusableBefore(board)}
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
