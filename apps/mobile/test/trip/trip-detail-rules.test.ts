import { timelineLabels } from '@/features/trip/model/timelineLabels';
import { trainProgressOf } from '@/components/rail/trainProgress';
import { explainFactsOf } from '@/features/explain/model/facts';
import { serviceFacts } from '@/features/trip/model/serviceFacts';
import { statusSummary } from '@/features/trip/model/statusSummary';
import { riderStationsOnTrip, tripDetailOf } from '@/features/trip/model/tripDetail';
import { at, msAt, stopTime, LIVE } from '../departures/samples';
import { cancelledTrip, lateIntoWait, sampleStations, sampleTrip, SKIPPED } from './helpers';

const sampleIndex = sampleStations();

/** A train over one-letter stations, of which it has passed the first few. */
function tripThrough(stations, passed, { hints = [], status = 'OnTime', ...facts } = {}) {
  const stops = [...stations].map((stationId, index) =>
    stopTime({
      stationId,
      seq: index + 1,
      due: index * 10,
      arrivesAt: at(index * 10),
      passed: index < passed,
      basis: facts.late === null ? 'Timetable' : 'Reported',
      official: true,
      pickUp: true,
      setDown: true,
      ...facts,
    }),
  );
  return { status, stops, hints, alerts: [], position: { lat: 1, lon: 1 } };
}
const drawn = ({ entries }) =>
  entries.map(({ stop, hint }) => stop?.stationId ?? `(${hint.stationId})`).join('');

test('a hint takes its place in the timeline and leaves the official list as it is', () => {
  const hints = [
    { kind: 'MaySkip', seq: 3, stationId: 'C' },
    { kind: 'MayAdd', seq: 2, stationId: 'X' },
    { kind: 'MayAdd', seq: 0, stationId: 'W' },
  ].map((hint) => ({ ...hint, confidence: 0.9 }));
  const trip = tripThrough('ABCD', 0, { hints });
  const detail = tripDetailOf(trip, { stationId: 'X' }, LIVE);
  expect(drawn(detail)).toBe('(W)AB(X)CD');
  expect(detail.trip.stops).toEqual(trip.stops);
  expect(detail.boarding).toBeUndefined();
  expect(timelineLabels(detail.entries[detail.initialIndex], detail, sampleIndex).spoken).toBe(
    'Oak, May also stop – Unconfirmed, Not an official stop',
  );
  expect(timelineLabels(detail.entries[4], detail, sampleIndex).spoken).toBe(
    'Cedar, scheduled at 08:20, May skip – Unconfirmed',
  );
});

test('the focus is the rider’s station until the train has left it, and then their destination', () => {
  const focus = (passed, ends) =>
    tripDetailOf(tripThrough('ABCD', passed), ends, LIVE).focus.stationId;
  expect(focus(1, { stationId: 'B', toId: 'D' })).toBe('B');
  expect(focus(2, { stationId: 'B', toId: 'D' })).toBe('D');
  expect(focus(2, { stationId: 'B' })).toBe('B');
  expect(focus(2, {})).toBe('C');
  expect(focus(4, {})).toBe('D');
});

test('a through train has the number and line of the stop where the rider boards', () => {
  const first = { tripNumber: '101', lineId: 'lake' };
  const second = { tripNumber: '202', lineId: 'hill' };
  const trip = { ...tripThrough('ABCD', 0), ...first };
  trip.stops.forEach((stop, index) => Object.assign(stop, index === 0 ? first : second));
  expect(tripDetailOf(trip, { stationId: 'C' }, LIVE).trip).toMatchObject(second);
  expect(tripDetailOf(trip, { stationId: 'A', toId: 'D' }, LIVE).trip).toMatchObject(first);
  expect(tripDetailOf(trip, {}, LIVE).trip).toMatchObject(first);
});

test('on a loop, the detail opens at the visit that was tapped', () => {
  const detail = tripDetailOf(tripThrough('ABCAB', 0), { stationId: 'A', seq: 4, toId: 'B' }, LIVE);
  expect([detail.boarding.seq, detail.alighting.seq, detail.initialIndex]).toEqual([4, 5, 3]);
});

test('where the train is says how that is known, and an offline copy has no position and no Boarding', () => {
  const where = (trip, staleness = LIVE) =>
    trainProgressOf(tripDetailOf(trip, {}, staleness).trip, staleness);
  const outdated = { outdated: true, feed: 'Delayed' };
  expect(where(tripThrough('ABC', 0))).toBe('waiting');
  expect(where(tripThrough('ABC', 1))).toBe('seen');
  expect(where(tripThrough('ABC', 1), outdated)).toBe('lastSeen');
  expect(where(tripThrough('ABC', 1, { late: null }))).toBe('planned');
  expect(where(tripThrough('ABC', 3))).toBe('finished');
  expect(where(tripThrough('ABC', 0, { cancelled: true, status: 'Cancelled' }))).toBe('cancelled');
  const boarding = tripThrough('ABC', 0, { announcement: 'Boarding', status: 'Boarding' });
  expect(tripDetailOf(boarding, {}, outdated).trip).toMatchObject({
    status: 'OnTime',
    position: null,
  });
});

test('a hint about the rider’s own station leads the card, however far down the line it is', () => {
  const hints = [...'BC'].map((stationId, index) => ({
    kind: 'MaySkip',
    seq: index + 2,
    stationId,
  }));
  const detail = tripDetailOf(
    tripThrough('ABCD', 0, { hints }),
    { stationId: 'A', toId: 'C' },
    LIVE,
  );
  expect(detail.hints.map(({ stationId }) => stationId)).toEqual(['C', 'B']);
});

test('the destination’s row gives the arrival when the train waits there', () => {
  const detail = tripDetailOf(tripThrough('ABC', 0), { stationId: 'A', toId: 'B' }, LIVE);
  detail.alighting.arrivesAt = at(7);
  expect(timelineLabels(detail.entries[1], detail, sampleIndex).caption).toBe(
    'Your destination · Arrives 08:07',
  );
});

function cardOf(trip, stations, staleness = LIVE, stationIndex = sampleIndex) {
  const summary = statusSummary(tripDetailOf(trip, stations, staleness), stationIndex, {
    ...staleness,
    nowMs: msAt(5),
  });
  return { ...summary, labels: summary.labels.map(({ text }) => text) };
}
const lateBy = (due, late) => ({ ...stopTime({ due, late }), arrivesAt: at(due + late) });

test('on time now and late further on: the card and Explain give the delay at the rider’s station', () => {
  const trip = sampleTrip({ changes: { D: { ...lateBy(30, 13), stationId: 'D', seq: 4 } } });
  for (const stations of [{ stationId: 'D' }, riderStationsOnTrip(trip, { fromId: 'D' })])
    expect(cardOf(trip, stations)).toMatchObject({ place: 'From Damson', labels: ['Late 13 min'] });
  expect(explainFactsOf(trip, sampleIndex.stationName, 4)).toMatchObject({
    status: 'Late',
    delayMin: 13,
    statusAt: 'Damson',
  });
  expect(cardOf(trip, riderStationsOnTrip(trip, { fromId: 'X' }))).toMatchObject({
    place: 'At Birch',
    labels: ['On time'],
  });
});

test('a train opened with no station uses the rider’s own that it has still to reach, either way round', () => {
  const own = (fromId, toId) => riderStationsOnTrip(sampleTrip(), { fromId, toId });
  expect(own('B', 'D')).toEqual({ stationId: 'B', toId: 'D' });
  expect(own('D', 'B')).toEqual({ stationId: 'B', toId: 'D' });
  expect(cardOf(sampleTrip(), own('A', 'D')).place).toBe('Arrival at Damson');
});

test('a train that ends at the rider’s From says so, with no countdown', () => {
  const changes = { C: { endsHere: true, pickUp: false }, D: SKIPPED, E: SKIPPED };
  expect(cardOf(sampleTrip({ changes }), { stationId: 'C' })).toMatchObject({
    countsDown: false,
    labels: ['Ends here'],
  });
  expect(cardOf(sampleTrip({ changes }), { stationId: 'A', toId: 'C' }).countsDown).toBe(true);
});

test('a late train that is boarding says both', () => {
  const trip = sampleTrip({ late: 12, changes: { B: { status: 'Boarding' } } });
  expect(cardOf(trip, { stationId: 'B' }).labels.join()).toMatch(/Boarding.*12 min/);
});

test('a stop that the train left before it was cancelled stays passed', () => {
  const detail = tripDetailOf(cancelledTrip(), {}, LIVE);
  const spoken = detail.entries.map((entry) => timelineLabels(entry, detail, sampleIndex).spoken);
  expect(spoken.slice(0, 2)).toEqual([
    'Alder, scheduled at 08:00, passed',
    'Birch, scheduled at 08:10, Cancelled',
  ]);
});

test('after 11 minutes offline, a short delay stays in both the departure and the arrival', () => {
  const offline = { outdated: true, feed: 'Timetable', updatedAt: at(1) };
  expect(cardOf(sampleTrip({ late: 4 }), { stationId: 'C', toId: 'E' }, offline)).toMatchObject({
    at: at(24),
    arrival: 'Arrives at Elm at 08:44',
    labels: [expect.stringContaining('4 min'), expect.stringContaining('08:01')],
  });
});

test('an arrival that only the timetable implies is not called Arrived', () => {
  const labels = (late) =>
    cardOf(sampleTrip({ passed: 5, late }), { stationId: 'A', toId: 'D' }).labels;
  expect([labels(0), labels(null)]).toEqual([['Arrived'], ['Scheduled to have arrived']]);
});

test('at a station where the train may also stop, the card counts down to there and keeps the To', () => {
  const hints = [{ kind: 'MayAdd', seq: 3, stationId: 'X', aroundAt: at(25) }];
  expect(cardOf(sampleTrip({ hints }), { stationId: 'X', toId: 'E' })).toMatchObject({
    place: 'Reaches Oak at about',
    at: at(25),
    countsDown: true,
    labels: ['May also stop – Unconfirmed'],
    arrival: 'Arrives at Elm at 08:40',
  });
});

test('the detail leaves out an alert about a station that the rider does not pass', () => {
  const alerts = [
    { id: 'line', stationIds: [] },
    { id: 'on the way', stationIds: ['C'] },
    { id: 'beyond', stationIds: ['E'] },
    { id: 'train', stationIds: ['E'], tripIds: ['run'] },
  ];
  const shown = (stations) =>
    tripDetailOf(sampleTrip({ alerts }), stations, LIVE).trip.alerts.map(({ id }) => id);
  expect(shown({ stationId: 'B', toId: 'D' })).toEqual(['line', 'on the way', 'train']);
  expect(shown({ stationId: 'B' })).toHaveLength(4);
});

test('the detail gives in full what the operator says of the train and its stops', () => {
  const note = { notes: ['Train may depart 5 minutes early'], mayLeaveEarly: true };
  const trip = sampleTrip({
    mode: 'Bus',
    peak: false,
    crowding: 'Heavy',
    crowdingBySection: [{ position: 'Front', crowding: 'Light' }],
    changes: { B: { ...note, plannedTrack: '3' }, C: note, D: { flagStop: true } },
  });
  const stations = sampleStations({ B: { stepFree: true }, D: { stepFree: false } });
  const detail = tripDetailOf(trip, { stationId: 'B', toId: 'D' }, LIVE);
  expect(serviceFacts(detail, stations)).toMatchObject([
    { title: 'This is a bus, not a train' },
    { title: 'Off-peak fare' },
    { icon: 'people', caption: expect.stringMatching(/^Front: \w/) },
    { title: note.notes[0], caption: 'Birch, Cedar' },
    { title: 'Birch', caption: 'Planned track 3, which can change · Step-free' },
    { title: 'Damson', caption: 'Flag stop: the train stops only on request · Not step-free' },
  ]);
  expect(timelineLabels(detail.entries[1], detail, stations).caption).toContain(
    'May leave early · Step-free',
  );
  expect(cardOf(trip, { stationId: 'B' }).labels).toEqual(['On time', 'May leave early', 'Bus']);
  expect(serviceFacts(tripDetailOf(sampleTrip(), {}, LIVE), sampleIndex)).toEqual([]);
});

test('zones are named only where a train’s stops mix them', () => {
  const eastern = Object.fromEntries([...'ABCDE'].map((id) => [id, { timeZoneName: 'ET' }]));
  const mixed = sampleStations({ ...eastern, E: { timeZoneName: 'CT' } });
  const trip = sampleTrip({ changes: { E: { arrivesAt: '2027-01-06T07:40:00-06:00' } } });
  const detail = tripDetailOf(trip, {}, LIVE);
  expect(timelineLabels(detail.entries[2], detail, mixed).caption).toBe('Time in ET');
  expect(timelineLabels(detail.entries[2], detail, sampleStations(eastern)).caption).toBe('');
  expect(cardOf(trip, { stationId: 'B', toId: 'E' }, LIVE, mixed).arrival).toBe(
    'Arrives at Elm at 07:40 CT',
  );
});

test('at a timetabled wait, a rider who gets off has the arrival’s delay, and one who gets on the departure’s', () => {
  const trip = lateIntoWait();
  const toBirch = { stationId: 'A', toId: 'B' };
  expect(cardOf(trip, toBirch).labels).toEqual(['Late 8 min']);
  expect(cardOf(trip, { stationId: 'B' }).labels).toEqual(['On time']);
  const offline = { outdated: true, feed: 'Timetable', updatedAt: at(1) };
  expect(cardOf(trip, toBirch, offline).labels[0]).toBe('Late 8 min');
  const facts = explainFactsOf(trip, sampleIndex.stationName, 2, 2);
  expect(facts).toMatchObject({ status: 'Late', delayMin: 8, statusAt: 'Birch' });
  expect(facts.stops[1]).toMatchObject({ scheduled: '08:01', estimated: '08:09' });

  const labelsWith = (B) => cardOf(sampleTrip({ late: 8, changes: { B } }), toBirch).labels;
  expect(labelsWith({ scheduledArrivalAt: undefined, arrivesAt: at(10) })).toEqual(['On time']);
  // As 0.2.0 stored a late stop.
  expect(labelsWith({ scheduledArrivalAt: undefined })).toEqual(['Late 8 min']);
});

test('a To where the train may also stop is kept, and counted down to once the train has left', () => {
  const hints = [{ kind: 'MayAdd', seq: 3, stationId: 'X', aroundAt: at(25) }];
  const card = (stationId) => cardOf(sampleTrip({ hints }), { stationId, toId: 'X' });
  expect(card('C')).toMatchObject({
    place: 'From Cedar',
    arrival: 'May also stop at Oak at about 08:25 – Unconfirmed',
  });
  expect(card('A')).toMatchObject({
    place: 'Reaches Oak at about',
    at: at(25),
    countsDown: true,
    labels: ['May also stop – Unconfirmed'],
    arrival: undefined,
  });
  expect(card('D').arrival).toBeUndefined();
});
