import { loadTimetable } from '../../src/modules/timetable/load-timetable';
import { gtfsFiles, gtfsFolder } from '../gtfs-files';
import {
  alertEntity as alert,
  delayAt,
  tripUpdate,
  translated,
  FOUR_STOPS,
  createTestRailway,
  seconds,
  T1,
} from './test-railway';

const TWO_LINES = {
  trips: [...FOUR_STOPS.trips, { trip_id: 'T2', route_id: 'Q', stopTimes: ['B 11:00', 'X 11:10'] }],
};
const ids = (alerts) => alerts.map(({ id }) => id);

test('Field case 20: markup becomes plain text that keeps its breaks and signs', async () => {
  const line = await createTestRailway();
  const descriptionText = translated(
    'Works<br/>See <a href="https://example.com">plan</a> &amp; allow <5 min<script>x</script>',
  );
  line.poll('09:00', [alert('Delays', { descriptionText })]);
  expect(line.alerts('09:00').alerts[0].text).toBe('Delays\nWorks\nSee plan & allow <5 min');
});

test('English comes before unlabelled text, and spoken wording is passed on', async () => {
  const line = await createTestRailway();
  const translation = [
    { text: 'Obras', language: 'es' },
    { text: 'Plain' },
    { text: 'Main St', language: 'en-US' },
  ];
  line.poll('09:00', [
    alert('a', { headerText: { translation }, ttsHeaderText: translated('Main Street') }),
    alert('b', { headerText: { translation: translation.slice(0, 2) } }),
  ]);
  expect(line.alerts('09:00').alerts).toMatchObject([
    { text: 'Main St', spokenText: 'Main Street' },
    { text: 'Plain' },
  ]);
});

test('an alert holds from the start of any of its periods to just before the end', async () => {
  const line = await createTestRailway();
  const activePeriod = [
    { end: seconds('09:01') },
    { start: seconds('09:03'), end: seconds('09:05') },
  ];
  line.poll('09:00', [alert('works', { activePeriod })]);
  const counts = ['09:00', '09:01', '09:03', '09:05'].map(
    (time) => line.alerts(time).alerts.length,
  );
  expect(counts).toEqual([1, 0, 1, 0]);
  expect(line.alerts('09:04').alerts[0].endsAt).toBe('2027-01-05T09:05:00-05:00');
});

test('with the feed down, alerts stay as last known until their stated end', async () => {
  const line = await createTestRailway();
  line.poll('09:00', [
    alert('open'),
    alert('dated', { activePeriod: [{ end: seconds('12:00') }] }),
  ]);
  const lastKnownAt = '2027-01-05T09:00:00-05:00';
  expect(line.alerts('09:11')).toMatchObject({
    feed: 'Timetable',
    updatedAt: lastKnownAt,
    alerts: [
      { id: 'open', lastKnownAt },
      { id: 'dated', lastKnownAt },
    ],
  });
  expect(ids(line.alerts('12:00').alerts)).toEqual(['open']);
});

test('every field of a selector must match, and any one selector is enough', async () => {
  const line = await createTestRailway(TWO_LINES);
  const selectors = {
    everywhere: [{ agencyId: 'any' }],
    'Q at B': [{ routeId: 'Q', stopId: 'B' }],
    'Q, or A': [{ routeId: 'Q' }, { stopId: 'A' }],
    train: [{ trip: T1 }],
    bus: [{ routeId: 'bus' }, { routeType: 3 }, { stopId: 'bus stop' }],
  };
  line.poll(
    '09:50',
    Object.entries(selectors).map(([id, informedEntity]) => alert(id, { informedEntity })),
  );
  expect(ids(line.board('09:50', 'B').alerts)).toEqual([
    'everywhere',
    'Q at B',
    'Q, or A',
    'train',
  ]);
  expect(ids(line.board('09:50', 'C').alerts)).toEqual(['everywhere', 'train']);
  expect(ids(line.board('09:50', 'X').alerts)).toEqual(['everywhere', 'Q, or A']);
  expect(ids(line.board('09:50', 'C', 'A').alerts)).toEqual(['everywhere', 'Q, or A']);
  expect(ids(line.trip('09:50').alerts)).toEqual(['everywhere', 'Q, or A', 'train']);
  expect(ids(line.trip('09:50', '20270106-101').alerts)).toEqual([]);
});

describe('whom an alert concerns', () => {
  const agency = (agency_id) => ({
    agency_id,
    agency_name: agency_id,
    agency_url: 'https://example.com',
    agency_timezone: 'America/New_York',
  });
  const NETWORK = {
    trips: [
      { ...FOUR_STOPS.trips[0], direction_id: 0 },
      { trip_id: 'back', direction_id: 1, stopTimes: ['D 10:00', 'C 10:10', 'B 10:20', 'A 10:30'] },
      { trip_id: 'other', route_id: 'Q', stopTimes: ['A 10:05', 'B 10:15', 'X 10:30'] },
      { trip_id: 'branch', route_id: 'W', stopTimes: ['D 10:40', 'Y 11:00'] },
    ],
    routes: [
      ...['R', 'Q', 'W'].map((route_id) => ({ route_id, agency_id: 'rail' })),
      { route_id: 'bus', route_type: 3, agency_id: 'buses' },
    ],
    files: { 'agency.txt': ['rail', 'buses'].map(agency) },
  };
  const SELECTORS = {
    'on the way': { routeId: 'R', stopId: 'C' },
    'the railway': { agencyId: 'rail' },
    'a bus company': { agencyId: 'buses' },
    'another line here': { routeId: 'Q', stopId: 'A' },
    'the other direction': { routeId: 'R', directionId: 1 },
    'the branch': { agencyId: 'RR', routeId: 'W', stopId: 'Y' },
    'the railway by another id': { agencyId: 'RR' },
  };
  const everyone = ['the railway', 'the railway by another id'];

  test.each([
    ['A', 'D', [...everyone, 'on the way']],
    ['D', 'C', ['on the way', 'the railway', 'the other direction', 'the railway by another id']],
    ['A', 'X', ['the railway', 'another line here', 'the railway by another id']],
    ['A', undefined, ['the railway', 'another line here', 'the railway by another id']],
    ['A', 'Y', ['the railway', 'the branch', 'the railway by another id', 'on the way']],
  ])('from %s to %s', async (from, to, expected) => {
    const line = await createTestRailway(NETWORK);
    line.poll(
      '09:50',
      Object.entries(SELECTORS).map(([id, selector]) => alert(id, { informedEntity: [selector] })),
    );
    expect(ids(line.board('09:50', from, to).alerts)).toEqual(expected);
    expect(line.alerts('09:50', from, to).ownIds).toEqual(expected);
    expect(line.alerts('09:50').alerts).toHaveLength(6);
  });

  test('at a shared station, not those of another agency in the timetable', async () => {
    const line = await createTestRailway(NETWORK);
    line.poll(
      '09:50',
      ['rail', 'buses', 'unknown'].map((agencyId) =>
        alert(agencyId, { informedEntity: [{ agencyId, stopId: 'A' }] }),
      ),
    );
    expect(ids(line.board('09:50', 'A').alerts)).toEqual(['rail', 'unknown']);
  });

  test('a route type names the lines of that type', async () => {
    const line = await createTestRailway(NETWORK);
    const routes = Object.entries({ R: 109, Q: 1, W: 714 }).map(([route_id, route_type]) => ({
      route_id,
      route_type,
    }));
    line.timetable = await loadTimetable({
      source: gtfsFolder(gtfsFiles({ trips: NETWORK.trips, routes })),
      routeTypes: [1, 109, 714],
    });
    line.poll(
      '09:50',
      [0, 1, 2, 3, 102, 109, 401, 714].map((routeType) =>
        alert(`${routeType}`, { informedEntity: [{ routeType }] }),
      ),
    );
    expect(line.alerts('09:50').alerts.map(({ id, lineIds }) => `${id} ${lineIds}`)).toEqual([
      '1 Q',
      '2 R',
      '109 R',
      '401 Q',
      '714 W',
    ]);
    expect(ids(line.board('09:50', 'A', 'X').alerts)).toEqual(['1', '401']);
  });
});

test('an alert that names a train of a connection concerns the rider until that train has left', async () => {
  const trips = [
    { trip_id: 'first', stopTimes: ['W 09:55', 'A 10:00', 'B 10:10', 'C 10:20'] },
    { trip_id: 'second', route_id: 'Q', stopTimes: ['B 10:20', 'X 10:30', 'Y 10:40'] },
    { trip_id: 'late', stopTimes: ['A 09:30', 'B 09:40'] },
    { trip_id: 'gone', stopTimes: ['A 09:45', 'B 09:55', 'C 10:05'] },
    { trip_id: 'back', route_id: 'Q', stopTimes: ['X 10:20', 'B 10:30'] },
    { trip_id: 'beyond', route_id: 'Q', stopTimes: ['X 11:00', 'Y 11:10'] },
    { trip_id: 'elsewhere', route_id: 'Z', stopTimes: ['B 10:20', 'D 10:30'] },
  ];
  const line = await createTestRailway({ trips });
  line.poll('09:50', [
    tripUpdate([delayAt(1, 1800)], { tripId: 'late' }),
    ...trips.map(({ trip_id: tripId }) =>
      alert(tripId, { informedEntity: [{ trip: { ...T1, tripId } }] }),
    ),
  ]);
  const legs = ['first', 'second', 'late'];
  expect(ids(line.board('09:50', 'A', 'X').alerts)).toEqual(legs);
  expect(line.alerts('09:50', 'A', 'X').ownIds).toEqual(legs);
  expect(ids(line.day('09:50', '2027-01-05', 'A', 'X').alerts)).toEqual([...legs, 'gone']);
  expect(line.day('09:50', '2027-01-06', 'A', 'X').alerts).toEqual([]);
});

test('an alert for tomorrow is upcoming today, and is on tomorrow’s trains in place of today’s', async () => {
  const line = await createTestRailway();
  const activePeriod = [
    { start: seconds('2027-01-06T04:00-05:00'), end: seconds('2027-01-07T02:00-05:00') },
  ];
  line.poll('09:50', [alert('holiday', { activePeriod }), alert('today')]);
  expect(line.alerts('09:50')).toMatchObject({
    alerts: [{ id: 'today' }],
    upcoming: [{ id: 'holiday', upcoming: true }],
  });
  expect(
    ['05', '06', '09'].map((day) => ids(line.trip('09:50', `202701${day}-101`).alerts)),
  ).toEqual([['today'], ['holiday'], []]);
  expect(ids(line.day('09:50', '2027-01-06', 'A').alerts)).toEqual(['holiday']);
});

describe('an alert of no service', () => {
  const noService = (selector, more) =>
    alert('No crew', { effect: 1, informedEntity: [selector], ...more });

  test.each([
    ['alone', []],
    ['beside an update that has it on time', [tripUpdate([delayAt(1, 0)])]],
  ])('cancels the train that it names until it is withdrawn: %s', async (_, others) => {
    const line = await createTestRailway();
    line.poll('09:50', [noService({ trip: T1 }), ...others]);
    expect(line.rows('09:50', 'B')).toMatchObject([
      { status: 'Cancelled', reason: 'No crew', basis: 'Reported' },
    ]);
    expect(line.trip('09:50', '20270106-101').status).toBe('Scheduled');
    line.poll('09:51', [alert('other'), ...others]);
    expect(line.trip('09:51').status).not.toBe('Cancelled');
  });

  test('skips one stop when it names one, and cancels nothing when it names no train', async () => {
    const line = await createTestRailway();
    line.poll('09:50', [
      noService({ trip: T1, stopId: 'C' }),
      { ...noService({ routeId: 'R' }), id: 'line' },
    ]);
    expect(line.trip('09:50').stops.map(({ status }) => status)).toEqual([
      'Scheduled',
      'Scheduled',
      'Cancelled',
      'Scheduled',
    ]);
  });

  test('with no date, cancels the train on each day of its period', async () => {
    const line = await createTestRailway();
    const activePeriod = [
      { start: seconds('2027-01-06T00:00-05:00'), end: seconds('2027-01-08T00:00-05:00') },
    ];
    line.poll('09:50', [noService({ trip: { tripId: 'T1' } }, { activePeriod })]);
    expect(
      ['05', '06', '07', '08'].map((day) => line.trip('09:50', `202701${day}-101`).status),
    ).toEqual(['Scheduled', 'Cancelled', 'Cancelled', 'Scheduled']);
  });
});
