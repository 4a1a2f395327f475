import fc from 'fast-check';
import { withChosenStation, withFavoriteToggled } from '@/storage/myStations';
import { createStationSearch, trainNumberIn } from '@/features/stations/model/search';

const NAMES = [
  'Harlem-125 St',
  'Canal Street',
  'Montclaré',
  'Ho-Ho-Kus',
  'St. Albans',
  'Mt Kisco',
  'O’Hare',
  'Newark Penn Station',
  'Penn Station New York',
  'Park & Ride',
  'Łódź',
  '東京',
  'North White Plains',
  '14th Street',
];
const stations = NAMES.map((name) => ({ name }));
const found = (search) => createStationSearch(stations)(search).map(({ name }) => name);

test.each([
  ['125th street', ['Harlem-125 St']],
  ['125 stre', ['Harlem-125 St']],
  ['canal st.', ['Canal Street']],
  ['14 st', ['14th Street']],
  ['  MONTCLARE ', ['Montclaré']],
  ['montclare\u0301', ['Montclaré']],
  ['hohokus', ['Ho-Ho-Kus']],
  ['saint albans', ['St. Albans']],
  ['mount kisco', ['Mt Kisco']],
  ["o'hare", ['O’Hare']],
  ['park and ride', ['Park & Ride']],
  ['n white', ['North White Plains']],
  ['lodz', ['Łódź']],
  ['東', ['東京']],
  ['penn', ['Penn Station New York', 'Newark Penn Station']],
  ['montcalre', ['Montclaré']],
  ['mount kisco train station', ['Mt Kisco']],
  ['white planes ny', ['North White Plains']],
  ['126', []],
  ['(.*) zzz', []],
])('searching for “%s” finds %j', (search, names) => expect(found(search)).toEqual(names));

test('a station stays in the results at every letter of its name', () => {
  for (const name of NAMES)
    for (let typed = 0; typed <= name.length; typed += 1)
      expect(found(name.slice(0, typed))).toContain(name);
});

test('From and To are never the same station', () => {
  const choice = fc.tuple(fc.constantFrom('from', 'to'), fc.constantFrom('A', 'B', 'C'));
  fc.assert(
    fc.property(fc.array(choice, { minLength: 1 }), (choices) => {
      const ends = choices.reduce((before, [end, id]) => withChosenStation(before, end, id), {});
      const [end, id] = choices.at(-1);
      expect(ends[`${end}Id`] ?? ends.fromId).toBe(id);
      expect(ends.fromId).not.toBe(ends.toId);
    }),
    { seed: 1 },
  );
});

test('choosing the From station as To keeps From, or turns a whole trip round', () => {
  expect(withChosenStation({ fromId: 'A' }, 'to', 'A')).toEqual({ fromId: 'A' });
  expect(withChosenStation({ fromId: 'A', toId: 'B' }, 'to', 'A')).toEqual({
    fromId: 'B',
    toId: 'A',
  });
  expect(withChosenStation({ fromId: 'A' }, 'to', 'B')).toEqual({ fromId: 'A', toId: 'B' });
});

test.each([
  ['3847', '3847'],
  [' Train #３８４７ ', '3847'],
  ['re 7', 're 7'],
  ['1A23', '1A23'],
  ['125th', undefined],
  ['penn', undefined],
])('“%s” holds the train number %s', (search, number) => {
  expect(trainNumberIn(search)).toBe(number);
});

test('favorites keep the order in which they were starred', () => {
  const favorites = [...'ABCAA'].reduce((saved, id) => withFavoriteToggled(saved, id, 'now'), []);
  expect(favorites.map(({ stationId, order }) => stationId + order)).toEqual(['B1', 'C2', 'A3']);
});
