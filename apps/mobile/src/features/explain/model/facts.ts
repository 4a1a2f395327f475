import { FACT_LIMITS, type TripFacts } from '@rail/shared/schemas/explain';
import type { TripReply } from '@rail/shared/schemas/trips';
import { formatClockTime } from '@rail/shared/rules/wall-clock';

function truncate(text: string, length: number = FACT_LIMITS.name): string {
  return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}

/** What the detail shows of a train, with names and clock times in place of every id and date. */
export function explainFactsOf(
  trip: TripReply,
  stationName: (id: string) => string,
  highlightedSeq: number | undefined,
): TripFacts {
  return {
    destination: truncate(trip.destination),
    status: trip.status,
    delayMin: trip.delayMin,
    feed: trip.feed,
    stops: trip.stops.slice(-FACT_LIMITS.stops).map((stop) => ({
      name: truncate(stationName(stop.stationId)),
      scheduled: formatClockTime(stop.scheduledAt),
      estimated: stop.estimatedAt && formatClockTime(stop.estimatedAt),
      passed: stop.passed,
      skipped: stop.skipped,
      added: !stop.official,
      track: stop.track && truncate(stop.track),
      trackPredicted: stop.trackPredicted,
      highlighted: stop.seq === highlightedSeq,
    })),
    hints: trip.hints
      .slice(0, FACT_LIMITS.hints)
      .map(({ stationId, kind, evidenceCount, runs }) => ({
        station: truncate(stationName(stationId)),
        kind,
        evidenceCount,
        runCount: runs.length,
      })),
    alerts: trip.alerts
      .slice(0, FACT_LIMITS.alerts)
      .map(({ text }) => truncate(text.split('\n')[0]!, FACT_LIMITS.alert)),
  };
}
