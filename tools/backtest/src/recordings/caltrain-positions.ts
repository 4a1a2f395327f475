import { join } from 'node:path';
import { pointAlongPath, metresBetween, type Point } from '@rail/api/domain/position/geometry';
import { runPositionAt } from '@rail/api/domain/position/position';
import { buildSnapshot, emptySnapshot } from '@rail/api/domain/runs/build-snapshot';
import { stationsById } from '@rail/api/domain/runs/stations';
import type { ScheduledRun, Timetable } from '@rail/api/domain/timetable/timetable';
import { wallClockToInstant, shiftDate } from '@rail/api/domain/timetable/time-zone';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { parseFeed } from '@rail/api/operators/gtfs/realtime-reader';
import { loadTimetable } from '@rail/api/modules/timetable/load-timetable';
import { readRows } from './rows';

type Column = 'trip_id' | 'stop_id' | 'vehicle_lat' | 'vehicle_lon' | 'timestamp';

interface GpsSample extends Point {
  run: ScheduledRun;
  stopId: string;
  at: number;
}

export interface PositionErrors {
  /** Metres from each hidden fix to the backend's position, and to the baseline's. */
  backend: number[];
  baseline: number[];
  /** Hidden fixes at which the backend gave no position. */
  unplaced: number;
}

/** The baseline: where the timetable alone puts a train, on straight lines between stations. */
function byTimetable(timetable: Timetable, { stopTimes }: ScheduledRun, now: number): Point {
  const next = stopTimes.findIndex((stopTime) => stopTime.arrival > now);
  const [from, to] =
    next < 0
      ? [stopTimes.at(-1)!, stopTimes.at(-1)!]
      : [stopTimes[next - 1] ?? stopTimes[0]!, stopTimes[next]!];
  const share = (now - from.departure) / Math.max(1, to.arrival - from.departure);
  const ends = [from, to].map(({ stationId }) => stationsById(timetable).get(stationId)!);
  return pointAlongPath(ends, Math.min(1, Math.max(0, share)));
}

async function readGpsSamples(path: string, timetable: Timetable): Promise<GpsSample[]> {
  return (await readRows<Column>(path)).flatMap((row) => {
    const at = wallClockToInstant(Date.parse(`${row.timestamp}Z`), timetable.timeZone);
    const date = shiftDate(row.timestamp.slice(0, 10), row.timestamp.slice(11) < '03' ? -1 : 0);
    const run = timetable.runsOn(date).find(({ feedTripId }) => feedTripId === row.trip_id);
    const point = { lat: Number(row.vehicle_lat), lon: Number(row.vehicle_lon) };
    return run ? { ...point, run, stopId: row.stop_id, at } : [];
  });
}

/** Replays Caltrain's log. The backend is told each next stop, and is scored at each new fix. */
export async function scorePositions(
  data: string,
  given: 'earlier fixes' | 'no fixes',
  maxRuns = Infinity,
): Promise<PositionErrors> {
  const timetable = await loadTimetable({ source: join(data, 'caltrain/ct_2024-09.zip') });
  const samples = await readGpsSamples(join(data, 'caltrain/positions_2024-10.csv'), timetable);
  const errors: PositionErrors = { backend: [], baseline: [], unplaced: 0 };
  const runIds = new Set(samples.map(({ run }) => run.id));
  for (const id of [...runIds].slice(0, maxRuns)) {
    const log = samples.filter(({ run }) => run.id === id);
    let snapshot = emptySnapshot(timetable);
    let known: GpsSample | undefined;
    for (const sample of log.sort((a, b) => a.at - b.at)) {
      const { run, stopId, at } = sample;
      const vehicle = {
        trip: { tripId: run.feedTripId, startDate: run.serviceDate.replaceAll('-', '') },
        currentStopSequence: run.stopTimes.find((stopTime) => stopTime.stopId === stopId)?.seq,
      };
      const fix = known &&
        given === 'earlier fixes' && {
          trip: vehicle.trip,
          position: { latitude: known.lat, longitude: known.lon },
          timestamp: known.at / 1000,
        };
      const feed = encodeFeed({ timestamp: at / 1000 }, [
        ...(fix ? [{ vehicle: fix }] : []),
        { vehicle },
      ]);
      snapshot = buildSnapshot(snapshot, timetable, parseFeed(feed, at), at);
      // The log repeats a fix until the next one comes.
      if (known?.lat === sample.lat && known.lon === sample.lon) continue;
      const live = snapshot.liveRuns.get(run.id);
      const position = live && runPositionAt(timetable, live, at);
      if (known && position) {
        errors.backend.push(metresBetween(position, sample));
        errors.baseline.push(metresBetween(byTimetable(timetable, run, at), sample));
      } else if (known) errors.unplaced += 1;
      known = sample;
    }
  }
  return errors;
}
