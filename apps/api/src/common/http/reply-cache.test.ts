import { ReplyCache, unchangedUntil } from './reply-cache';

const BOARDS = Array.from({ length: 500 }, (_, at) => `/board/${at}`);

function rush() {
  const cache = new ReplyCache();
  /** How many of the boards show `track` when all are asked for at once. */
  const showing = (track, now) =>
    BOARDS.filter((url) => cache.replyTo(url, now, () => ({ track })).json.includes(track)).length;
  expect(showing('old', 10_000)).toBe(BOARDS.length);
  cache.expire();
  return showing;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('After a poll in a rush, boards are renewed in turn, and all within the second', () => {
  const showing = rush();
  const renewed = [];
  for (let ms = 0; ms <= 900; ms += 100) {
    renewed.push(showing('new', 10_000 + ms));
    jest.advanceTimersByTime(100);
  }
  expect(renewed).toEqual([51, 101, 151, 201, 251, 301, 351, 401, 451, 500]);
});

test.each([15_000, 9000])('No rush serves a reply of 10,000 ms at %i ms', (now) => {
  expect(rush()('new', now)).toBe(BOARDS.length);
});

test('A reply that the clock does not change is kept until its time, or until new data', () => {
  const cache = new ReplyCache();
  let count = 0;
  const countAt = (now) =>
    JSON.parse(
      cache.replyTo('/', now, () => unchangedUntil(now + 20_000, { count: (count += 1) })).json,
    ).data.count;
  expect([10_000, 29_999, 30_000, 31_000].map(countAt)).toEqual([1, 1, 2, 2]);
  cache.expire();
  expect(countAt(31_000)).toBe(3);
});

test('A long reply reads the same uncompressed', () => {
  const data = { name: 'Tanner’s Cross'.repeat(1000) };
  expect(new ReplyCache().replyTo('/', 0, () => data).json).toBe(JSON.stringify({ data }));
});

test('No rush serves a reply from before the last two changes of the data', () => {
  const cache = new ReplyCache();
  const ask = (track) => BOARDS.map((url) => cache.replyTo(url, 10_000, () => ({ track })).json);
  ask('old');
  cache.expire();
  cache.expire();
  expect(ask('new').filter((json) => json.includes('old'))).toEqual([]);
});
