import { FACT_LIMITS, type JourneyFacts } from '@rail/shared/calls/explain';
import type { TripReply } from '@rail/shared/calls/trips';
import { clockText } from '@rail/shared/rules/wall-clock';

function clip(text: string, length: number = FACT_LIMITS.name): string {
  return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}

/** What the detail shows of a train, with names and clock times in place of every id and date. */
export function factsOf(
  trip: TripReply,
  stationName: (id: string) => string,
  highlightedSeq: number | undefined,
): JourneyFacts {
  return {
    destination: clip(trip.destination),
    status: trip.status,
    delayMin: trip.delayMin,
    feed: trip.feed,
    stops: trip.stops.slice(-FACT_LIMITS.stops).map((stop) => ({
      name: clip(stationName(stop.stationId)),
      scheduled: clockText(stop.scheduledAt),
      estimated: stop.estimatedAt && clockText(stop.estimatedAt),
      passed: stop.passed,
      skipped: stop.skipped,
      added: !stop.official,
      track: stop.track && clip(stop.track),
      trackPredicted: stop.trackPredicted,
      highlighted: stop.seq === highlightedSeq,
    })),
    hints: trip.hints
      .slice(0, FACT_LIMITS.hints)
      .map(({ stationId, kind, evidenceCount, runs }) => ({
        station: clip(stationName(stationId)),
        kind,
        evidenceCount,
        runCount: runs.length,
      })),
    alerts: trip.alerts
      .slice(0, FACT_LIMITS.alerts)
      .map(({ text }) => clip(text.split('\n')[0]!, FACT_LIMITS.alert)),
  };
}
