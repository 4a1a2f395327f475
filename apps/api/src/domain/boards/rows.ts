import type { Departure, StationCall } from '@rail/shared/calls/departures';
import { judgeCall } from '@rail/shared/rules/status';
import type { Outlook } from '../history/outlook';
import { perObject } from '../per-object';
import { alightingCall, type Visit } from '../runs/day-index';
import type { Call, Run } from '../runs/run';
import { stationsOf } from '../runs/stations';
import type { Moment } from './moment';

/** The last stop at which the train still sets riders down. */
function lastServed(run: Run): Call | undefined {
  return run.calls.findLast((call) => call.setDown && !call.skipped);
}

/** The operator's own words, unless the train has been cut short. */
export function destinationOf({ timetable }: Moment, run: Run, call?: Call): string {
  const cutShort = !call?.skipped && run.calls.findLast((one) => one.setDown)?.skipped;
  const end = cutShort ? stationsOf(timetable).get(lastServed(run)?.stationId ?? '') : undefined;
  return (end?.id === call?.stationId ? undefined : end?.name) ?? call?.headsign ?? run.destination;
}

export function arrivalOf(moment: Moment, run: Run, call: Call): string {
  return moment.iso(
    run.cancelled || call.skipped ? call.arrival : (call.liveArrival ?? call.arrival),
  );
}

/** One train at one station: its departure, or its arrival where nobody boards. */
export function stationCall(moment: Moment, run: Run, call: Call, goesOn = true): StationCall {
  const boards = call.pickUp && call !== run.calls.at(-1);
  const cancelled = run.cancelled || call.skipped || !goesOn;
  const scheduledMs = boards ? call.departure : call.arrival;
  const liveMs = boards ? call.liveDeparture : call.liveArrival;
  const estimatedMs = cancelled ? null : liveMs;
  const { announcement, passed: departed } = call;
  const { status, delayMin } = judgeCall({
    scheduledMs,
    estimatedMs,
    cancelled,
    departed,
    announcement,
  });
  const posted = cancelled ? null : call.track;
  const predicted = cancelled || departed ? null : moment.outlook.predictTrack(run, call);
  return {
    tripId: run.id,
    seq: call.seq,
    stationId: call.stationId,
    scheduledAt: moment.iso(scheduledMs),
    estimatedAt: estimatedMs === null ? null : moment.iso(estimatedMs),
    status,
    delayMin,
    track: posted ?? predicted?.track ?? null,
    trackPredicted: predicted !== null,
    trackConfidence: posted === null ? (predicted?.confidence ?? 0) : 1,
    previousTrack: posted === null ? null : call.previousTrack,
    skipped: call.skipped,
  };
}

export function departureRow(moment: Moment, visit: Visit<Run>, to?: string): Departure {
  const { run, index } = visit;
  const call = run.calls[index]!;
  // A train whose every later stop is cancelled takes nobody anywhere from here.
  const goesOn = (lastServed(run)?.seq ?? -Infinity) > call.seq;
  const row = stationCall(moment, run, call, goesOn) as Departure;
  row.tripNumber = run.number;
  row.lineId = run.lineId;
  row.destination = destinationOf(moment, run, call);
  row.extra = run.extra || !call.listed;
  row.hints = moment.outlook
    .hintsFor(run)
    .filter(({ stationId }) => stationId === call.stationId || stationId === to)
    .map(({ stationId, kind }) => ({ stationId, kind }));
  const alighting = to === undefined ? undefined : alightingCall(visit, to);
  if (alighting) {
    row.arrivesAt = arrivalOf(moment, run, alighting);
    row.arrivalSkipped = alighting.skipped;
  }
  return row;
}

/** By outlook, run, the station that the rider is bound for, and the index of the call. */
const rowsOf = perObject<Outlook, (run: Run) => Map<string | undefined, Departure[]>>(() =>
  perObject(() => new Map()),
);

/**
 * A row changes only with its run, which is new whenever the train passes a stop, and with the
 * outlook, which is new at each poll. Until then every reply that shows it shares it.
 */
export function sharedRow(moment: Moment, visit: Visit<Run>, to?: string): Departure {
  const byStation = rowsOf(moment.outlook)(visit.run);
  const rows = byStation.get(to) ?? byStation.set(to, []).get(to)!;
  return (rows[visit.index] ??= Object.freeze(departureRow(moment, visit, to)));
}
