import { resolve } from 'node:path';
import { Log } from '../../common/log';
import { runMain } from '../../common/program';
import { readSettings } from '../../common/settings/settings';
import { operatorProfiles } from '../../operators/profiles';
import { loadTimetable } from '../timetable/load-timetable';
import { timetableSourceOf } from '../timetable/timetable-source';
import { withHistoryRepository } from './open-history';
import { railwayHistoryKey, HistoryRecorder } from './recorder';
import { SavedFeeds } from './saved-feeds';

const POLLS_PER_SAVE = 100;

runMain(async () => {
  const [folder, ...rest] = process.argv.slice(2);
  if (!folder || rest.length > 0) {
    throw new Error('Name one folder of saved GTFS-Realtime files: backfill DIR');
  }
  const settings = readSettings(process.env);
  const feeds = await SavedFeeds.open(
    resolve(folder),
    operatorProfiles[settings.OPERATOR].realtime,
  );
  for (const reason of feeds.skipReasons) console.error(reason);
  if (feeds.files.length === 0) throw new Error(`${folder} holds no GTFS-Realtime trip updates.`);
  const timetable = await loadTimetable(timetableSourceOf(settings));

  await withHistoryRepository(settings, async (repository) => {
    const recorder = new HistoryRecorder(railwayHistoryKey(settings, timetable), new Log());
    // Hints are scored as they would have stood, which takes the runs already stored.
    await recorder.refresh(repository, timetable, feeds.files[0]!.at);
    const runIds = new Set<string>();
    let [polls, writes, unmatched] = [0, 0, 0];
    for await (const snapshot of feeds.snapshots(timetable)) {
      recorder.observe(snapshot);
      for (const id of snapshot.liveRuns.keys()) runIds.add(id);
      unmatched += snapshot.tally.unmatched;
      if ((polls += 1) % POLLS_PER_SAVE === 0) writes += await recorder.save(repository);
    }
    writes += await recorder.save(repository);
    if (runIds.size === 0 && unmatched > 0) {
      const span = `${timetable.firstDate} to ${timetable.lastDate}`;
      throw new Error(
        `No train matched the timetable (${span}). Set GTFS_SOURCE to their edition.`,
      );
    }
    const summary = writes > 0 ? 'The history was updated.' : 'The history already held all of it.';
    console.log(`Read ${feeds.files.length} files with ${runIds.size} runs. ${summary}`);
    if (unmatched > 0) console.log(`${unmatched} reports matched no train in the timetable.`);
  });
});
