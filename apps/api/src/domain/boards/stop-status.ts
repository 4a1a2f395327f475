import { toLastKnownStop, hasLiveData } from '@rail/shared/rules/last-known';
import { computeTrainStatus } from '@rail/shared/rules/status';
import type { StopTimeReply } from '@rail/shared/schemas/departures';
import type { TripStop } from '@rail/shared/schemas/trips';
import { alertClosuresByRun } from '../alerts/alerts';
import { expectedTimes, isServed } from '../runs/expected-times';
import type { Run, StopTime } from '../runs/run';
import type { BoardContext } from './board-context';

/** The last stop at which the train still sets riders down. */
export function lastServedStop(run: Run): StopTime | undefined {
  return run.stopTimes.findLast((stopTime) => stopTime.setDown && !stopTime.skipped);
}

/** The train was to go further, but every later stop is skipped. */
export function terminatesEarlyAt(run: Run, stopTime: StopTime): boolean {
  if (stopTime.departedOnward) return false;
  const planned = run.stopTimes.findLast((one) => one.setDown);
  if (!planned?.skipped || stopTime.skipped || planned.seq < stopTime.seq) return false;
  return (lastServedStop(run)?.seq ?? -Infinity) <= stopTime.seq;
}

export function buildArrivalFields(
  context: BoardContext,
  run: Run,
  stopTime: StopTime,
): Pick<TripStop, 'arrivesAt' | 'scheduledArrivalAt'> {
  const { stationId, arrival } = stopTime;
  const expected = isServed(stopTime)
    ? expectedTimes(run)[run.stopTimes.indexOf(stopTime)]!.arrival
    : arrival;
  const arrivesAt = context.toIso(expected, stationId);
  return expected === arrival
    ? { arrivesAt }
    : { arrivesAt, scheduledArrivalAt: context.toIso(arrival, stationId) };
}

/** One train's arrival or departure at one station, as last reported. `withProvenance` finishes it. */
export function buildStopStatus(
  context: BoardContext,
  run: Run,
  stopTime: StopTime,
  event: 'arrival' | 'departure',
): StopTimeReply {
  const { stationId, announcement, skipped, details, passed: departed } = stopTime;
  const isDeparture = event === 'departure';
  const endsHere = terminatesEarlyAt(run, stopTime);
  const cancelled = stopTime.cancelled || skipped || (endsHere && isDeparture);
  const scheduledMs = stopTime[event];
  const liveMs = isDeparture ? stopTime.liveDeparture : stopTime.liveArrival;
  const estimatedMs = cancelled ? null : liveMs;
  const { status, delayMin } = computeTrainStatus({
    scheduledMs,
    estimatedMs,
    cancelled,
    departed,
    announcement: endsHere ? null : announcement,
  });
  const hasTrack = !cancelled && !endsHere;
  const posted = hasTrack ? stopTime.track : null;
  const predicted = hasTrack && !departed ? context.predictions.predictTrack(run, stopTime) : null;
  const reply: StopTimeReply = {
    tripId: run.id,
    seq: stopTime.seq,
    stationId,
    scheduledAt: context.toIso(scheduledMs, stationId),
    estimatedAt: estimatedMs === null ? null : context.toIso(estimatedMs, stationId),
    status,
    delayMin,
    track: posted ?? predicted?.track ?? null,
    trackPredicted: predicted !== null,
    trackConfidence: posted === null ? (predicted?.confidence ?? 0) : 1,
    previousTrack: posted === null ? null : stopTime.previousTrack,
    skipped,
  };
  if (details?.flagStop) reply.flagStop = true;
  if (details?.notes.length) reply.notes = details.notes;
  if (details?.mayLeaveEarly) reply.mayLeaveEarly = true;
  if (endsHere) reply.endsHere = true;
  if (cancelled) {
    const closures = alertClosuresByRun(context.snapshot.alerts).get(run.id);
    const closedId = endsHere ? run.stopTimes.at(-1)!.stationId : stationId;
    reply.reason = closures?.find((one) => (one.stationId ?? closedId) === closedId)?.reason;
  }
  return reply;
}

/** Adds how a finished row or stop is known, and takes out what has lapsed. */
export function withProvenance<T extends StopTimeReply>(
  context: BoardContext,
  run: Run,
  stopTime: StopTime,
  reply: T,
): T {
  const { confirmedAt } = run;
  if (reply.status !== 'Departed') reply.basis = hasLiveData(reply) ? 'Reported' : 'Timetable';
  else if (!stopTime.presumed) reply.basis = 'Reported';
  else if (stopTime.liveDeparture === null) reply.basis = 'Timetable';
  else {
    reply.basis = 'LastKnown';
    reply.lastKnownAt = context.toIso(Math.min(run.heardAt ?? Infinity, stopTime.liveDeparture));
  }
  const feed = context.feedStateOf(run);
  return feed === 'Live'
    ? reply
    : toLastKnownStop(reply, { feed, updatedAt: context.toIso(confirmedAt!) });
}
