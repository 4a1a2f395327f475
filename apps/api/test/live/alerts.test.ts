import { FOUR_STOPS, createTestRailway, seconds, T1 } from './test-railway';

const TWO_LINES = {
  trips: [...FOUR_STOPS.trips, { trip_id: 'T2', route_id: 'Q', calls: ['B 11:00', 'X 11:10'] }],
};
const translated = (text, language) => ({ translation: [{ text, language }] });
const alert = (id, more = {}) => ({ id, alert: { headerText: translated(id), ...more } });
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
  expect(ids(line.trip('09:50', '20270106-101').alerts)).toEqual(['everywhere', 'Q, or A']);
});
