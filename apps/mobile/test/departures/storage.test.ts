import { storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { subscribe } from '../rider';
import { gps } from '../trip/deviceState';
import { storeFromTo, withStandIn } from './standIn';
import stored from './storage-v1.json';

const standIn = withStandIn();

/** Has one of the storage's calls fail for one key, until the returned function is called. */
function breakStorage(method, key) {
  const disk = storage();
  disk[method] = (...call) => {
    if (call[0] === key) throw new Error('I/O error');
    return Map.prototype[method].apply(disk, call);
  };
  return () => Reflect.deleteProperty(disk, method);
}

/** Opens the app offline, on a phone that holds the fixture, when the server's clock says `time`. */
function openStoredAt(time, location) {
  for (const [key, text] of Object.entries(stored)) storage().set(key, text);
  const atLeast = Date.parse(time);
  storage().set('server-clock', JSON.stringify({ offsetMs: atLeast - Date.now(), atLeast }));
  setOnline(false);
  return openApp(standIn.url, location);
}

test('every screen opens offline from what version 1 stored', async () => {
  gps().answered = true;
  const { screen, tap } = openStoredAt('2027-01-06T08:01:00-05:00');
  await subscribe();
  const visit = async (opener, expected) => {
    await tap(opener);
    await screen.findAllByText(expected);
    await tap('Back');
  };
  await visit(/^Next train, as last known, 08:04 to Port Calloway/, /^Your station/);
  await visit('From: Larkhaven Union', 'Favorites');
  await visit('Timetable', '23:15');
  await visit('Recently departed', '07:48');
  await visit('Alerts', /^Orchard Line: track work/);
  await tap('Passport', 'tab');
  await screen.findByText('Riding to Canal Street');
  await tap('Settings', 'tab');
  await screen.findByText('Withdrawn. This train is cancelled.');
  await screen.findByText(/^Not allowed\. Maps work without your dot/);
});

test('yesterday’s stored timetable is not shown as today’s', async () => {
  const { screen } = openStoredAt('2027-01-07T06:00:00-05:00', '/timetable');
  await screen.findByRole('radio', { name: 'Today', checked: true });
  await screen.findByText(/The server could not be reached/);
  expect(screen.queryByText(/23:15|earlier train/)).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Fri 8 Jan' })).toBeNull();
});

test('a favorite that cannot be saved is said aloud, still shows, and is saved on another try', async () => {
  const repairStorage = breakStorage('set', 'my-stations');
  const { screen, tap, waitFor } = openApp(standIn.url, '/stations');
  await tap('Add Canal Street to favorites');
  await screen.findByText('Your stations were not saved');
  expect(screen.getByRole('button', { name: 'Remove Canal Street from favorites' })).toBeTruthy();
  const { announceForAccessibilityWithOptions: announcements } =
    require('react-native').AccessibilityInfo;
  await waitFor(() =>
    expect(announcements.mock.lastCall[0]).toMatch(/^Your stations were not saved\. /),
  );

  repairStorage();
  await tap('Try again');
  await waitFor(() => expect(screen.queryByText('Your stations were not saved')).toBeNull());
  expect(storage().get('my-stations')).toContain('canal-street');
});

test('stations that could not be read are not written over', async () => {
  storeFromTo('canal-street');
  const repairStorage = breakStorage('get', 'my-stations');
  const { screen, tap } = openApp(standIn.url);
  await screen.findByText('Your saved stations could not be read');
  await tap('Find a station');
  await tap(/^Bellwether/);
  await screen.findByRole('button', { name: 'From: Bellwether' });
  repairStorage();
  await tap('Try again');
  await screen.findByRole('button', { name: 'From: Canal Street' });
});

test('an unreadable passport says so, and is written over only when the rider confirms', async () => {
  storage().set('passport', '[{"state":"comple');
  const { screen, tap } = openApp(standIn.url, '/passport');
  await tap('Subscribe');
  await screen.findByText('Your rides could not be read');
  expect(screen.queryByText('No rides yet')).toBeNull();
  const { passportStore } = require('@/features/passport/passportStore');
  await expect(passportStore.update(() => [{ id: 'new' }])).rejects.toThrow();
  expect(storage().get('passport')).toBe('[{"state":"comple');

  await tap('Start afresh');
  await tap('Delete and start afresh');
  await screen.findByText('No rides yet');
});

test('an entry that this version cannot read outlasts a change to the others', async () => {
  storage().set('list', '[1,"later format"]');
  const list = require('@/storage/persistedList').createPersistedList(
    'list',
    require('zod').z.number(),
  );
  await list.update((entries) => [...entries, 2]);
  expect(storage().get('list')).toBe('[1,2,"later format"]');
});

test('an entry too large for Android to read back is refused, and the last one stays', async () => {
  const { persistence } = require('@/storage/persistence');
  await persistence.setItem('large', 'small');
  await expect(persistence.setItem('large', 'é'.repeat(1_000_000))).rejects.toThrow('limit');
  expect(storage().get('large')).toBe('small');
});
