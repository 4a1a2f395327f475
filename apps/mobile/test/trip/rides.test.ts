import { withStandIn } from '../departures/standIn';
import { storage } from '../hardware';
import { openApp } from '../phone';
import released from '../released/0.2.0/async-storage.json';
import { notifications } from './deviceState';
import { openTripDetail } from './helpers';

const standIn = withStandIn();

const stored = (key) => JSON.parse(storage().get(key) ?? '[]');

async function board(train = standIn.examples.enRoute) {
  const app = await openTripDetail(standIn, train, train.passedStationId);
  await app.tap('I’m on this train');
  await app.tap(new RegExp(`^${train.stationName}`));
  await app.screen.findByText(`Riding to ${train.stationName}`);
  return app;
}

test('the ride that 0.2.0 was tracking becomes My train, and is still boarded', async () => {
  storage().set('passport', released.passport);
  await standIn.storeClock();
  const { id, tripId } = stored('passport').find(({ state }) => state === 'riding');
  const { screen, tap } = openApp(standIn.url, '/passport');
  await tap('Subscribe');
  await screen.findByText(/^Riding to /);
  expect(stored('my-train')).toMatchObject([{ id, tripId, boarded: true }]);
  expect(stored('passport')).toEqual(
    JSON.parse(released.passport).filter((entry) => entry.id !== id),
  );
});

test('a ride outlasts a cancellation that is taken back', async () => {
  const { tripId } = standIn.examples.enRoute;
  const { screen, tap } = await board();
  await standIn.control('cancellations', { tripId });
  await tap('Refresh');
  await screen.findByText(/The ride is kept/);
  await standIn.control('cancellations', { tripId, cancelled: false });
  await tap('Refresh');
  await screen.findByText(/^Your train runs from .* after all$/);
  await screen.findByText('Counts in your passport on arrival');
});

test('when another train takes its place, the rider is asked whether the first ride counts', async () => {
  await board();
  const { screen, tap } = await openTripDetail(standIn, standIn.examples.maySkip);
  await tap('Pin');
  await tap(/^Your unfinished ride is in your Passport/);
  await screen.findByText(
    new RegExp(`^Did you ride from .* to ${standIn.examples.enRoute.stationName}`),
  );
  await tap('Count this ride');
  await screen.findByText('1 completed ride');
});

test('tomorrow’s train cannot be boarded', async () => {
  const { departures } = await standIn.read(
    '/v1/stations/larkhaven-union/timetable?date=2027-01-07',
  );
  const { screen, tap } = await openTripDetail(standIn, departures[20], 'larkhaven-union');
  await tap('I’m on this train');
  await screen.findByText(/^This train is not here yet/);
  expect(screen.queryByText(/^Where /)).toBeNull();
});

test('in an outage a late train keeps its delay, reminder and ride, and the radar does not call it gone', async () => {
  const { tripId, stationId, stationName } = standIn.examples.enRoute;
  await standIn.control('delays', { tripId, minutes: 30 });
  const { screen, tap } = await board();
  await tap('Remind me');
  await tap(stationName);
  await screen.findByText(/^Scheduled for /);
  const before = stored('reminders');

  const { stops, updatedAt } = await standIn.read(`/v1/trips/${tripId}`);
  const { scheduledAt } = stops.find((stop) => stop.stationId === stationId);
  await standIn.control('feed', { up: false });
  await standIn.control('clock', {
    minutes: (Date.parse(scheduledAt) - Date.parse(updatedAt)) / 60_000 + 12,
  });
  await tap('Refresh');
  await screen.findByRole('summary', { name: /Late by .*last known/i });
  expect(screen.getByText(`Riding to ${stationName}`)).toBeTruthy();

  await tap('Back');
  await tap('Radar', 'tab');
  await screen.findByText(/trains are due to be running, but their positions are unknown/);
  expect(screen.queryByText(/^No trains are running/)).toBeNull();
  expect(stored('reminders')).toEqual(before);
  expect([...notifications().pending.values()]).toMatchObject([
    { content: { title: `${stationName} is coming up` } },
  ]);
  expect(stored('passport')).toEqual([]);
});
