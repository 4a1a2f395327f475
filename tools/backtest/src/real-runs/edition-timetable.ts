import { groupBy } from '@rail/api/domain/group-by';
import { runId } from '@rail/api/domain/timetable/run-id';
import type {
  ScheduledRun,
  ScheduledStopTime,
  Timetable,
} from '@rail/api/domain/timetable/timetable';
import { LRUCache } from 'lru-cache';
import type { PairedRun, PairedStop } from './edition';

export function scheduledStopOf({ station, listed, served }: PairedStop): ScheduledStopTime {
  const { planned, seq } = listed ?? served!;
  return {
    seq,
    stopId: station,
    stationId: station,
    arrival: planned,
    departure: planned,
    pickUp: true,
    setDown: true,
    headsign: null,
    details: {
      plannedTrack: listed?.plannedTrack ?? null,
      flagStop: false,
      notes: [],
      mayLeaveEarly: false,
    },
  };
}

export function scheduledRunOf({ date, train, line, stops }: PairedRun): ScheduledRun {
  const stopTimes = stops.filter(({ listed }) => listed).map(scheduledStopOf);
  return {
    id: runId(date, train),
    serviceDate: date,
    number: train,
    feedTripId: train,
    routeId: line,
    directionId: null,
    lineId: line,
    destination: stopTimes.at(-1)!.stationId,
    shapeId: null,
    stopTimes,
  };
}

/**
 * The parts of a timetable that the recorder reads. The file names no time zone, which is harmless:
 * times are absolute, and the recorder looks a day to either side.
 */
export function timetableOf(runs: PairedRun[]): Timetable {
  const byDate = groupBy(runs, ({ date }) => date);
  const days = new LRUCache<string, ScheduledRun[]>({
    max: 5,
    memoMethod: (date): ScheduledRun[] => (byDate.get(date) ?? []).map(scheduledRunOf),
  });
  const names = new Set(runs.flatMap(({ stops }) => stops.map(({ station }) => station)));
  const parts: Partial<Timetable> = {
    timeZone: 'UTC',
    lookBackDays: 1,
    stations: [...names].map((id) => ({ id, name: id, lat: 0, lon: 0, lineIds: [] })),
    runsOn: (date: string): ScheduledRun[] => days.memo(date),
  };
  return parts as Timetable;
}
