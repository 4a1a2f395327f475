import { TRIP_FACTS_LIMITS, type TripFacts } from '@rail/shared/schemas/explain';
import type { TripReply } from '@rail/shared/schemas/trips';
import { isStrongHint } from '@rail/shared/rules/hints';
import { asArrival, isConfirmedDeparted } from '@rail/shared/rules/status';
import { formatClockTime } from '@rail/shared/rules/wall-clock';
import { nextStopOf } from '@/components/rail/trainProgress';
import { useRegionalFormats } from '@/lib/region';

function truncate(text: string, length: number = TRIP_FACTS_LIMITS.name): string {
  return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}

/** What the detail shows of a train, with names and clock times in place of every id and date. */
export function explainFactsOf(
  trip: TripReply,
  stationName: (id: string) => string,
  highlightedSeq: number | undefined,
  alightingSeq?: number,
): TripFacts {
  const stops = trip.stops.map((stop) =>
    stop.seq === alightingSeq && !stop.passed ? asArrival(stop) : stop,
  );
  const statusStop =
    stops.find(
      ({ seq, passed, status }) => seq === highlightedSeq && !passed && status !== 'Cancelled',
    ) ?? nextStopOf({ ...trip, stops });
  const { status, delayMin, lastKnownAt } = statusStop ?? trip;
  return {
    destination: truncate(trip.destination),
    status,
    delayMin,
    statusAt: statusStop && truncate(stationName(statusStop.stationId)),
    lastKnownAt: lastKnownAt && formatClockTime(lastKnownAt),
    hour12: !useRegionalFormats.getState().uses24HourClock,
    feed: trip.feed,
    stops: stops.slice(-TRIP_FACTS_LIMITS.stops).map((stop) => ({
      name: truncate(stationName(stop.stationId)),
      scheduled: formatClockTime(stop.scheduledAt),
      estimated: stop.estimatedAt && formatClockTime(stop.estimatedAt),
      passed: stop.passed,
      skipped: stop.skipped,
      added: !stop.official,
      track: stop.track && truncate(stop.track),
      trackPredicted: stop.trackPredicted,
      highlighted: stop.seq === highlightedSeq,
      presumed: stop.passed && !isConfirmedDeparted(stop),
      endsHere: stop.endsHere,
    })),
    hints: trip.hints
      .filter(isStrongHint)
      .slice(0, TRIP_FACTS_LIMITS.hints)
      .map(({ stationId, kind, evidenceCount, runs, reason }) => ({
        station: truncate(stationName(stationId)),
        kind,
        evidenceCount,
        runCount: runs.length,
        reason,
      })),
    alerts: trip.alerts
      .slice(0, TRIP_FACTS_LIMITS.alerts)
      .map(({ text }) => truncate(text.split('\n')[0]!, TRIP_FACTS_LIMITS.alert)),
  };
}
