import { mergeRunRecords, type RunRecord } from '@rail/api/domain/history/run-record';
import { TrackScores } from '@rail/api/domain/history/track-score';
import { groupBy } from '@rail/api/domain/group-by';
import { readRows } from './rows';

type Column = 'trainno' | 'nextstop' | 'TRACK' | 'TRACK_CHANGE' | 'date' | 'date_time';

const UNTIMED = { listed: true, toldSkip: null, scheduled: 0, arrived: null, left: null };

/** Scores the track rule on a SEPTA TrainView log: the last track seen for each next stop. */
export async function scoreSeptaLog(path: string): Promise<TrackScores> {
  const polls = (await readRows<Column>(path))
    .sort((a, b) => a.date_time.localeCompare(b.date_time))
    .flatMap((row): RunRecord | [] => {
      const track = row.TRACK_CHANGE || row.TRACK;
      if (!track || !row.nextstop) return [];
      return {
        train: row.trainno,
        number: row.trainno,
        serviceDate: row.date,
        lineId: null,
        directionId: null,
        seenAt: Date.parse(`${row.date_time}Z`),
        cancelled: false,
        stops: [{ ...UNTIMED, stationId: row.nextstop, outcome: 'served', track }],
        predictions: null,
      };
    });
  const scores = new TrackScores();
  for (const ofTrain of groupBy(polls, ({ train }) => train).values()) {
    const byDate = groupBy(ofTrain, ({ serviceDate }) => serviceDate);
    scores.add([...byDate.values()].map((ofRun) => ofRun.reduce(mergeRunRecords)).reverse());
  }
  return scores;
}
