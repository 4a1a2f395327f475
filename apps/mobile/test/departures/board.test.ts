import { openApp } from '../phone';
import { subscribe } from '../rider';
import { storeFromTo, rowNameOf, withStandIn } from './standIn';

const standIn = withStandIn();

test('Acceptance check 1: a starred station is at the top of the picker, also after a restart', async () => {
  const stars = ({ screen }) =>
    screen
      .getAllByRole('button', { name: /favorites$/ })
      .map(({ props }) => props.accessibilityLabel);
  const app = openApp(standIn.url);
  await app.screen.findByText('Choose a station');
  await app.tap('Find a station');
  await app.type('Search stations', 'market street');
  await app.tap('Add Market St to favorites');
  await app.type('Search stations', '');
  await app.waitFor(() => expect(stars(app).length).toBeGreaterThan(5));
  expect(stars(app)[0]).toBe('Remove Market St from favorites');

  const again = openApp(standIn.url, '/stations');
  await again.screen.findByText('Favorites');
  expect(stars(again)[0]).toBe('Remove Market St from favorites');
});

describe('a train that used track 3 on 15 of its last 20 runs', () => {
  async function openBoard() {
    const example = standIn.examples.predictedTrack;
    storeFromTo(example.stationId);
    const app = openApp(standIn.url);
    const row = async () =>
      app.within(await app.screen.findByRole('button', { name: rowNameOf(example) }));
    return { ...app, example, row };
  }

  test('Acceptance check 2: its row says Track 3 predicted, and its detail gives the runs', async () => {
    const { screen, tap, within, row, example } = await openBoard();
    expect((await row()).getByText('Track 3 predicted')).toBeTruthy();
    await tap(rowNameOf(example));
    await screen.findByText('Track 3: 15 of the last 20');
    const runs = within(screen.getByLabelText('Tracks of the latest runs'));
    expect(runs.getAllByRole('listitem')).toHaveLength(10);
  });

  test('Acceptance check 3: a posted track replaces the prediction, and a change is announced', async () => {
    const { tap, row, example } = await openBoard();
    const { announceForAccessibilityWithOptions: announcements } =
      require('react-native').AccessibilityInfo;
    const { tripId, stationId } = example;
    await row();
    await standIn.control('tracks', { tripId, stationId, track: '5' });
    await tap('Refresh');
    await (await row()).findByText('Track 5');
    expect((await row()).queryByText(/predicted/)).toBeNull();

    await standIn.control('tracks', { tripId, stationId, track: '7' });
    await tap('Refresh');
    await (await row()).findByText('Track 7, was 5');
    await tap('Refresh');
    expect(
      announcements.mock.calls.filter(([text]) => text.includes('Track 7, was 5')),
    ).toHaveLength(1);
  });
});

test('Acceptance check 11: a stop skipped on 4 of 5 runs is marked Unconfirmed in an unchanged list', async () => {
  const example = standIn.examples.maySkip;
  const { stops } = await standIn.read(`/v1/trips/${example.tripId}`);
  const { stations } = await standIn.read('/v1/stations');
  storeFromTo(example.fromStationId, example.stationId);
  const { screen, tap, within, fireEvent } = openApp(standIn.url);
  const row = await screen.findByRole('button', { name: rowNameOf(example) });
  expect(within(row).getByText(`May skip ${example.stationName} – Unconfirmed`)).toBeTruthy();

  await tap(rowNameOf(example));
  const list = within(await screen.findByLabelText('Stops'));
  screen.queryAllByText(/earlier stops/).forEach((fold) => fireEvent.press(fold));
  const listed = list
    .getAllByLabelText(/, scheduled at /)
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).split(',')[0]);
  expect(listed).toEqual(
    stops.map((stop) => stations.find(({ id }) => id === stop.stationId).name),
  );

  await tap(new RegExp(`^${example.stationName},.*May skip – Unconfirmed`));
  await screen.findByText('The operator has not confirmed this');
  const runs = within(screen.getByLabelText('This train’s last runs'));
  expect(runs.getAllByText('Did not stop')).toHaveLength(4);
  expect(runs.getAllByText('Stopped')).toHaveLength(1);
});

test('Field case 31: a screen reader’s cursor starts at the rider’s station', async () => {
  const { tripId, stationId, stationName } = standIn.examples.enRoute;
  const { waitFor } = openApp(standIn.url, `/trip/${tripId}?stationId=${stationId}`);
  const { sendAccessibilityEvent: sent } = require('react-native').AccessibilityInfo;
  await waitFor(() => expect(sent).toHaveBeenCalled());
  const [[view, event]] = sent.mock.calls;
  expect(event).toBe('focus');
  expect(view.props['aria-label']).toMatch(
    new RegExp(`^${stationName}, scheduled at .*Your station`),
  );
});

test('Recently departed is locked for a free rider, and lists the last hour for a subscriber', async () => {
  storeFromTo('canal-street');
  const { departures } = await standIn.read('/v1/stations/canal-street/departed');
  const { screen, tap } = openApp(standIn.url);
  await tap('Recently departed, needs a subscription');
  await screen.findByRole('button', { name: 'Subscribe' });
  await subscribe();
  const row = await screen.findByRole('button', { name: rowNameOf(departures[0]) });
  expect(row.props.accessibilityLabel).toMatch(/Departed|Cancelled/);
});

test('a remembered station that no longer exists is said to be gone, and another can be chosen', async () => {
  storeFromTo('closed-halt');
  const { screen, tap, type } = openApp(standIn.url);
  await screen.findByText('Station not in the timetable');
  await tap('Find a station');
  await type('Search stations', 'montclare');
  await tap(/^Montclaré/);
  await screen.findByRole('button', { name: /^Next train, / });
});
