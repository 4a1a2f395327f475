import { isStrongHint } from '@rail/shared/rules/hints';
import type { Departure, Freshness } from '@rail/shared/schemas/departures';
import type { Predictions } from '../history/predictions';
import { withCachedJson } from '../cached-json';
import { weakMemoize } from '../weak-memoize';
import { findArrivalStopTime, type RunDeparture } from '../timetable/departure-index';
import type { StopTime, Run } from '../runs/run';
import { stationsById } from '../runs/stations';
import { trainLabelsAtStop } from '../timetable/run-parts';
import type { BoardContext } from './board-context';
import { buildArrivalFields, buildStopStatus, lastServedStop, withProvenance } from './stop-status';

/** The operator's headsign, unless the train has been cut short. */
export function destinationOf({ timetable }: BoardContext, run: Run, stopTime?: StopTime): string {
  const cutShort = !stopTime?.skipped && run.stopTimes.findLast((one) => one.setDown)?.skipped;
  const end = cutShort
    ? stationsById(timetable).get(lastServedStop(run)?.stationId ?? '')
    : undefined;
  return (
    (end?.id === stopTime?.stationId ? undefined : end?.name) ??
    stopTime?.headsign ??
    run.destination
  );
}

export function buildDepartureRow(
  context: BoardContext,
  runDeparture: RunDeparture<Run>,
  to?: string,
): Departure {
  const { run, index } = runDeparture;
  const stopTime = run.stopTimes[index]!;
  const row = buildStopStatus(context, run, stopTime, 'departure') as Departure;
  const { number, lineId } = trainLabelsAtStop(run, stopTime.seq);
  row.tripNumber = number;
  row.lineId = lineId;
  row.destination = destinationOf(context, run, stopTime);
  row.mode = run.mode ?? 'Rail';
  row.peak = run.peak ?? undefined;
  if (run.crowding && !stopTime.passed) row.crowding = run.crowding.crowding;
  row.extra = run.extra || !stopTime.listed;
  const arrivalStop = to === undefined ? undefined : findArrivalStopTime(runDeparture, to);
  row.hints = context.predictions
    .hintsFor(run)
    .filter(({ stationId }) => stationId === stopTime.stationId || stationId === to)
    .filter(isStrongHint)
    .map(({ stationId, kind, confidence, reason }) => ({ stationId, kind, confidence, reason }));
  if (arrivalStop) {
    Object.assign(row, buildArrivalFields(context, run, arrivalStop));
    row.arrivalSkipped = arrivalStop.skipped;
  }
  return withProvenance(context, run, stopTime, row);
}

interface CachedRows {
  feed?: Freshness['feed'];
  /** By the index of the stop. */
  withoutTo: Departure[];
  /** The same, by the station that the rider is bound for. */
  byTo?: Map<string, Departure[]>;
}

const rowCache = weakMemoize<Predictions, (run: Run) => CachedRows>(() =>
  weakMemoize(() => ({ withoutTo: [] })),
);

/**
 * A row changes only with its run, which is new whenever the train passes a stop, with the
 * predictions, which are new at each poll, and as its data ages. Until then all replies share it.
 */
export function cachedDepartureRow(
  context: BoardContext,
  runDeparture: RunDeparture<Run>,
  to?: string,
): Departure {
  const cached = rowCache(context.predictions)(runDeparture.run);

  const feed = context.feedStateOf(runDeparture.run);
  if (feed !== (cached.feed ??= feed))
    Object.assign(cached, { feed, withoutTo: [], byTo: undefined });
  let rows = cached.withoutTo;
  if (to !== undefined)
    rows = (cached.byTo ??= new Map()).get(to) ?? cached.byTo.set(to, []).get(to)!;
  return (rows[runDeparture.index] ??= withCachedJson(
    buildDepartureRow(context, runDeparture, to),
  ));
}
