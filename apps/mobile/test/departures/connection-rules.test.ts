import { rowFasterThanNextTrain, groupBoard } from '@/features/departures/model/board';
import { changeDetailLines, changeMarginLabel } from '@/features/departures/model/changeLabels';
import { nextTrainRemarks } from '@/features/departures/model/nextTrainRemarks';
import { alternativeTrainAdvice, rowLabels } from '@/features/departures/model/rowLabels';
import { connectionRow, appendLaterBoardRows, rowKey } from '@/features/departures/model/rows';
import { isBeyondSearch } from '@/features/departures/model/search';
import { groupByHour, selectTimetableRows } from '@/features/departures/model/timetable';
import { at, msAt, sampleIndex, train } from './samples';

const direct = (due, arrives, facts) => train({ due, arrivesAt: at(arrives), ...facts });

function withChange(due, arrives, change) {
  const first = direct(due, due + 10, { arrival: { track: '2' } });
  return connectionRow({
    id: `via-${due}`,
    departsAt: at(due),
    arrivesAt: at(arrives),
    walkBeforeMin: 0,
    walkAfterMin: 0,
    legs: [
      first,
      direct(due + 18, arrives, { departsAt: at(due + 18), track: '5', trackPredicted: true }),
    ],
    changes: [
      {
        stationId: 'A',
        toStationId: 'A',
        waitMin: 8,
        spareMin: 3,
        plannedSpareMin: 3,
        status: 'Ok',
        history: null,
        ...change,
      },
    ],
  });
}

const searched = (rows, rest) => ({ rows, mode: 'leaveAt', atMs: msAt(0), ...rest });

const remarks = (rows) => {
  const board = groupBoard(rows, msAt(0));
  return nextTrainRemarks({ row: board.next, stationIndex: sampleIndex, toId: 'B' }, board).map(
    ({ text }) => text,
  );
};

test('a connection that leaves now leads the board, and a direct train hours away stays listed', () => {
  const board = groupBoard(appendLaterBoardRows([direct(198, 250)], [withChange(5, 58)]), msAt(0));
  expect(rowLabels({ row: board.next, stationIndex: sampleIndex, toId: 'B' })).toMatchObject({
    via: 'Change at Alder',
    arrival: { time: '08:58', duration: '53 min' },
  });
  expect(board.later.map(rowKey)).toEqual(['train-198 1']);
});

test('an older source doubles no row, and brings back none that has left or is cancelled', () => {
  const known = [withChange(8, 50), direct(10, 40), direct(20, 50, { cancelled: true })];
  const older = [
    direct(0, 30),
    withChange(2, 40),
    direct(10, 40),
    withChange(20, 70),
    withChange(25, 75),
    direct(30, 60),
    direct(30, 60),
  ];
  const beyond = older.filter(
    (row) => !row.connection || isBeyondSearch(row, searched(known.slice(0, 2))),
  );
  expect(appendLaterBoardRows(known, beyond).map(rowKey)).toEqual([
    'via-8',
    'train-10 1',
    'train-20 1',
    'via-25',
    'train-30 1',
  ]);
});

test('the plan brings back no connection that the last search left out', () => {
  const plan = [withChange(5, 50), withChange(35, 80), withChange(1445, 1490)];
  const added = (search) => plan.filter((row) => isBeyondSearch(row, search)).map(rowKey);
  expect(added(searched([direct(10, 60), direct(30, 80)]))).toEqual(['via-35', 'via-1445']);
  expect(added(searched([direct(10, 60)], { exhaustive: true }))).toEqual(['via-1445']);
  expect(added(searched([], { exhaustive: true }))).toEqual(['via-1445']);
});

test('the card names a later train that arrives sooner, unless that one is in doubt', () => {
  expect(remarks([direct(5, 70), withChange(9, 45)])).toEqual([
    'With a change, the 08:09 gets there 25 min sooner',
  ]);
  const doubtful = direct(9, 45, { hints: [{ stationId: 'B', kind: 'MaySkip' }] });
  expect(rowFasterThanNextTrain(groupBoard([direct(5, 70), doubtful], msAt(0)))).toBeUndefined();
});

test('a strong hint, a cancellation and a skip each name the next train with no doubt, and its cost', () => {
  const hints = [
    { stationId: 'B', kind: 'MaySkip', reason: { basis: 'Runs', count: 4, total: 5 } },
  ];
  const rows = [
    direct(5, 30, { hints }),
    direct(10, 35, { cancelled: true }),
    direct(15, 40, { arrivalSkipped: true }),
    direct(20, 47),
  ];
  expect(remarks(rows)).toEqual([
    'Skipped Birch on 4 of its last 5 runs',
    'To be safe, take the 08:20: 17 min later',
  ]);
  expect(remarks(rows.slice(0, 3))).toContain('No later train listed here is a safer choice.');
  expect(rows.slice(1).map((row) => alternativeTrainAdvice(row, rows))).toEqual([
    'Take the 08:20 instead: 12 min later',
    'Take the 08:20 instead: 7 min later',
    undefined,
  ]);
});

test('a change gives its margin, both tracks, what delays have cost it and how often it was made', () => {
  const { connection } = withChange(5, 58, { plannedSpareMin: 7, history: { made: 17, days: 20 } });
  expect(changeMarginLabel(connection.changes[0])).toMatchObject({
    text: '3 min to spare',
    tone: 'warning',
  });
  expect(changeDetailLines(connection, 0, sampleIndex)).toEqual([
    'Track 2 to Track 5 predicted',
    '8 min between the trains',
    'Delays have taken 4 min from this change',
    'Made on 17 of the last 20 days',
  ]);
});

test('an arrival in another zone names it, and the duration is the real one', () => {
  const zoned = { ...sampleIndex, station: () => ({ timeZoneName: 'CT' }) };
  const row = train({ arrivesAt: '2027-01-06T08:25:00-06:00' });
  expect(rowLabels({ row, stationIndex: zoned, toId: 'B' }).arrival).toEqual({
    time: '08:25 CT',
    duration: '1 h 15 min',
  });
});

describe('the timetable', () => {
  const day = {
    date: '2027-01-06',
    rows: [-470, -30, 5, 20, 70, 970].map((due) => direct(due, due + 40)),
  };
  const leaving = (query, now, search) =>
    selectTimetableRows(day, query, now, false, search).rows.map(({ scheduledAt }) =>
      scheduledAt.slice(8, 16),
    );

  test('is grouped by the hour on the station clock, and dates the hours after midnight', () => {
    expect(
      groupByHour(day.rows, day.date).map(({ title, items }) => [title, items.length]),
    ).toEqual([
      ['00:00', 1],
      ['07:00', 1],
      ['08:00', 2],
      ['09:00', 1],
      ['Thu 7 Jan, 00:00', 1],
    ]);
  });

  test('Arrive by lists the latest first, and hides trains that have left', () => {
    const query = { mode: 'arriveBy', time: '09:00' };
    expect(leaving(query, at(0))).toEqual(['06T08:20', '06T08:05']);
    expect(selectTimetableRows(day, query, at(0), false).earlierCount).toBe(2);
    expect(leaving(query, at(-1440))).toHaveLength(4);
  });

  test('a live search replaces the plan as far as it went', () => {
    const arriveBy = { mode: 'arriveBy', time: '09:00' };
    expect(leaving(arriveBy, at(0), searched([direct(5, 45)], arriveBy))).toEqual(['06T08:05']);
    const found = [direct(-30, 45, { late: 35 }), direct(20, 60)];
    expect(leaving({ mode: 'leaveAt' }, at(0), searched(found))).toEqual([
      '06T07:30',
      '06T08:20',
      '06T09:10',
      '07T00:10',
    ]);
    expect(leaving({ mode: 'leaveAt' }, at(900), searched([direct(1410, 1450)]))).toEqual([]);
  });

  test('01:00 means the coming night, except just after midnight', () => {
    const query = { mode: 'arriveBy', time: '01:00' };
    expect(leaving(query, at(900))).toEqual(['07T00:10']);
    expect(leaving(query, at(-475))).toEqual(['06T00:10']);
  });
});
