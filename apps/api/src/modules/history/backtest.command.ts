import { runMain } from '../../common/program';
import { readSettings } from '../../common/settings/settings';
import { TrackScores } from '../../domain/history/track-score';
import { stationsById } from '../../domain/runs/stations';
import { loadTimetable } from '../timetable/load-timetable';
import { timetableSourceOf } from '../timetable/timetable-source';
import { RETENTION_DAYS } from './history.service';
import { withHistoryRepository } from './open-history';
import { railwayHistoryKey } from './recorder';
import { scorecardTable, trackScoreTable } from './score-tables';

runMain(async () => {
  const settings = readSettings(process.env);
  const timetable = await loadTimetable(timetableSourceOf(settings));
  const railway = railwayHistoryKey(settings, timetable);
  await withHistoryRepository(settings, async (repository) => {
    console.log(
      `Scorecard of ${timetable.agencyName}: each as it stood 30 minutes before its stop`,
    );
    console.table(scorecardTable((await repository.scorecard(railway)).toReply()));

    const scores = new TrackScores();
    for await (const records of repository.recordsByTrain(railway, RETENTION_DAYS)) {
      scores.add(records);
    }
    const nameOf = (id: string): string =>
      `${stationsById(timetable).get(id)?.name ?? 'Closed'} (${id})`;
    console.log('The track rule, replayed on the recorded history');
    console.table(trackScoreTable(scores, nameOf));
  });
});
