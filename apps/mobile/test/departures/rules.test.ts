import fc from 'fast-check';
import { isBoardable } from '@/components/rail/trainLabels';
import { groupBoard, unboardableBeforeNext } from '@/features/departures/model/board';
import { rowLabels } from '@/features/departures/model/rowLabels';
import { toLastKnownRow } from '@/features/departures/model/rows';
import { statusLabel } from '@/lib/labels';
import { expectedAt, minutesUntil, stalenessOf } from '@/lib/staleness';
import { countdownLabel, formatDateTime, formatDayUnlessToday } from '@/lib/times';
import { at, boardOf, stopTime, LIVE, msAt, sampleIndex, train } from './samples';

const anyTrain = fc
  .record({
    due: fc.integer({ min: -30, max: 90 }),
    late: fc.option(fc.integer({ min: 0, max: 40 })),
    announcement: fc.constantFrom(null, 'Boarding', 'AllAboard'),
    cancelled: fc.boolean(),
    arrivalSkipped: fc.boolean(),
  })
  .map(train);

/** A board that came at 08:00, as it is shown some minutes later. */
const anyDisplayedBoard = fc
  .record({
    trains: fc.uniqueArray(anyTrain, { selector: ({ tripId }) => tripId, maxLength: 8 }),
    feed: fc.constantFrom('Live', 'Delayed'),
    notRefreshing: fc.boolean(),
    minutes: fc.oneof(fc.constant(0), fc.integer({ min: -1500, max: 1500 }), fc.nat(20)),
  })
  .map(({ trains, feed, notRefreshing, minutes }) => {
    const [reply, nowMs] = [boardOf(trains, { feed }), msAt(minutes)];
    const staleness = stalenessOf(reply, { receivedMs: msAt(0), notRefreshing }, nowMs);
    const board = groupBoard(
      trains.map((row) => toLastKnownRow(row, staleness)),
      nowMs,
    );
    const shown = [board.next ?? [], board.soon, board.later, board.past].flat();
    return {
      trains,
      minutes,
      nowMs,
      staleness,
      board,
      shown,
      current: feed === 'Live' && !notRefreshing && !minutes,
    };
  });
const assertForAnyBoard = (rule) =>
  fc.assert(fc.property(anyDisplayedBoard, rule), { seed: 2, numRuns: 400 });

test('an offline or stale board never says Boarding and counts no old train down', () =>
  assertForAnyBoard(({ current, shown, staleness, nowMs }) => {
    for (const one of current ? [] : shown) {
      expect(['Boarding', 'AllAboard']).not.toContain(one.status);
      if (Date.parse(expectedAt(one)) < nowMs)
        expect(minutesUntil(expectedAt(one), staleness, nowMs)).toBeNull();
    }
  }));

test('a board over ten minutes old calls no train on time, and forgets no cancellation', () =>
  assertForAnyBoard(({ trains, shown, minutes }) => {
    const having = (status, list) => list.filter((one) => one.status === status).length;
    if (Math.abs(minutes) > 10) expect(having('OnTime', shown)).toBe(0);
    expect(having('Cancelled', shown)).toBe(having('Cancelled', trains));
  }));

test('every train shows once, rows keep their order, and a current board is left as it came', () =>
  assertForAnyBoard(({ trains, shown, board, current }) => {
    const ids = (list) => list.map(({ tripId }) => tripId);
    expect(ids(shown).sort()).toEqual(ids(trains).sort());
    expect(ids(board.soon)).toEqual(ids(trains).filter((id) => ids(board.soon).includes(id)));
    if (current) expect(new Set(shown)).toEqual(new Set(trains));
  }));

test('the focus is the first train that can really be taken', () =>
  assertForAnyBoard(({ board: { next, soon } }) => {
    if (next)
      expect(next).toMatchObject({
        status: expect.not.stringMatching('Cancelled'),
        arrivalSkipped: false,
      });
    for (const other of soon.filter(isBoardable))
      expect(expectedAt(other) >= expectedAt(next)).toBe(true);
  }));

test('the focus names the earlier trains that are of no use', () => {
  const trains = [
    train({ due: 2, cancelled: true }),
    train({ due: 4, late: 30 }),
    train({ due: 9 }),
    train({ due: 20, skipped: true }),
  ];
  const board = groupBoard(trains, msAt(0));
  expect(board.next).toBe(trains[2]);
  expect(unboardableBeforeNext(board)).toEqual([trains[0]]);
});

test('a long delay outlasts the feed, and a train that nobody saw leave is only scheduled to have left', () => {
  const old = { outdated: true, feed: 'Timetable' };
  expect(
    statusLabel(toLastKnownRow(stopTime({ late: 12, announcement: 'Boarding' }), old)).text,
  ).toBe('Late 12 min');
  expect(statusLabel(stopTime({ passed: true, late: null })).text).toBe('Scheduled to have left');
  expect(statusLabel(stopTime({ passed: true, late: 7 })).text).toBe('Departed 7 min late');
  expect(statusLabel(stopTime({ skipped: true })).text).toBe('Not stopping here');
});

test('Field case 31: a row is one sentence, and its minutes are spoken as minutes', () => {
  const hints = [{ stationId: 'B', kind: 'MaySkip' }];
  const late = train({ late: 11, track: '7', previousTrack: '5', arrivesAt: at(45), hints });
  expect(rowLabels({ row: late, stationIndex: sampleIndex, toId: 'B' }).spoken).toBe(
    '08:10 to Cedar, expected at 08:21, Late by 11 minutes, Track 7, was 5, ' +
      'May skip Birch – Unconfirmed, arrives at Birch at 08:45, 24 minutes, River Line, Train 101',
  );
  expect(countdownLabel(minutesUntil(at(11.9), LIVE, msAt(0)))).toEqual({
    text: '11 min',
    spoken: 'in 11 minutes',
  });
});

test('a train that skips the destination says so and promises no arrival', () => {
  const words = rowLabels({
    row: train({ arrivesAt: at(45), arrivalSkipped: true }),
    stationIndex: sampleIndex,
    toId: 'B',
  });
  expect(words.arrival).toBeUndefined();
  expect(words.spoken).toContain('Not stopping at Birch');
});

test('a stamp carries its date once the operator’s day has changed', () => {
  expect(formatDateTime(at(0), msAt(959))).toBe('08:00');
  expect(formatDateTime(at(0), msAt(960))).toBe('Wed 6 Jan, 08:00');
});

test.each([
  [{ late: 12, announcement: 'Boarding' }, 'Boarding · Late 12 min', 'warning'],
  [{ late: 4, announcement: 'Boarding' }, 'Boarding', 'accent'],
  [{ cancelled: true, endsHere: true }, 'Ends here', 'danger'],
  [{ passed: true, late: 9, basis: 'LastKnown' }, 'Expected to have left', 'neutral'],
])('%j reads %s', (facts, text, tone) => {
  expect(statusLabel(stopTime(facts))).toMatchObject({ text, tone });
});

test('offline for 11 minutes, a train 4 minutes late keeps the estimate at both ends', () => {
  const staleness = stalenessOf(
    boardOf([]),
    { receivedMs: msAt(0), notRefreshing: true },
    msAt(11),
  );
  const row = toLastKnownRow(
    train({ due: 20, late: 4, arrivesAt: at(54), scheduledArrivalAt: at(50) }),
    staleness,
  );
  expect(rowLabels({ row, stationIndex: sampleIndex, toId: 'B' }).spoken).toContain(
    'expected at 08:24, 4 minutes late, Last known 08:00, arrives at Birch at 08:54',
  );
});

test('a row has the operator’s notes in brief', () => {
  const notes = (facts) =>
    rowLabels({ row: train(facts), stationIndex: sampleIndex }).notes.map(({ text }) => text);
  expect(
    notes({ mode: 'Bus', mayLeaveEarly: true, flagStop: true, peak: false, crowding: 'Heavy' }),
  ).toEqual(['Bus', 'May leave early', 'Flag stop', 'Off-peak', 'Heavy crowding']);
  expect(notes({ mode: 'Rail' })).toEqual([]);
});

test('just before midnight, the first morning train is tomorrow’s and the last night train is not', () => {
  const [lateEvening, lastTrain, firstTrain] = [950, 980, 1260];
  expect(formatDayUnlessToday(at(lastTrain), msAt(lateEvening))).toBeUndefined();
  expect(formatDayUnlessToday(at(firstTrain), msAt(lateEvening))).toBe('Tomorrow');
});
