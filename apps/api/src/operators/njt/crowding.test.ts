import { readCrowding } from './crowding';

const now = Date.parse('2024-10-26T19:00:00-04:00');
const counted = (CUR_CAPACITY_COLOR, time = '06:55') =>
  readCrowding(
    [{ CREATED_TIME: `26-Oct-2024 ${time}:00 PM`, CUR_CAPACITY_COLOR, SECTIONS: [] }],
    now,
  )?.crowding;

test('crowding follows the colour of a recent count, and an unknown colour says nothing', () => {
  expect(
    ['#0b6623', '#FFD300', '#D22B2B', '#FF0000', '#808080', ''].map((color) => counted(color)),
  ).toEqual(['Light', 'Moderate', 'Heavy', 'Heavy', undefined, undefined]);
  expect(counted('#0B6623', '06:00')).toBeUndefined();
});
