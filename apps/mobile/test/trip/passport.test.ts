import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sellAndRecoverTickets } from '@rail/stand-in/test/accounts';
import { storeFromTo, withStandIn } from '../departures/standIn';
import { storage } from '../hardware';
import { openApp } from '../phone';
import { signIn, subscribe } from '../rider';
import { openTripDetail } from './helpers';

const standIn = withStandIn();

async function openPassport() {
  const app = openApp(standIn.url, '/passport');
  await app.tap('Subscribe');
  return app;
}

test('the stored passport and reminders of version 1 open, past an entry that is damaged', async () => {
  const stored = JSON.parse(readFileSync(join(__dirname, 'journeys-v1.json'), 'utf8'));
  for (const [key, entries] of Object.entries(stored)) storage().set(key, JSON.stringify(entries));
  await standIn.storeClock();
  const { screen, tap } = await openPassport();
  await screen.findByText('1 completed ride');
  expect(screen.getByText('Larkhaven Union to Canal Street')).toBeTruthy();
  await tap('Settings', 'tab');
  await screen.findByText('Scheduled for 17:25, 5 min before arrival');
});

test('insights give typical lateness and track use, each with its sample size', async () => {
  const { stationId } = standIn.examples.predictedTrack;
  const { trains, tracks } = await standIn.read(`/v1/stations/${stationId}/insights`);
  const [latest] = [...trains].sort((a, b) => b.medianDelayMin - a.medianDelayMin);
  const total = tracks.reduce((sum, { count }) => sum + count, 0);
  storeFromTo(stationId);
  const { screen } = await openPassport();
  await screen.findByText(`${latest.time} to ${latest.destination} · Train ${latest.tripNumber}`);
  expect(
    screen.getAllByText(
      `Usually ${latest.medianDelayMin} min behind 5 min or more late on ${latest.lateRuns} of ${latest.runs} recorded runs`,
    ),
  ).not.toEqual([]);
  expect(screen.getAllByText(`${tracks[0].count} of ${total} recorded runs`)).not.toEqual([]);
});

test('a refunded ticket’s ride leaves the passport', async () => {
  const { screen } = await openPassport();
  const { syncTicketRides } = require('@/features/passport/passportStore');
  const ticket = {
    id: '1',
    origin: 'Zone 1',
    destination: 'Zone 2',
    activatedAt: '2027-01-06T08:00:00-05:00',
  };
  await syncTicketRides([{ ...ticket, status: 'Active' }], []);
  await screen.findByText('1 completed ride');
  await syncTicketRides([{ ...ticket, status: 'Refunded' }], []);
  await screen.findByText('No rides yet');
});

test('a tracked ride and its three tickets count once, and stay deleted after a restart', async () => {
  const { enRoute } = standIn.examples;
  const account = await signIn(standIn.server);
  const detail = await openTripDetail(standIn, enRoute, enRoute.passedStationId);
  await detail.tap('I’m on this train');
  await detail.tap(new RegExp(`^${enRoute.stationName}`));
  await detail.screen.findByText(`Riding to ${enRoute.stationName}`);
  const { stations } = await standIn.read('/v1/stations');
  const origin = stations.find(({ id }) => id === enRoute.passedStationId).name;
  const order = { tickets: 3, origin, destination: enRoute.stationName };
  for (const { id } of await sellAndRecoverTickets(standIn.server, account, order)) {
    await standIn.server.http
      .post(`/v1/tickets/${id}/activate`)
      .auth(account.token, { type: 'bearer' })
      .send({})
      .expect(200);
  }

  await standIn.control('clock', { minutes: 90 });
  const { screen, tap, waitFor } = await openPassport();
  const states = () => JSON.parse(storage().get('passport')).map(({ state }) => state);
  await waitFor(() => expect(states()).toEqual(Array(4).fill('completed')));
  await screen.findByText('1 completed ride');
  expect(screen.getByText('2 stations visited')).toBeTruthy();
  expect(screen.getByText('1 line ridden')).toBeTruthy();

  await tap(/^Delete the ride/);
  await tap('Delete ride');
  await screen.findByText('No rides yet');
  expect(storage().get('passport')).not.toContain(enRoute.stationId);

  const again = openApp(standIn.url, '/tickets');
  await subscribe();
  await again.waitFor(() =>
    expect(
      require('@/features/tickets/storedTickets').ticketStore.state.getState().tickets,
    ).toHaveLength(3),
  );
  await again.tap('Passport', 'tab');
  await again.screen.findByText('No rides yet');
});
