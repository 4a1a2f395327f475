import { withStandIn } from '../departures/standIn';
import { network } from '../hardware';
import { openApp, setOnline } from '../phone';
import { signIn } from '../rider';
import { openTripDetail } from './helpers';

const standIn = withStandIn();

const explainRequests = () => network().requests.filter(({ url }) => url === '/v1/explain');

/** Gives the running app Apple's model, which always answers the same. */
function stubDeviceModel(text) {
  jest
    .spyOn(require('react-native').TurboModuleRegistry, 'get')
    .mockImplementation((name) =>
      name === 'NativeAppleLLM'
        ? { isAvailable: () => true, generateText: async () => [{ type: 'text', text }] }
        : null,
    );
}

test('Acceptance check 12: offline with no on-device model, the explanation is unavailable', async () => {
  const { screen, tap } = await openTripDetail(standIn, standIn.examples.enRoute);
  setOnline(false);
  await tap('Explain');
  await screen.findByText('Explanation unavailable offline');
  setOnline(true);
  await tap('Try again');
  await screen.findByText('Cloud');
});

test('the cloud gets no token and no identifier, and keeps a hint unconfirmed', async () => {
  const { tripId, tripNumber, stationId, stationName } = standIn.examples.maySkip;
  const { token } = await signIn(standIn.server);
  const { screen, tap } = await openTripDetail(standIn, { tripId });
  await tap('Explain');
  await screen.findByText(new RegExp(`may skip ${stationName}, .* but that is unconfirmed`));
  const [{ data, headers, params }] = explainRequests();
  const sent = JSON.stringify([data, headers, params]);
  for (const identifier of [token, tripId, tripNumber, stationId, '2027'])
    expect(sent).not.toContain(identifier);
});

test('the on-device model answers offline, and an answer that strays from the facts is discarded', async () => {
  const { tripId } = standIn.examples.enRoute;
  const { hints } = await standIn.read(`/v1/trips/${tripId}`);
  const { stations } = await standIn.read('/v1/stations');
  const hinted = hints.map(({ stationId }) => stations.find(({ id }) => id === stationId).name);
  const answer = ['It is on its way.', ...hinted.map((name) => `${name} is unconfirmed.`)].join(
    ' ',
  );
  const { screen, tap } = await openTripDetail(standIn, { tripId });
  stubDeviceModel(answer);
  setOnline(false);
  await tap('Explain');
  await screen.findByText(answer);
  expect(screen.getByText('On device')).toBeTruthy();
  expect(screen.getByText(/^This is what was last known/)).toBeTruthy();
  expect(explainRequests()).toEqual([]);

  await tap('Close');
  setOnline(true);
  stubDeviceModel(`${answer} It leaves from track 99.`);
  await tap('Explain');
  await screen.findByText('Cloud');
  expect(screen.queryByText(/track 99/)).toBeNull();
});

test('each of a train’s actions leads a free rider to the paywall', async () => {
  const { screen, tap } = openApp(standIn.url, `/trip/${standIn.examples.enRoute.tripId}`);
  for (const action of ['Remind me', 'Explain', 'I’m on this train']) {
    await tap(action);
    await screen.findByRole('button', { name: 'Subscribe' });
    await tap('Back');
  }
  expect(explainRequests()).toEqual([]);
});
