import { boardReply } from '@rail/shared/schemas/departures';
import { insightsReply } from '@rail/shared/schemas/history';
import { tripReply } from '@rail/shared/schemas/trips';
import { launchServer } from '../launch';

let server, examples;
beforeAll(async () => {
  server = await launchServer({ CLOCK_START: '2027-03-13T23:20:00-05:00' });
}, 120_000);
beforeEach(async () => (examples = await get('/stand-in/examples')));
afterAll(() => server?.stop());

const get = async (path) => (await server.http.get(path).expect(200)).body.data;
const control = (name, body) => server.http.post(`/stand-in/${name}`).send(body);
const boardAt = async (stationId, query = '') =>
  boardReply.parse(await get(`/v1/stations/${stationId}/departures${query}`));
const tripOf = async ({ tripId }) => tripReply.parse(await get(`/v1/trips/${tripId}`));
const rowOf = async ({ stationId, tripId }) =>
  (await boardAt(stationId)).departures.find((row) => row.tripId === tripId);

test('the railway says that it is a demo, and has 40 or more stations on several lines', async () => {
  const { stations, lines, operator } = await get('/v1/stations');
  expect(stations.length).toBeGreaterThanOrEqual(40);
  expect(lines).toHaveLength(6);
  expect(operator).toMatchObject({ demo: true, live: true });
  expect((await get('/v1/alerts')).alerts.length).toBeGreaterThan(0);
  expect((await get('/health')).trains).toMatchObject({ unmatched: 0, rejected: 0 });
  await server.http.get('/stand-in').expect(200, /Post track/);
});

// This comes before any control is used on a run, since what is done to a run becomes its history.
test('at any hour, through a change of the clocks, the boards show every kind of prediction', async () => {
  const terminal = [];
  for (let step = 0; step < 30; step += 1) {
    await control('clock', { minutes: 67 }).expect(200);
    const { predictedTrack, maySkip, mayAdd, enRoute } = await get('/stand-in/examples');
    expect((await rowOf(predictedTrack)).trackConfidence).toBe(0.75);
    for (const example of [maySkip, mayAdd]) {
      const { hints } = await tripOf(example);
      expect(hints).toMatchObject([{ evidenceCount: 4 }]);
      expect(hints[0].confidence).toBeGreaterThanOrEqual(0.5);
    }
    expect((await tripOf(enRoute)).position).not.toBeNull();
    for (const stationId of ['canal-street', 'market-st']) {
      const { departures, mayAlsoStop } = await boardAt(stationId);
      expect(mayAlsoStop.length).toBeGreaterThan(0);
      expect(departures.some((row) => row.hints.length > 0)).toBe(true);
      expect(departures.some((row) => row.trackPredicted)).toBe(true);
    }
    terminal.push(...(await boardAt('larkhaven-union')).departures);
  }
  expect(terminal.filter((row) => row.trackPredicted).length).toBeLessThan(terminal.length / 4);
  expect(terminal.map((row) => row.status)).toEqual(
    expect.arrayContaining(['OnTime', 'Late', 'Boarding', 'Cancelled']),
  );
  expect(terminal.some((row) => row.extra)).toBe(true);
  const insights = insightsReply.parse(await get('/v1/stations/larkhaven-union/insights'));
  expect(insights.tracks).toHaveLength(17);
}, 120_000);

test('Acceptance check 2: 15 of 20 runs on track 3 read as track 3, predicted', async () => {
  const example = examples.predictedTrack;
  expect(await rowOf(example)).toMatchObject({
    track: '3',
    trackPredicted: true,
    trackConfidence: 0.75,
  });
  const { trackSpreads, trackHistory } = await tripOf(example);
  const here = ({ stationId }) => stationId === example.stationId;
  expect(trackSpreads.find(here)).toMatchObject({
    runs: 20,
    counts: [{ track: '3', count: 15 }, {}],
  });
  expect(trackHistory.filter(here)).toHaveLength(10);
});

test('Acceptance check 3: a posted track replaces the prediction, and a change names the old one', async () => {
  const example = examples.predictedTrack;
  await control('tracks', { ...example, track: '5' }).expect(200);
  expect(await rowOf(example)).toMatchObject({ track: '5', trackPredicted: false });
  await control('tracks', { ...example, track: '7' }).expect(200);
  expect(await rowOf(example)).toMatchObject({ track: '7', previousTrack: '5' });
});

test('Acceptance check 11: a stop skipped on 4 of 5 runs is a hint, until the operator confirms it', async () => {
  const { stationId, fromStationId, tripId } = examples.maySkip;
  const hinted = await tripOf({ tripId });
  expect(hinted.hints).toMatchObject([{ stationId, kind: 'MaySkip', evidenceCount: 4 }]);
  expect(hinted.stops[1]).toMatchObject({ stationId, official: true, skipped: false });
  const { confidence, reason } = hinted.hints[0];
  const { departures } = await boardAt(fromStationId, `?to=${stationId}`);
  expect(departures.find((row) => row.tripId === tripId).hints).toEqual([
    { stationId, kind: 'MaySkip', confidence, reason },
  ]);

  await control('skips', { tripId, stationId }).expect(200);
  const confirmed = await tripOf({ tripId });
  expect([confirmed.hints, confirmed.stops[1].skipped]).toEqual([[], true]);
});

test('a train that may also stop is listed apart, and is no row and no stop', async () => {
  const { stationId, tripId } = examples.mayAdd;
  const { mayAlsoStop, departures } = await boardAt(stationId);
  expect(mayAlsoStop).toContainEqual(
    expect.objectContaining({ tripId, evidenceCount: 4, runCount: 5 }),
  );
  expect(departures.map((row) => row.tripId)).not.toContain(tripId);
  expect((await tripOf({ tripId })).stops.map((stop) => stop.stationId)).not.toContain(stationId);
});

test('a train that may also stop is listed for riders going there, and not for those coming back', async () => {
  const { stationId, fromStationId, tripId } = examples.mayAdd;
  const [first, second] = (await tripOf({ tripId })).stops;
  const { mayAlsoStop, departures } = await boardAt(fromStationId, `?to=${stationId}`);
  expect(mayAlsoStop.find((stop) => stop.tripId === tripId)).toMatchObject({
    stationId,
    boarding: {
      stationId: fromStationId,
      seq: first.seq,
      departsAt: first.estimatedAt ?? first.scheduledAt,
    },
  });
  expect(departures.map((row) => row.tripId)).not.toContain(tripId);
  const beyond = await boardAt(second.stationId, `?to=${stationId}`);
  expect(beyond.mayAlsoStop.map((stop) => stop.tripId)).not.toContain(tripId);
});

test('the branch has a timed transfer with a record, and a delay breaks it', async () => {
  const { tripId, onwardTripId, fromStationId, stationId, toStationId } = examples.connection;
  const { connections } = await get(`/v1/connections?from=${fromStationId}&to=${toStationId}`);
  const connection = connections.find(({ legs }) => legs[0].tripId === tripId);
  expect(connection).toMatchObject({
    legs: [{}, { tripId: onwardTripId }],
    changes: [{ stationId, timed: true, plannedSpareMin: 4, history: { days: 20 } }],
  });

  await control('delays', { tripId, minutes: 45 }).expect(200);
  const { problem, alternative } = await get(`/v1/connections/check?id=${connection.id}`);
  expect(problem).toEqual({ kind: 'MissedChange', legIndex: 1, stationId });
  expect(Date.parse(alternative.arrivesAt)).toBeGreaterThan(Date.parse(connection.arrivesAt));
});

test('a delay and a cancellation are on the boards when their call returns', async () => {
  const { tripId, passedStationId } = examples.enRoute;
  await control('delays', { tripId, minutes: 41 }).expect(200);
  const late = await tripOf({ tripId });
  expect(late).toMatchObject({ status: 'Late', delayMin: 41, position: expect.anything() });
  expect(late.stops[0]).toMatchObject({ stationId: passedStationId, passed: true });
  await control('cancellations', { tripId }).expect(200);
  expect(await tripOf({ tripId })).toMatchObject({ status: 'Cancelled', position: null });
});

test('the bundled server’s OpenAPI document names each schema as the source does', async () => {
  const names = Object.keys((await server.http.get('/v1/openapi.json')).body.components.schemas);
  expect(names).toContain('SignInBody');
  expect(names.filter((name) => /\d$/.test(name))).toEqual([]);
});

test('a control names what is wrong with its input', async () => {
  const { tripId } = examples.maySkip;
  await control('tracks', { tripId }).expect(400, /stationId/);
  await control('delays', { tripId: 'none', minutes: 1 }).expect(404, /unknown_trip/);
  await control('skips', { tripId, stationId: 'cape-ansel' }).expect(404, /does not stop there/);
  await control('clock', { minutes: -1 }).expect(400, /minutes/);
});

test('with the feed down and the clock moved, boards go from live to delayed to the timetable', async () => {
  await control('feed', { up: false }).expect(200);
  const states = [];
  for (const minutes of [2, 10]) {
    await control('clock', { minutes }).expect(200);
    states.push((await boardAt('canal-street')).feed);
  }
  await control('feed', { up: true }).expect(200);
  expect([...states, (await boardAt('canal-street')).feed]).toEqual([
    'Delayed',
    'Timetable',
    'Live',
  ]);
});

test('the stand-in refuses to run in production', async () => {
  await expect(launchServer({ NODE_ENV: 'production' })).rejects.toThrow('NODE_ENV=production');
});
