import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchServer } from '@rail/stand-in/test/launch';
import { storage } from '../hardware';
import { openApp, setOnline } from '../phone';
import { storeFromTo, withStandIn } from './standIn';

const standIn = withStandIn();
const stored = () => JSON.parse(storage().get('my-stations')).state;
const stars = ({ screen }) => screen.getAllByLabelText(/ favorites$/);
const nameOn = ({ props }) => props.accessibilityLabel.replace(/^\w+ (.*) \w+ favorites$/, '$1');

test('a train’s number finds that train, and says so when there is none or no network', async () => {
  const { tripId, tripNumber } = standIn.examples.enRoute;
  const { destination } = await standIn.read(`/v1/trips/${tripId}`);
  const { screen, tap, type } = openApp(standIn.url, '/stations');
  await type('Search stations', '987654');
  await screen.findByText('No train 987654');
  setOnline(false);
  await type('Search stations', '987655');
  await screen.findByText('Trains could not be searched');
  setOnline(true);
  await type('Search stations', `train ${tripNumber}`);
  await tap(new RegExp(`^Train ${tripNumber} to ${destination}`));
  await screen.findByLabelText('Stops');
});

test('a double tap on a star never reaches another station', async () => {
  const app = openApp(standIn.url, '/stations');
  await app.screen.findByText('Stations');
  const name = nameOn(stars(app)[4]);
  app.fireEvent.press(stars(app)[4]);
  expect(stars(app)[4].props.accessibilityLabel).toBe(`Remove ${name} from favorites`);
  await app.screen.findByText('Favorites');
  expect(nameOn(stars(app)[0])).toBe(name);
});

test('picking the From station as To leaves From as it was', async () => {
  storeFromTo('canal-street');
  const { screen, tap, type } = openApp(standIn.url, '/stations?end=to');
  await type('Search stations', 'canal stret');
  await tap(/^Canal Street,/);
  await screen.findByRole('button', { name: /^Next train, / });
  expect(stored()).toEqual({ fromId: 'canal-street', favorites: [] });
});

test('a From and favorites saved before two stops became one station still open it', async () => {
  const ALDERS = {
    agency: 'agency_name,agency_timezone\nTest Railway,America/New_York',
    routes: 'route_id,route_type\nR,2',
    stops: 'stop_id,stop_name,stop_lat,stop_lon\nA1,Alder,40,-74\nA2,Alder,40,-74\nB,Birch,41,-74',
    calendar_dates: 'service_id,date,exception_type\nS,20270106,1',
    trips: 'route_id,service_id,trip_id\nR,S,T',
    stop_times:
      'trip_id,stop_sequence,stop_id,arrival_time\nT,1,A1,8:30:00\nT,2,B,8:40:00\nT,3,A2,8:50:00',
  };
  const GTFS_SOURCE = mkdtempSync(join(tmpdir(), 'rail-test-'));
  for (const [name, text] of Object.entries(ALDERS)) {
    writeFileSync(join(GTFS_SOURCE, `${name}.txt`), text);
  }
  const env = { OPERATOR: 'gtfs', GTFS_SOURCE, CLOCK_START: '2027-01-06T13:00:00Z' };
  const server = await launchServer(env).finally(() => rmSync(GTFS_SOURCE, { recursive: true }));
  try {
    const favorites = ['A2', 'A1'].map((stationId, order) => ({ stationId, order, createdAt: '' }));
    storage().set(
      'my-stations',
      JSON.stringify({ state: { fromId: 'A2', favorites }, version: 1 }),
    );
    await openApp(server.url).screen.findByRole('button', { name: /^Next train, / });

    const { tap, waitFor } = openApp(server.url, '/stations');
    await waitFor(() => expect(stored().favorites).toMatchObject([{ stationId: 'A1', order: 0 }]));
    await tap('Remove Alder from favorites');
    await waitFor(() => expect(stored()).toEqual({ fromId: 'A1', favorites: [] }));
  } finally {
    await server.stop();
  }
});
