import { withStandIn } from '../departures/standIn';
import { openApp, setOnline } from '../phone';

const standIn = withStandIn();

const clockTime = (iso) => iso.slice(11, 16);
const minuteOf = (iso) => Math.floor(Date.parse(iso) / 60_000);
const refresh = ({ act }) => act(() => require('@/api/resource').refetchActiveResources());

/** Opens the train that may skip the rider's To, and gives the board's next train in no doubt. */
async function openHintedTrain() {
  const { tripId, fromStationId, stationId } = standIn.examples.maySkip;
  const board = await standIn.read(`/v1/stations/${fromStationId}/departures?to=${stationId}`);
  const rows = [...board.departures, ...board.later];
  const at = rows.findIndex((row) => row.tripId === tripId);
  const next = rows
    .slice(at + 1)
    .find((row) => row.hints.length === 0 && row.status !== 'Cancelled' && !row.arrivalSkipped);
  return {
    ...openApp(standIn.url, `/trip/${tripId}?stationId=${fromStationId}&toId=${stationId}`),
    next,
    nextTime: clockTime(next.estimatedAt ?? next.scheduledAt),
    extraMinutes: minuteOf(next.arrivesAt) - minuteOf(rows[at].arrivesAt),
  };
}

test('a weak hint says that the train will probably keep to its timetable', () => {
  require('@/i18n/setup');
  const { hintCaption } = require('@/components/rail/hintText');
  const reason = { basis: 'Trains', count: 4, total: 4 };
  expect(hintCaption({ kind: 'MaySkip', confidence: 0.5, reason }, 'Birch')).toBe(
    'The last 4 trains skipped Birch',
  );
  const own = { kind: 'MaySkip', confidence: 0.2, evidenceCount: 4, runs: Array(5).fill({}) };
  expect(hintCaption(own, 'Birch')).toBe(
    'Skipped Birch on 4 of its last 5 runs, but this train will probably stop',
  );
});

test('a strong hint on the rider’s To names the next train in no doubt, and what it costs', async () => {
  const { stationName } = standIn.examples.maySkip;
  const { screen, tap, next, nextTime, extraMinutes } = await openHintedTrain();
  await screen.findByText(`May skip ${stationName} – Unconfirmed`);
  await screen.findByText(`Reaches ${stationName} ${extraMinutes} min later`);
  await tap(new RegExp(`^The ${nextTime} is a safer choice`));
  await screen.findByLabelText(new RegExp(`Train ${next.tripNumber}$`));
  expect(screen.queryByText(/is a safer choice/)).toBeNull();
});

test('the evidence sheet says when it is no longer refreshed', async () => {
  const { screen, tap, waitFor } = await openHintedTrain();
  await tap(new RegExp(`^May skip ${standIn.examples.maySkip.stationName}`));
  setOnline(false);
  await screen.findByText(/^This is as last known/);
  setOnline(true);
  await waitFor(() => expect(screen.queryByText(/^This is as last known/)).toBeNull());
});

test('the evidence sheet lists both kinds of evidence and the score, until the skip is announced', async () => {
  const { tripId, stationId, stationName } = standIn.examples.maySkip;
  const [{ score, trains, confidence }] = (await standIn.read(`/v1/trips/${tripId}`)).hints;
  const app = await openHintedTrain();
  const { screen, tap, within } = app;
  await tap(new RegExp(`^May skip ${stationName}`));
  await screen.findByText(
    `Hints like this were right ${score.right} of ${score.total} times here.`,
  );
  expect(screen.getByText(`About ${Math.round(100 * confidence)}% likely`)).toBeTruthy();
  const rowsOf = (name) => within(screen.getByLabelText(name)).getAllByRole('listitem');
  expect(rowsOf('This train’s last runs')).toHaveLength(5);
  expect(rowsOf(/same direction/)).toHaveLength(trains.length);

  await standIn.control('skips', { tripId, stationId });
  await refresh(app);
  await screen.findByText(`Take the ${app.nextTime} instead`);
  expect(screen.queryByText('The operator has not confirmed this')).toBeNull();
});
