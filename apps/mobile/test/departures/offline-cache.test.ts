import { newPhone } from '../phone';
import { storage } from '../hardware';

/** A bucket of strings, as a newly started app finds it. */
function restart() {
  jest.resetModules();
  const format = require('@/storage/storedFormat').storedFormat(require('zod').z.string());
  return require('@/api/cacheBucket').createCacheBucket('board', 6, format);
}
beforeEach(newPhone);

test('the six latest boards outlast a restart, and older ones go', async () => {
  const { set } = restart();
  await Promise.all([...'ABCDEFAG'].map((id, at) => set(id, id, at)));
  const { get } = restart();
  expect(await get('A')).toEqual({ reply: 'A', receivedMs: 6 });
  expect(await get('B')).toBeNull();
  expect(await get('C')).not.toBeNull();
});

test('large replies push older ones out, and one too large is not kept', async () => {
  const { set, get } = restart();
  for (const id of 'ABC') await set(id, 'x'.repeat(200_000), 0);
  await set('D', 'x'.repeat(600_000), 0);
  const kept = await Promise.all([...'ABCD'].map((id) => get(id)));
  expect(kept.map(Boolean)).toEqual([false, true, true, false]);
  expect(storage().get('kept.board').length).toBeLessThan(500_000);
});

test('a damaged copy, or one of another shape, is no copy', async () => {
  storage().set('kept.board', '[{"id":"A"');
  const { set, get } = restart();
  expect(await get('A')).toBeNull();
  await set('A', 7, 0);
  expect(await get('A')).toBeNull();
});
