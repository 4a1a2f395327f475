import { withStandIn } from '../departures/standIn';
import { storage } from '../hardware';
import { newPhone, openApp } from '../phone';
import { notifications } from './deviceState';
import { openTripDetail } from './helpers';

const standIn = withStandIn();

const saved = () => JSON.parse(storage().get('reminders') ?? '[]');
const pending = () => [...notifications().pending.values()];
const delay = (minutes) =>
  standIn.control('delays', { tripId: standIn.examples.enRoute.tripId, minutes });

async function openSheet() {
  const app = await openTripDetail(standIn, standIn.examples.enRoute);
  await app.tap('Remind me');
  return app;
}

const chooseStop = (app) => app.tap(standIn.examples.enRoute.stationName);

async function withReminder() {
  const app = await openSheet();
  await chooseStop(app);
  await app.screen.findByText(/^Scheduled for /);
  return app;
}

/** How long before the train's arrival the one pending notification comes, in minutes. */
async function minutesAhead() {
  const { tripId, stationId } = standIn.examples.enRoute;
  const { body, headers } = await standIn.server.http.get(`/v1/trips/${tripId}`);
  const { arrivesAt } = body.data.stops.find((stop) => stop.stationId === stationId);
  const phoneAhead = Date.now() - Date.parse(headers['x-server-time']);
  expect(pending()).toHaveLength(1);
  return Math.round((Date.parse(arrivesAt) + phoneAhead - pending()[0].trigger.date) / 60_000);
}

test('Acceptance check 4: a reminder for a future stop is Scheduled for 5 minutes before arrival', async () => {
  await withReminder();
  expect(saved()).toMatchObject([
    { state: 'Scheduled', leadMin: 5, notificationId: pending()[0].identifier },
  ]);
  expect(await minutesAhead()).toBe(5);
  expect(pending()[0].content.interruptionLevel).toBe('timeSensitive');

  // The system lost it, and holds one that the app never saved. The subscription is gone too.
  notifications().pending = new Map([['stray', { identifier: 'stray' }]]);
  const { tap, waitFor } = openApp(standIn.url, '/settings');
  await waitFor(() =>
    expect([...notifications().pending.keys()]).toEqual([saved()[0].notificationId]),
  );
  expect(await minutesAhead()).toBe(5);
  await tap(/^Cancel the reminder/);
  await waitFor(() => expect(saved()[0].state).toBe('Cancelled'));
  expect(pending()).toEqual([]);
});

test('Acceptance check 5: a stop that is already passed is disabled, and says why', async () => {
  const { screen, fireEvent } = await openSheet();
  const passed = await screen.findAllByRole('button', { name: /Already passed/, disabled: true });
  expect(screen.queryByRole('button', { name: /Already passed/, disabled: false })).toBeNull();
  expect(
    screen.getByRole('button', { name: /This is the next stop/, disabled: true }),
  ).toBeTruthy();
  fireEvent.press(passed[0]);
  expect(notifications().permission).toBe('undetermined');
});

test('with notifications denied, or a full disk, the rider is told and nothing is saved', async () => {
  notifications().answer = 'denied';
  const app = await openSheet();
  await chooseStop(app);
  await app.screen.findByText('Notifications are off');

  notifications().permission = 'granted';
  const disk = require('@react-native-async-storage/async-storage');
  jest.spyOn(disk, 'setItem').mockRejectedValue(new Error('No space left on device'));
  await app.tap('Choose a stop');
  await chooseStop(app);
  await app.screen.findByText('No reminder was set');
  expect([saved(), pending()]).toEqual([[], []]);
});

test('Field case 23: on Android 14 the rider is led to allow exact alarms', async () => {
  const phone = require('react-native').Platform;
  jest.doMock('@/platform/exactAlarms', () => {
    jest.spyOn(require('react-native').Platform, 'Version', 'get').mockReturnValue(34);
    return jest.requireActual('@/platform/exactAlarms');
  });
  const { screen, tap } = await withReminder();
  const row = { name: /^Allow alarms and reminders/ };
  expect(screen.queryAllByRole('button', row)).toHaveLength(phone.OS === 'android' ? 1 : 0);
  if (phone.OS !== 'android') return;

  const { sendIntent } = require('react-native').Linking;
  sendIntent.mockResolvedValue();
  await tap(row.name);
  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  expect(notifications().channels.has(pending()[0].trigger.channelId)).toBe(true);
});

test('Field case 24: after 65 moves a reminder has exactly one pending notification', async () => {
  const { tap, waitFor } = await withReminder();
  const { updateReminders } = require('@/features/reminders/reminderStore');
  const times = [];
  const trips = [];
  for (const minutes of [10, 20]) {
    await delay(minutes);
    trips.push(await standIn.read(`/v1/trips/${standIn.examples.enRoute.tripId}`));
  }
  for (let move = 0; move < 65; move += 1) {
    await updateReminders(trips[move % 2]);
    times.push(pending()[0].trigger.date);
  }
  expect(
    times.every((time, move) => move === 0 || Math.abs(time - times[move - 1]) > 120_000),
  ).toBe(true);

  await tap('Refresh');
  await waitFor(async () => expect(await minutesAhead()).toBe(5));
});

test('a cancelled train makes its reminder Stale, a reinstated one restores it, and the rider is told of both', async () => {
  const { tripId } = standIn.examples.enRoute;
  const { screen, tap } = await withReminder();
  await standIn.control('cancellations', { tripId });
  await tap('Refresh');
  await screen.findByText('Withdrawn. This train is cancelled.');
  expect(saved()[0].state).toBe('Stale');
  expect(pending()).toMatchObject([
    { content: { title: expect.stringMatching(/^Reminder withdrawn/) } },
  ]);
  expect(pending()[0].trigger.date).toBeLessThanOrEqual(Date.now() + 2000);

  notifications().lastTap = { notification: { request: pending()[0] } };
  const again = openApp(standIn.url);
  await again.screen.findByLabelText('Stops');

  await standIn.control('cancellations', { tripId, cancelled: false });
  await again.tap('Refresh');
  await again.screen.findByText(/^Scheduled for /);
  expect(pending().map(({ content }) => content.title)).toEqual([
    expect.stringMatching(/is coming up$/),
    expect.stringMatching(/^Reminder restored/),
  ]);
});

test('on a new phone, restored reminders that are over stay silent, and a coming one asks for permission', async () => {
  await withReminder();
  const [coming] = saved();
  const old = (id, arrivesAt) => ({ ...coming, id, notificationId: id, tripId: id, arrivesAt });
  newPhone();
  await standIn.storeClock();
  storage().set(
    'reminders',
    JSON.stringify([
      old('last-week', '2026-12-30T08:00:00-05:00'),
      old('earlier', '2027-01-06T07:00:00-05:00'),
      coming,
    ]),
  );
  const { screen, tap, waitFor } = openApp(standIn.url, '/settings');
  await waitFor(() => expect(saved().map(({ state }) => state)).toEqual(['Fired', 'Scheduled']));
  expect(pending()).toEqual([]);

  await tap(/Tap to allow them/);
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(await minutesAhead()).toBe(5);
});
