import { readFileSync } from 'node:fs';
import { connectPgliteInMemory } from '../../src/common/database/connections';
import { Database } from '../../src/common/database/database';
import { Log } from '../../src/common/log';
import { readSettings } from '../../src/common/settings/settings';
import { mergeRunRecords, toRunRecord } from '../../src/domain/history/run-record';
import { buildSnapshot, emptySnapshot } from '../../src/domain/runs/build-snapshot';
import { loadTimetable } from '../../src/modules/timetable/load-timetable';
import { runEndTime } from '../../src/operators/njt/poll-plan';
import { RailDataQuota } from '../../src/operators/njt/raildata-quota';
import { njtLiveSource } from '../../src/operators/njt/live-source';
import { describeWithRealData, FakeClock, realDataPath } from '../harness';
import { PASSWORD } from './raildata-server';
import { isCancelled, simulatedRailway } from './simulated-railway';

const DATE = '2025-10-15';
const MIDNIGHT = Date.parse(`${DATE}T00:00:00-04:00`);
const HOUR = 3_600_000;

describeWithRealData('A simulated NJ TRANSIT weekday', () => {
  const log = new Log(() => {});
  const database = new Database(connectPgliteInMemory, log);
  let timetable;
  beforeAll(async () => {
    timetable = await loadTimetable({
      source: realDataPath('njt/rail_2025-10.zip'),
      dialect: 'njt',
    });
  });
  afterAll(() => database.onApplicationShutdown());

  /** Polls every 30 s. Every six hours the backend restarts and its token expires. */
  async function simulate(fromHour, toHour, callsUsed = 0) {
    const clock = new FakeClock(new Date(MIDNIGHT + fromHour * HOUR).toISOString());
    const stationList = JSON.parse(
      readFileSync(realDataPath('njt/raildata/recorded-2024-10-26/getStationList.json'), 'utf8'),
    );
    const service = simulatedRailway(timetable, stationList, clock);
    // Tens of thousands of calls would be slow over a socket. The other tests use one.
    global.fetch = async (url, { body }) => service.answer(url, body);
    const NJT_USERNAME = `from ${fromHour}`;
    const settings = readSettings({
      OPERATOR: 'njt',
      NJT_RAILDATA_URL: 'http://127.0.0.1',
      NJT_USERNAME,
      NJT_PASSWORD: PASSWORD,
    });
    await new RailDataQuota(`${NJT_USERNAME} at 127.0.0.1`, database, clock).update((usage) => ({
      ...usage,
      calls: callsUsed,
    }));

    const records = new Map();
    const { signal } = new AbortController();
    let source, snapshot;
    for (
      let now = clock.now();
      now < MIDNIGHT + toHour * HOUR;
      now += 30_000, clock.advance(30_000)
    ) {
      if (!source || (now - MIDNIGHT) % (6 * HOUR) === 0) {
        [source, snapshot] = [
          njtLiveSource({ settings, database, clock, log }),
          emptySnapshot(timetable),
        ];
        service.token = 'expired';
      }

      const asked = service.calls.length;
      snapshot = buildSnapshot(
        snapshot,
        timetable,
        await source.read({ snapshot, now, signal }),
        now,
      );
      const listed = new Set(
        service.calls.slice(asked).map(({ train }) => train?.replace(/^0+/, '')),
      );
      for (const run of snapshot.liveRuns.values()) {
        // Finished runs are dropped early, and others noted when their stop list is new, for speed.
        if (now > runEndTime(run) + HOUR / 2) snapshot.liveRuns.delete(run.id);
        if (!listed.has(run.number) && now < runEndTime(run)) continue;
        const record = toRunRecord(run, now, timetable);
        records.set(run.id, mergeRunRecords(records.get(run.id) ?? record, record));
      }
    }
    const runs = timetable
      .runsOn(DATE)
      .filter(
        ({ stopTimes }) =>
          stopTimes[0].departure > MIDNIGHT + fromHour * HOUR &&
          stopTimes.at(-1).arrival < MIDNIGHT + (toHour - 0.6) * HOUR,
      );
    const isRecorded = (run) => {
      const record = records.get(run.id);
      return isCancelled(run)
        ? record?.cancelled
        : record?.stops.every(({ outcome }) => outcome === 'served');
    };
    const departures = runs
      .filter((run) => !isCancelled(run))
      .flatMap(({ id }) => records.get(id).stops.slice(0, -1));
    return {
      tokens: service.count('getToken'),
      requests: service.calls.length - service.count('getToken'),
      runs: runs.length,
      unrecorded: runs.filter((run) => !isRecorded(run)).map(({ id }) => id),
      trackShare: departures.filter(({ track }) => track).length / departures.length,
    };
  }

  // The whole day takes minutes, so it has a command of its own: `npm run test:weekday`.
  const [fromHour, toHour] = process.env.WHOLE_DAY ? [0, 24] : [5, 7.5];

  test(`From hour ${fromHour} to ${toHour}, every run is recorded with its tracks, within both limits`, async () => {
    const day = await simulate(fromHour, toHour);
    if (process.env.WHOLE_DAY) console.log(day);
    expect(day.runs).toBeGreaterThan(20);
    expect(day.unrecorded).toEqual([]);
    expect(day.trackShare).toBeGreaterThan(0.99);
    expect(day.tokens).toBeLessThanOrEqual(4);
    expect(day.requests).toBeLessThan(39_000);
  }, 900_000);

  test('When calls run short, boards give way and runs are still recorded', async () => {
    const evening = await simulate(21, 24, 36_500);
    expect(evening.unrecorded).toEqual([]);
    expect(36_500 + evening.requests).toBeLessThan(40_000);
    expect(evening.trackShare).toBeLessThan(0.99);
  }, 300_000);
});
