import { withStandIn } from '../departures/standIn';
import { openApp, setOnline } from '../phone';

const standIn = withStandIn();

test('a train that cannot be fetched is not said to be missing, and loads when the network returns', async () => {
  setOnline(false);
  const { screen } = openApp(standIn.url, `/trip/${standIn.examples.enRoute.tripId}`);
  await screen.findByText('This train could not be loaded');
  setOnline(true);
  await screen.findByLabelText('Stops');
});

test('a train that does not exist leads to Departures, and offers no retry', async () => {
  const { screen, tap } = openApp(standIn.url, '/trip/no-such-train');
  await screen.findByText('This train is not in the current timetable.');
  expect(screen.queryByText('Try again')).toBeNull();
  await tap('See departures');
  await screen.findByRole('button', { name: /^From: / });
});
