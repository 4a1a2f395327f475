import { BoardContext } from '../../src/domain/boards/board-context';
import { buildConnections } from '../../src/domain/connections/connections';
import { runsOf, SKIPPED, TODAY, UNSEEN } from '../history/runs';
import { createTestNetwork, summary, trip } from './test-network';

let network, runs;
beforeAll(async () => {
  network = await createTestNetwork([
    trip(101, 'A 10:00', 'B 10:20', 'D 10:30'),
    trip(102, 'B 10:28', 'C 10:50'),
  ]);
  runs = runsOf(network.timetable);
});

const first = (days, changes, options) => runs.finished(days, changes, options);
const second = (days, changes, options) =>
  runs.finished(days, changes, { number: '102', ...options });
const late = (days, minutes) =>
  first(days, { B: { liveArrival: first(days).stopTimes[1].arrival + minutes * 60_000 } });
const onTime = (fromDays, count) =>
  Array.from({ length: count }, (_, at) => [first(fromDays + at), second(fromDays + at)]).flat();

function connectionAfter(past) {
  const predictions = runs.predictionsAfter(past);
  const context = new BoardContext(
    predictions.snapshot,
    predictions,
    Date.parse(`${TODAY}T09:45-05:00`),
  );
  return buildConnections(context, network.rules, { fromStationId: 'A', toStationId: 'C' })
    .connections[0];
}

test('a change was made on 17 of the last 20 days after a delay, a skip and a cancellation', () => {
  const { changes } = connectionAfter([
    ...[late(1, 4), second(1)],
    ...[first(2, { B: SKIPPED }), second(2)],
    ...[first(3), second(3, { B: UNSEEN, C: UNSEEN }, { cancelled: true })],
    ...[late(4, 3), second(4)],
    ...onTime(5, 20),
  ]);
  expect(changes[0].history).toEqual({ made: 17, days: 20 });
});

test('days that the feed did not show are not counted, and fewer than five say nothing', () => {
  const unknown = [first(1), first(2, { B: UNSEEN }), second(2)];
  expect(connectionAfter([...unknown, ...onTime(3, 4)]).changes[0].history).toBeNull();
  expect(connectionAfter([...unknown, ...onTime(3, 5)]).changes[0].history).toEqual({
    made: 5,
    days: 5,
  });
});

test('a hint at the station of a change shows on its leg, and changes no result', () => {
  const hinted = connectionAfter([1, 2, 3, 4, 5].map((days) => first(days, { B: SKIPPED })));
  expect(summary(hinted)).toBe(summary(connectionAfter([])));
  expect(hinted.legs).toMatchObject([
    { hints: [{ stationId: 'B', kind: 'MaySkip' }] },
    { hints: [] },
  ]);
});
