import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { mnrRealtimeDialect } from '@rail/api/operators/mnr/realtime-dialect';
import { loadTimetable } from '@rail/api/modules/timetable/load-timetable';
import { Replay } from './replay';

const RECORDED_AT = Date.parse('2026-06-21T01:51:32Z');
const DAYS = 5;

/** Repeats Metro-North's recording over five days. Each hint is given as "train, kind, station". */
export async function repeatRecording(data: string): Promise<{ runs: number; hints: string[] }> {
  const timetable = await loadTimetable({ source: join(data, 'mnr/gtfsmnr_2026-06-18.zip') });
  const feed = await readFile(join(data, 'mnr/feed_2026-06-21T015132Z.pb'));
  const replay = new Replay(timetable, mnrRealtimeDialect);
  const nameOf = (id: string): string => timetable.stations.find((it) => it.id === id)?.name ?? id;
  const days = Array.from({ length: DAYS }, () => {
    replay.poll(feed, RECORDED_AT);
    const runs = replay.snapshot.liveRuns.size;
    const hints = replay.endDay(timetable.runsOn('2026-06-20'));
    return { runs, hints: hints.map((it) => `${it.number}, ${it.kind}, ${nameOf(it.stationId)}`) };
  });
  return days.at(-1)!;
}
