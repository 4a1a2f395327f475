import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runProgram } from '../../common/program';
import { readSettings } from '../../common/settings/settings';
import { median } from '../../domain/history/insights';
import { TrackScores, type TrackScore } from '../../domain/history/track-score';
import { stationsById } from '../../domain/runs/stations';
import { loadTimetable } from '../timetable/load-timetable';
import { timetableSourceOf } from '../timetable/timetable-source';
import { scorePositions } from './backtest/caltrain-positions';
import { repeatRecording } from './backtest/mnr-recording';
import { StopChangeBacktest, LOSSLESS, LOSSY } from './backtest/njt-changes';
import { scoreSeptaLog } from './backtest/septa-tracks';
import { withHistory } from './open-history';
import { railwayKey, RETENTION_DAYS } from './recorder';

const REAL_DATA = '../shared/data';

const percent = (part: number, whole: number): string =>
  whole === 0 ? 'n/a' : `${((100 * part) / whole).toFixed(1)}%`;

function printTracks(scores: TrackScores, nameOf: (stationId: string) => string): void {
  const row = ({ calls, predicted, right }: TrackScore): object => ({
    calls,
    predicted,
    right,
    coverage: percent(predicted, calls),
    'hit rate': percent(right, predicted),
  });
  const stations = [...scores.byStation].sort(([, a], [, b]) => b.calls - a.calls);
  const rows = stations.map(([id, score]) => [nameOf(id), row(score)]);
  console.table(Object.fromEntries([...rows, ['All stations', row(scores.total())]]));
}

async function testOwnHistory(): Promise<void> {
  const settings = readSettings(process.env);
  const timetable = await loadTimetable(timetableSourceOf(settings));
  const scores = new TrackScores();
  await withHistory(settings, async (repository) => {
    const trains = repository.trains(railwayKey(settings, timetable), '1970-01-01', RETENTION_DAYS);
    for await (const records of trains) scores.add(records);
  });
  console.log(`Tracks, on the recorded history of ${timetable.agencyName}`);
  printTracks(scores, (id) => `${stationsById(timetable).get(id)?.name ?? 'Closed'} (${id})`);
}

async function testHints(data: string): Promise<void> {
  const trial = await StopChangeBacktest.load(data);
  const total = trial.changes.size;
  console.log(`Hints, on ${trial.trains.length} NJ TRANSIT trains with ${total} real changes`);
  for (const style of ['marked', 'listed'] as const) {
    for (const [losses, conditions] of [
      ['nothing lost', LOSSLESS],
      ['20% of polls and 10% of runs lost', LOSSY],
    ] as const) {
      const days = trial.run(style, conditions);
      const { found } = days.at(-1)!;
      const wrong = new Set(days.flatMap(({ falseHints }) => falseHints));
      const feed = style === 'marked' ? 'Skips marked SKIPPED' : 'Skips missing from full lists';
      const figures = `${found} (${percent(found, total)}) found by run ${days.length}`;
      console.log(`  ${feed}, ${losses}: ${figures}, ${wrong.size} false`, ...wrong);
    }
  }
  const { runs, hints } = await repeatRecording(data);
  console.log(`Hints, on Metro-North's recording of ${runs} runs, five days over: ${hints.length}`);
  for (const hint of hints) console.log(`  ${hint}`);
}

async function testPositions(data: string): Promise<void> {
  console.log('Position: median error against each Caltrain fix, with that fix hidden');
  for (const given of ['earlier fixes', 'no fixes'] as const) {
    const { backend, baseline, unplaced } = await scorePositions(data, given);
    const [ours, theirs] = [median(backend), median(baseline)];
    console.log(
      `  Given ${given}: ${ours.toFixed(0)} m, against ${theirs.toFixed(0)} m by the timetable;`,
      `ratio ${(ours / theirs).toFixed(2)} (${backend.length} fixes, ${unplaced} with no position)`,
    );
  }
}

runProgram(async () => {
  const folder = process.argv[2];
  const hasOwn = Boolean(process.env.OPERATOR?.trim());
  if (hasOwn) await testOwnHistory();
  if (hasOwn && !folder) return;

  const data = resolve(folder ?? REAL_DATA);
  if (!existsSync(data)) {
    throw new Error(`There are no recordings at ${data}. Set OPERATOR to test your own history.`);
  }
  await testHints(data);
  console.log('Tracks, on the SEPTA log');
  printTracks(await scoreSeptaLog(join(data, 'septa/trainview_media_wawa.csv')), (id) => id);
  await testPositions(data);
});
