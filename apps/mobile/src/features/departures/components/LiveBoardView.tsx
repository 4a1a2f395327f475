import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBanner } from '@/components/rail/AlertBanner';
import { StaleDataNotice, UpdatedStamp } from '@/components/rail/FreshnessLine';
import { useTrackAnnouncements } from '@/components/rail/useTrackAnnouncements';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ReadyTicketOffer } from '@/features/tickets';
import { serverNow } from '@/storage/serverClock';
import { chooseStation } from '@/storage/useMyStations';
import { useLiveBoard } from '../hooks/useLiveBoard';
import { comingRows, departsSoon } from '../model/board';
import { NextTrainCard } from './NextTrainCard';
import { PossibleStops } from './PossibleStops';
import type { SelectedStations } from './RequireStations';
import { TimetableEnded } from './TimetableEnded';
import { TrainGroup } from './TrainGroup';

function NoTrains({
  stationIndex,
  from,
  to,
  directOnly,
}: SelectedStations & { directOnly: boolean }): ReactElement {
  const { t } = useTranslation('departures');
  const { timetableEnds } = stationIndex.operator;
  if (Date.parse(timetableEnds) < serverNow()) return <TimetableEnded lastDay={timetableEnds} />;
  if (!to) {
    const text = t('board.noTrainsText', { from: from.name });
    return <EmptyState icon="moon" title={t('board.noTrains')} text={text} />;
  }
  const kind = directOnly ? 'noDirect' : 'noRoute';
  return (
    <EmptyState
      icon="git-branch"
      title={t(`board.${kind}`)}
      text={t(`board.${kind}Text`, { from: from.name, to: to.name })}
    >
      <Button label={t('board.showAll')} onPress={() => chooseStation('to', undefined)} />
    </EmptyState>
  );
}

interface LiveBoardViewProps extends SelectedStations {
  /** What would push the next train off a small screen, and so comes after it there. */
  afterNextTrain: ReactElement | false;
}

/** The alerts, the next train and the rows, once the rider has chosen a station. */
export function LiveBoardView({ afterNextTrain, ...stations }: LiveBoardViewProps): ReactElement {
  const { t } = useTranslation('departures');
  const { stationIndex, from, to } = stations;
  const { board, rows, alerts, mayAlsoStop, freshness, directOnly, laterDirect, error } =
    useLiveBoard(from.id, to?.id);
  useTrackAnnouncements(rows);
  if (!board)
    return (
      <>
        {afterNextTrain}
        <QueryFallback error={error} failed={t('failed')} loading={t('loading')} />
      </>
    );

  const { nowMs } = freshness;
  const coming = comingRows(board);
  const first = coming[0] ?? board.past[0];
  const context = { stationIndex, toId: to?.id, nowMs };
  const group = { ...context, alternatives: coming };
  return (
    <>
      <AlertBanner alerts={alerts} stationIndex={stationIndex} />
      {!afterNextTrain && <StaleDataNotice {...freshness} />}
      {board.next && <NextTrainCard {...context} row={board.next} board={board} />}
      {afterNextTrain && <StaleDataNotice {...freshness} />}
      {directOnly && <Notice icon="git-branch" text={t('board.directOnly')} />}
      {afterNextTrain}
      {to && <ReadyTicketOffer from={from} to={to} train={board.next} />}
      <UpdatedStamp
        freshness={freshness}
        demo={stationIndex.operator.demo}
        like={first?.scheduledAt}
      />
      {!first && <NoTrains {...stations} directOnly={directOnly} />}
      {first && !freshness.outdated && !coming.some((row) => departsSoon(row, nowMs)) && (
        <Notice icon="moon" text={t(directOnly ? 'board.quietDirect' : 'board.quiet')} />
      )}
      <TrainGroup {...group} rows={board.soon} />
      <PossibleStops stops={mayAlsoStop} stationIndex={stationIndex} toId={to?.id} />
      <TrainGroup
        {...group}
        title={t('board.later')}
        rows={board.later.filter((row) => !laterDirect.includes(row))}
        below={board.soon.length > 0}
      />
      <TrainGroup {...group} title={t('board.laterDirect')} rows={laterDirect} below />
      {to && first && (
        <Button
          compact
          kind="plain"
          label={t('board.more')}
          onPress={() => router.navigate('/timetable')}
        />
      )}
      <TrainGroup {...context} title={t('board.past')} rows={board.past} below />
    </>
  );
}
