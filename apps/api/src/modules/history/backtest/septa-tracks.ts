import { HistoryIndex } from '../../../domain/history/history-index';
import { TrackScores } from '../../../domain/history/track-score';
import { readRows } from './rows';

type Column = 'trainno' | 'nextstop' | 'TRACK' | 'TRACK_CHANGE' | 'date' | 'date_time';

const UNTIMED = { listed: true, toldSkip: null, scheduled: 0, arrived: null, left: null };

/** Scores the track rule on a SEPTA TrainView log: the last track seen for each next stop. */
export async function scoreSeptaLog(path: string): Promise<TrackScores> {
  const rows = await readRows<Column>(path);
  const logbook = new HistoryIndex();
  for (const row of rows.sort((a, b) => a.date_time.localeCompare(b.date_time))) {
    const track = row.TRACK_CHANGE || row.TRACK;
    if (!track || !row.nextstop) continue;
    logbook.merge({
      train: row.trainno,
      number: row.trainno,
      serviceDate: row.date,
      seenAt: Date.parse(`${row.date_time}Z`),
      cancelled: false,
      stops: [{ ...UNTIMED, stationId: row.nextstop, outcome: 'served', track }],
    });
  }
  const scores = new TrackScores();
  for (const records of logbook.recordsByTrain()) scores.add(records);
  return scores;
}
