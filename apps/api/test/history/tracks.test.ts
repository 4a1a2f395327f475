import fc from 'fast-check';
import { timetableOf } from '../gtfs-files';
import { daysAgo, RAILWAY, runsOf, SKIPPED, TODAY, UNSEEN } from './runs';

let upcoming, finished, predictionsAfter;
beforeAll(async () => {
  ({ upcoming, finished, predictionsAfter } = runsOf(await timetableOf(RAILWAY)));
});

/** One past run for each track at A, yesterday's first. A dash posted none. */
const pastOf = (tracks) =>
  [...tracks].map((track, at) => finished(at + 1, { A: { track: track === '-' ? null : track } }));
const predicted = (tracks, { today = upcoming(), others = [] } = {}) =>
  predictionsAfter(pastOf(tracks), [today, ...others]).predictTrack(today, today.stopTimes[0]);
const FIFTEEN_OF_TWENTY = '3334'.repeat(5);

test('Acceptance check 2: 15 of 20 runs on track 3 predict track 3', () => {
  expect(predicted(FIFTEEN_OF_TWENTY + '44444')).toEqual({ track: '3', confidence: 0.75 });
});

test('Acceptance check 3: a posted track ends the prediction', () => {
  expect(predicted(FIFTEEN_OF_TWENTY, { today: upcoming({ A: { track: '5' } }) })).toBeNull();
});

test('a prediction is the commonest of the last 20 tracks, given 10 and a share of 0.6', () => {
  const tracks = fc.string({ unit: fc.constantFrom(...'111123-'), maxLength: 35, size: 'max' });
  const property = fc.property(tracks, (past) => {
    const rows = [...past.replaceAll('-', '').slice(0, 20)];
    const uses = (track) => rows.filter((it) => it === track).length;
    const track = rows.length >= 10 && [...'123'].find((it) => uses(it) * 5 >= rows.length * 3);
    const expected = track ? { track, confidence: uses(track) / rows.length } : null;
    expect(predicted(past)).toEqual(expected);
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});

describe('with a planned track', () => {
  const planned = (plannedTrack, track = null) => ({ A: { track, details: { plannedTrack } } });
  /** Each part is a number of days, their planned track and their posted one. The latest is first. */
  const predictedAfter = (plannedToday, ...parts) => {
    const days = parts.flatMap(([count, ...tracks]) => Array(count).fill(planned(...tracks)));
    const today = upcoming(planned(plannedToday));
    const past = days.map((changes, at) => finished(at + 1, changes));
    return predictionsAfter(past).predictTrack(today, today.stopTimes[0])?.track;
  };

  test('a prediction is withheld while the runs behind it followed another plan', () => {
    expect(predictedAfter('1', [20, '1', '1'])).toBe('1');
    expect(predictedAfter('2', [20, '1', '1'])).toBeUndefined();
    expect(predictedAfter('2', [5, '2', '2'], [15, '1', '1'])).toBeUndefined();
    expect(predictedAfter('2', [12, '2', '2'], [8, '1', '1'])).toBe('2');
  });

  test('a train that departs from an unchanged plan is predicted to, despite one day of works', () => {
    expect(predictedAfter('1', [9, '1', '3'], [1, '2', '2'], [10, '1', '3'])).toBe('3');
  });

  test('Feed case 12: runs recorded without their usual track do not make the exception the rule', () => {
    const weeks = (usual, plan) =>
      Array(5)
        .fill([
          [2, plan, '2'],
          [5, plan, usual],
        ])
        .flat();
    expect(predictedAfter('1', ...weeks('1', '1'))).toBe('1');
    expect(predictedAfter('1', ...weeks(null, '1'))).toBeUndefined();
    // As 0.2.0 recorded them.
    expect(predictedAfter('1', ...weeks(null, null))).toBeUndefined();
  });
});

test('today’s run does not count toward the ten', () => {
  const today = finished(0, { A: { track: '3' } });
  const predictions = predictionsAfter(pastOf('3'.repeat(9)), [today]);
  expect(predictions.predictTrack(upcoming(), upcoming().stopTimes[0])).toBeNull();
});

test('a track posted for another train at that time is not predicted', () => {
  const beside = (number, changes, options = {}) =>
    predicted(FIFTEEN_OF_TWENTY, { others: [upcoming({ A: changes }, { number, ...options })] });
  expect(beside('103', { track: '3' })).toBeNull();
  expect(beside('103', { track: '4' })).not.toBeNull();
  expect(beside('103', { track: '3', passed: true })).not.toBeNull();
  expect(beside('103', { track: '3' }, { cancelled: true })).not.toBeNull();
  expect(beside('105', { track: '3' })).not.toBeNull();
});

test('nothing is predicted for a train that is cancelled, skips the stop or has left it', () => {
  const runs = [
    upcoming({}, { cancelled: true }),
    upcoming({ A: SKIPPED }),
    upcoming({ A: UNSEEN }),
  ];
  for (const today of runs) expect(predicted(FIFTEEN_OF_TWENTY, { today })).toBeNull();
});

test('a train that uses many tracks shows its last 10 and the spread of 20, and no prediction', () => {
  const tracks = '1213'.repeat(6);
  const { trackHistory, trackSpreads } = predictionsAfter(pastOf(tracks)).tracksOf(upcoming());
  expect(predicted(tracks)).toBeNull();
  expect(trackHistory.map((row) => row.track).join('')).toBe(tracks.slice(0, 10));
  expect(trackHistory[0]).toEqual({
    tripNumber: '101',
    stationId: 'A',
    date: daysAgo(1),
    track: '1',
  });
  const counts = [10, 5, 5].map((count, at) => ({ track: String(at + 1), count }));
  expect(trackSpreads).toEqual([{ stationId: 'A', runs: 20, counts }]);
});

test('insights count only the runs that were seen to serve the station', () => {
  const late = (days, minutes, track) => {
    const { departure } = upcoming({}, { date: daysAgo(days) }).stopTimes[1];
    return finished(days, { B: { liveDeparture: departure + minutes * 60_000, track } });
  };
  const past = [
    ...[late(1, 4.99, '1'), late(2, 5, '2'), late(3, -1, '2'), late(4, 31, '2'), late(5, 2, null)],
    ...[
      finished(6, { B: SKIPPED }),
      finished(7, { B: UNSEEN }),
      { ...late(8, 9, '1'), cancelled: true },
    ],
  ];
  expect(predictionsAfter(past).insightsAt('B', Date.parse(TODAY))).toEqual({
    trains: [
      {
        tripNumber: '101',
        time: '10:10',
        destination: 'Station D',
        lineId: upcoming().lineId,
        runs: 5,
        medianDelayMin: 4,
        lateRuns: 2,
      },
    ],
    tracks: [
      { track: '2', count: 3 },
      { track: '1', count: 1 },
    ],
  });
});
