import { z } from 'zod';
import { newPhone } from '../phone';
import { storage } from '../hardware';

/** The store as a newly started app finds it. */
function restart() {
  jest.resetModules();
  return require('@/api/offlineCache');
}
beforeEach(newPhone);

test('the six latest boards outlast a restart, and older ones go', async () => {
  const { keepReply } = restart();
  await Promise.all([...'ABCDEFAG'].map((id, at) => keepReply('board', id, id, at)));
  const { keptReply } = restart();
  expect(await keptReply('board', 'A', z.string())).toEqual({ reply: 'A', receivedMs: 6 });
  expect(await keptReply('board', 'B', z.string())).toBeNull();
  expect(await keptReply('board', 'C', z.string())).not.toBeNull();
});

test('large replies push older ones out, and one too large is not kept', async () => {
  const { keepReply, keptReply } = restart();
  for (const id of 'ABC') await keepReply('trip', id, 'x'.repeat(200_000), 0);
  await keepReply('trip', 'D', 'x'.repeat(600_000), 0);
  const kept = await Promise.all([...'ABCD'].map((id) => keptReply('trip', id, z.string())));
  expect(kept.map(Boolean)).toEqual([false, true, true, false]);
  expect(storage().get('kept.trip').length).toBeLessThan(500_000);
});

test('a damaged copy, or one of another shape, is no copy', async () => {
  storage().set('kept.board', '[{"id":"A"');
  const { keepReply, keptReply } = restart();
  expect(await keptReply('board', 'A', z.string())).toBeNull();
  await keepReply('board', 'A', 7, 0);
  expect(await keptReply('board', 'A', z.string())).toBeNull();
});
