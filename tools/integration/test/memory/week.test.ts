import { DAY_MS, localDate } from '@rail/api/domain/timetable/time-zone';
import { encodeFeed } from '@rail/api/operators/gtfs/realtime-messages';
import { gtfsFiles, zipBytes } from '@rail/api/test/gtfs-files';
import { railroadStatus } from '@rail/api/test/live/test-railway';
import { retryUntilPasses } from '@rail/stand-in/test/launch';
import { manualResponseServer, launchWithHeapLimit } from './heap-limit';

/** `WEEK_POLL_SECONDS=15` gives every poll of a real week, which takes ten minutes or more. */
// The probe knows the pause between polls by its length, so no other timer may be as long.
const POLL_SECONDS = Number(process.env.WEEK_POLL_SECONDS ?? 540);
const POLLS_A_DAY = 86_400 / POLL_SECONDS;
const CLOCK_START = '2027-01-05T00:00:00-05:00';
/** Compiled code takes about 1.5 MB of it, and history, which stops at 40 runs a train, 0.6 MB. */
const HEAP_GROWTH_MB = 4;
const RESIDENT_GROWTH_MB = 100;

const STATIONS = [...'ABCDEF'];
const HALF_HOUR_MS = 1_800_000;
/** A train starts every half hour, and takes 50 minutes. */
const trips = Array.from({ length: 48 }, (_, train) => ({
  trip_id: `T${train}`,
  trip_short_name: train,
  stopTimes: STATIONS.map((id, at) => {
    const minutes = train * 30 + at * 10;
    return `${id} ${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
  }),
}));
const editionOf = (day) =>
  zipBytes(gtfsFiles({ trips, stops: [{ stop_id: 'A', stop_name: `Edition ${day}` }] }));

/** Five trains with moving delays, tracks and positions, and an alert that is never the same. */
function feedAt(now, poll) {
  const trains = [-2, -1, 0, 1, 2].map((ahead) => {
    const start = now + ahead * HALF_HOUR_MS;
    const train = Math.floor((start - Date.parse(CLOCK_START) + DAY_MS) / HALF_HOUR_MS) % 48;
    const startDate = localDate(start, 'America/New_York').replaceAll('-', '');
    const trip = { tripId: `T${train}`, startDate };
    const stopTimeUpdate = STATIONS.map((stopId) => ({
      stopId,
      departure: { delay: poll % 200 },
      ...railroadStatus('', `${train % 4}`),
    }));
    const vehicle = { position: { latitude: 40 + (poll % 50) / 100, longitude: -74 } };
    return { id: trip.tripId, tripUpdate: { trip, stopTimeUpdate }, vehicle };
  });
  const alert = { headerText: { translation: [{ text: `Notice ${poll}` }] } };
  return encodeFeed({ timestamp: now / 1000 }, [...trains, { id: `${poll}`, alert }]);
}

const [timetables, feeds] = [manualResponseServer(), manualResponseServer()];
let server;
let [polls, riders] = [0, 0];

async function answerPoll() {
  const now = Date.parse(CLOCK_START) + polls * POLL_SECONDS * 1000;
  (await feeds.next()).end(feedAt(now, polls++));
}

beforeAll(async () => {
  const sources = { GTFS_SOURCE: await timetables.url, GTFS_RT_SOURCES: await feeds.url };
  [server] = await Promise.all([
    launchWithHeapLimit(96, { ...sources, POLL_SECONDS, CLOCK_START, TRUST_PROXY_HOPS: 1 }),
    timetables.next().then((response) => response.end(editionOf('first'))),
    answerPoll(),
  ]);
});
afterAll(() => server?.stop());

/** Every request is a new rider's, at an address that has no cached reply. */
async function get(path) {
  riders += 1;
  const headers = { 'x-forwarded-for': `2001:db8:${riders.toString(16)}::1` };
  return (await (await fetch(`${server.url}${path}?n=${riders}`, { headers })).json()).data;
}

async function simulateDay(day) {
  const swapped = server.nextLine('timetable_loaded');
  (await timetables.next()).end(editionOf(day));
  await swapped;
  for (let left = POLLS_A_DAY; left > 0; left -= 1) {
    await answerPoll();
    const station = `/v1/stations/${STATIONS[polls % 5]}`;
    const trip = `/v1/trips/${(await get(`${station}/departures`)).departures[0].tripId}`;
    const others = ['departed', 'timetable', 'insights'].map((call) => `${station}/${call}`);
    expect(await get([...others, trip, `${trip}/shape`, '/v1/trains'][polls % 6])).toBeDefined();
  }
  const settled = { failedPolls: 0, matchedShare: 1, unsavedRuns: 0 };
  await retryUntilPasses(async () => expect(await get('/health')).toMatchObject(settled));
  return server.memory();
}

test(
  'A simulated week of polls, riders and a daily new edition leaves memory flat',
  async () => {
    const days = [];
    // The week is counted from the end of the second day, once every part has been used.
    while (days.length < 9) days.push(await simulateDay(days.length));
    expect(days[8].heap - days[1].heap).toBeLessThan(HEAP_GROWTH_MB);
    expect(days[8].resident - days[1].resident).toBeLessThan(RESIDENT_GROWTH_MB);
    expect((await get('/v1/stations/B/insights')).trains).toHaveLength(trips.length);
  },
  POLLS_A_DAY * 3000,
);
