import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { Log } from '../src/common/log';
import { readSettings } from '../src/common/settings/settings';
import { buildBoard, NO_PREDICTIONS } from '../src/domain/boards/boards';
import { BoardContext } from '../src/domain/boards/board-context';
import { emptySnapshot } from '../src/domain/runs/build-snapshot';
import { TimetableService } from '../src/modules/timetable/timetable.service';
import { gtfsFiles, gtfsFolder, zipBytes } from './gtfs-files';
import { FakeClock, makeTempDir } from './harness';
import { serveOnLoopback } from './loopback';

const HOUR = 3_600_000;
const started = [];

function edition(number, from = 20270101, to = 20271231, stopTimes = ['A 10:00', 'B 10:10']) {
  const files = gtfsFiles({
    trips: [{ trip_id: 'T', trip_short_name: number, stopTimes }],
  });
  return {
    ...files,
    'calendar.txt': files['calendar.txt'].replace('20200101,20391231', `${from},${to}`),
  };
}
const BROKEN = { ...edition('0'), 'stop_times.txt': 'trip_id,stop_id,stop_sequence\nT,Nowhere,1' };

function start(env, now = '2027-01-06T12:00:00-05:00') {
  const clock = new FakeClock(now);
  const events = [];
  const settings = readSettings({ OPERATOR: 'gtfs', DATA_DIR: makeTempDir(), ...env });
  const service = new TimetableService(
    settings,
    clock,
    new Log((line) => events.push(JSON.parse(line))),
  );
  started.push(service);
  void service.check();
  const train = () => service.current?.runsOn(service.current.firstDate)[0].number;
  return { service, clock, events, train };
}

async function startChecked(env, now) {
  const backend = start(env, now);
  await backend.service.check();
  return backend;
}

const useFakeTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

afterEach(async () => {
  await Promise.all(started.splice(0).map((service) => service.onModuleDestroy()));
  jest.useRealTimers();
});

test('A URL is checked daily, and each new edition is announced once', async () => {
  let published = edition('1');
  const url = await serveOnLoopback((_, response) => response.end(zipBytes(published)));
  useFakeTimers();
  const { service, train } = await startChecked({ GTFS_SOURCE: `${url}/feed.zip` });
  const announced = [];
  service.editions.subscribe(() => announced.push(train()));
  await service.check();

  published = edition('2');
  const check = jest.spyOn(service, 'check');
  jest.advanceTimersByTime(23 * HOUR);
  expect(check).not.toHaveBeenCalled();
  jest.advanceTimersByTime(HOUR);
  await check.mock.results[0].value;
  expect(announced).toEqual(['1', '2']);
});

test('Field case 8: a broken or empty edition leaves the last good one, also after a restart', async () => {
  const env = { GTFS_SOURCE: gtfsFolder(edition('1')), DATA_DIR: makeTempDir() };
  const { service, train } = await startChecked(env);
  const good = service.current;
  gtfsFolder(BROKEN, env.GTFS_SOURCE);
  await service.check();
  expect(service.current).toBe(good);
  expect([train(), service.problem]).toEqual([
    '1',
    expect.stringContaining('stop_times.txt line 2'),
  ]);

  rmSync(join(env.GTFS_SOURCE, 'stops.txt'));
  const again = await startChecked(env);
  expect(again.service.current.runsOn('2027-01-06')).toEqual(good.runsOn('2027-01-06'));
  expect(again.service.current.stations).toEqual(good.stations);
});

test('After a restart with a new edition waiting, the old one is never served', async () => {
  const env = { GTFS_SOURCE: gtfsFolder(edition('1')), DATA_DIR: makeTempDir() };
  await startChecked(env);
  gtfsFolder(edition('2'), env.GTFS_SOURCE);
  useFakeTimers();
  const { service, train } = start(env);
  await firstValueFrom(service.editions);
  expect(train()).toBe('2');
});

test('A source that hangs at a restart does not delay the stored edition', async () => {
  let onRequest = (response) => response.end(zipBytes(edition('1')));
  const url = await serveOnLoopback((_, response) => onRequest(response));
  const env = { GTFS_SOURCE: url, DATA_DIR: makeTempDir() };
  await startChecked(env);
  useFakeTimers();
  const { train } = start(env);
  await new Promise((resolve) => (onRequest = resolve));
  jest.advanceTimersByTime(5000);
  expect(train()).toBe('1');
});

test('The edition stored for another operator or source is never used', async () => {
  const env = { GTFS_SOURCE: gtfsFolder(edition('1')), DATA_DIR: makeTempDir() };
  await startChecked(env);
  gtfsFolder(BROKEN, env.GTFS_SOURCE);
  for (const other of [{ OPERATOR: 'mnr' }, { GTFS_SOURCE: gtfsFolder(BROKEN) }]) {
    const { service } = await startChecked({ ...env, ...other });
    expect(() => service.require()).toThrow('The timetable is not loaded yet.');
  }
});

test('A damaged copy on disk is ignored and replaced', async () => {
  const env = { GTFS_SOURCE: gtfsFolder(edition('1')), DATA_DIR: makeTempDir() };
  await startChecked(env);
  const folder = join(env.DATA_DIR, 'timetables');
  const copy = join(folder, readdirSync(folder)[0]);
  const whole = readFileSync(copy);
  writeFileSync(copy, whole.subarray(0, 100));
  const { train, events } = await startChecked(env);
  expect([train(), events[0].event]).toEqual(['1', 'kept_timetable_unreadable']);
  expect(readFileSync(copy).length).toBeGreaterThan(100);
});

test('A disk that cannot be written does not stop an edition being served', async () => {
  const notAFolder = join(gtfsFolder({ file: '' }), 'file');
  const { train, events } = await startChecked({
    GTFS_SOURCE: gtfsFolder(edition('1')),
    DATA_DIR: notAFolder,
  });
  expect(train()).toBe('1');
  expect(events.map(({ event }) => event)).toContain('timetable_not_kept');
});

test('With nothing loaded, the source is tried again within seconds', async () => {
  const GTFS_SOURCE = join(makeTempDir(), 'later');
  useFakeTimers();
  const { service, train } = await startChecked({ GTFS_SOURCE });
  expect(service.problem).toContain('there is no such file');
  gtfsFolder(edition('1'), GTFS_SOURCE);
  jest.advanceTimersByTime(2000);
  await firstValueFrom(service.editions);
  expect([train(), service.problem]).toEqual(['1', null]);
});

test('An edition published early waits for its first day, and for the night’s last trains', async () => {
  const GTFS_SOURCE = gtfsFolder(edition('1'));
  const { service, clock, train } = await startChecked({ GTFS_SOURCE });
  gtfsFolder(edition('2', 20270110), GTFS_SOURCE);
  const trains = [];
  for (const now of ['2027-01-06T12:00', '2027-01-10T00:30', '2027-01-10T04:30']) {
    clock.set(`${now}-05:00`);
    await service.check();
    trains.push(train());
  }
  expect(trains).toEqual(['1', '1', '2']);
});

test.each([
  ['the next day', edition('2', 20270110, 20271231, ['A 01:10', 'B 01:20']), ['1', '2']],
  [
    'the next day, with the same train',
    edition('1', 20270110, 20271231, ['A 01:00', 'B 01:30']),
    ['1'],
  ],
  ['two days later', edition('2', 20270111), ['1']],
])(
  'An edition’s trains after its last midnight stay when the next starts %s',
  async (_, next, numbers) => {
    const GTFS_SOURCE = gtfsFolder(edition('1', 20270101, 20270109, ['A 25:00', 'B 25:30']));
    const [env, night] = [{ GTFS_SOURCE, DATA_DIR: makeTempDir() }, '2027-01-10T00:30-05:00'];
    const { service, clock } = await startChecked(env);
    gtfsFolder(next, GTFS_SOURCE);
    clock.set(night);
    await service.check();
    const restarted = await startChecked(env, night);
    const follower = await startChecked({ GTFS_SOURCE: gtfsFolder(BROKEN) }, night);
    await follower.service.adopt(service.serialized(service.current));
    for (const { current } of [service, restarted.service, follower.service]) {
      const moment = new BoardContext(emptySnapshot(current), NO_PREDICTIONS, clock.now());
      const { departures } = buildBoard(moment, { from: current.stations[0] });
      expect(departures.map(({ tripNumber }) => tripNumber)).toEqual(numbers);
    }
  },
);

test('The log warns in the week before the timetable runs out', async () => {
  const { service, clock, events } = await startChecked({
    GTFS_SOURCE: gtfsFolder(edition('1', 20270101, 20270114)),
  });
  const warnings = () => events.filter(({ event }) => event === 'timetable_running_out');
  expect(warnings()).toEqual([]);
  clock.advance(24 * HOUR);
  await service.check();
  expect(warnings()).toMatchObject([{ reason: 'Its last day is 2027-01-14.' }]);
});

test('A standard feed has no default source, and says which setting is missing', () => {
  expect(() => start({})).toThrow('Set GTFS_SOURCE');
});
