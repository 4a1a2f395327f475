import type { ScheduledRun } from '@rail/api/domain/timetable/timetable';
import {
  encodeFeed,
  STOP_SCHEDULE_RELATIONSHIP,
  type FeedEntity,
  type FeedStopUpdate,
} from '@rail/api/operators/gtfs/realtime-messages';
import { standardRealtimeDialect } from '@rail/api/operators/gtfs/realtime-trains';
import { mnrRealtimeDialect } from '@rail/api/operators/mnr/realtime-dialect';

/** The two ways in which a feed can show a skip, and the dialect that reads each. */
export const STYLES = {
  /** A skip is marked SKIPPED, and passed stops are dropped. */
  marked: standardRealtimeDialect,
  /** Every stop is listed, passed ones too, and a skip is only missing from the list. */
  listed: mnrRealtimeDialect,
};
export type Style = keyof typeof STYLES;

/** A train's official plan, and the stops that it really makes. */
export interface SimulatedRun {
  plan: ScheduledRun;
  stops: { stopId: string; stationId: string; at: number }[];
}

/** A train is in the feed from this long before its start until this long after its end. */
const MARGIN_MS = 5 * 60_000;

/** Without a wait there, an unlisted stop would read as a point that the train only passes. */
const DWELL_MS = 30_000;

const seconds = (ms: number): number => Math.floor(ms / 1000);

/** The official stops that a run skips, each at the time of the next stop that it makes. */
function skipsOf({ plan, stops }: SimulatedRun): SimulatedRun['stops'] {
  const made = new Map(stops.map((stop) => [stop.stationId, stop.at]));
  return plan.stopTimes.flatMap(({ stopId, stationId }, index) => {
    if (made.has(stationId)) return [];
    const next = plan.stopTimes.slice(index).find((stopTime) => made.has(stopTime.stationId));
    return { stopId, stationId, at: next ? made.get(next.stationId)! - 1 : stops.at(-1)!.at + 1 };
  });
}

function updatesOf(style: Style, simulatedRun: SimulatedRun, now: number): FeedStopUpdate[] {
  const skips = style === 'marked' ? skipsOf(simulatedRun) : [];
  return [...simulatedRun.stops, ...skips]
    .filter(({ at }) => style === 'listed' || at >= now)
    .sort((a, b) => a.at - b.at)
    .map((stop) => ({
      stopId: stop.stopId,
      ...(skips.includes(stop)
        ? { scheduleRelationship: STOP_SCHEDULE_RELATIONSHIP.skipped }
        : {
            arrival: { time: seconds(stop.at - DWELL_MS) },
            departure: { time: seconds(stop.at) },
          }),
    }));
}

/** The GTFS-Realtime file that an operator would publish for these runs at a moment. */
export function simulatedFeed(
  style: Style,
  simulatedRuns: SimulatedRun[],
  now: number,
): Uint8Array {
  const entities = simulatedRuns.flatMap((simulatedRun): FeedEntity[] => {
    const { plan, stops } = simulatedRun;
    if (now < stops[0]!.at - MARGIN_MS || now > stops.at(-1)!.at + MARGIN_MS) return [];
    const stopTimeUpdate = updatesOf(style, simulatedRun, now);
    const trip = { tripId: plan.feedTripId, startDate: plan.serviceDate.replaceAll('-', '') };
    return stopTimeUpdate.length > 0
      ? [{ id: plan.number, tripUpdate: { trip, stopTimeUpdate } }]
      : [];
  });
  return encodeFeed({ timestamp: seconds(now) }, entities);
}
