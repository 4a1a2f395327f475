import { join } from 'node:path';
import { median } from '@rail/api/domain/history/insights';
import { formatPercent, trackScoreTable } from '@rail/api/modules/history/score-tables';
import { scorePositions } from './caltrain-positions';
import { repeatRecording } from './mnr-recording';
import { LOSSLESS, LOSSY, StopChangeBacktest } from './njt-changes';
import { scoreSeptaLog } from './septa-tracks';

async function reportHints(data: string): Promise<void> {
  const backtest = await StopChangeBacktest.load(data);
  const total = backtest.changes.size;
  console.log(`Hints, on ${backtest.trains.length} NJ TRANSIT trains with ${total} real changes`);
  for (const style of ['marked', 'listed'] as const) {
    for (const [losses, conditions] of [
      ['nothing lost', LOSSLESS],
      ['20% of polls and 10% of runs lost', LOSSY],
    ] as const) {
      const days = backtest.run(style, conditions);
      const { found } = days.at(-1)!;
      const wrong = new Set(days.flatMap(({ falseHints }) => falseHints));
      const feed = style === 'marked' ? 'Skips marked SKIPPED' : 'Skips missing from full lists';
      const figures = `${found} (${formatPercent(found, total)}) found by run ${days.length}`;
      console.log(`  ${feed}, ${losses}: ${figures}, ${wrong.size} false`, ...wrong);
    }
  }
  const { runs, hints } = await repeatRecording(data);
  console.log(`Hints, on Metro-North's recording of ${runs} runs, five days over: ${hints.length}`);
  for (const hint of hints) console.log(`  ${hint}`);
}

async function reportPositions(data: string): Promise<void> {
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

/** Prints every back-test on the folder of other railways' timetables and recordings. */
export async function reportRecordings(data: string): Promise<void> {
  await reportHints(data);
  console.log('Tracks, on the SEPTA log');
  const scores = await scoreSeptaLog(join(data, 'septa/trainview_media_wawa.csv'));
  console.table(trackScoreTable(scores, (id) => id));
  await reportPositions(data);
}
