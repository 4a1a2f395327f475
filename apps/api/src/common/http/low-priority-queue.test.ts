import { LowPriorityQueue, MAX_WAITING_PER_CLIENT } from './low-priority-queue';

test('One client’s many tasks hold up neither other work nor another client', async () => {
  const queue = new LowPriorityQueue();
  const order = [];
  const tasks = [...'aaaab'].map((client) =>
    queue.run(client, () => {
      order.push(client);
      setImmediate(() => order.push('.'));
    }),
  );
  await Promise.all(tasks);
  expect(order.join('')).toBe('a.b.a.a.a');
});

test('A client with too many waiting is refused, and a failure costs only its own task', async () => {
  const queue = new LowPriorityQueue();
  const outcomes = await Promise.allSettled(
    Array.from({ length: MAX_WAITING_PER_CLIENT + 1 }, (_, at) =>
      queue.run('a', () => JSON.parse(at === 0 ? '' : '1')),
    ),
  );
  expect(outcomes.flatMap(({ reason }) => reason ?? [])).toMatchObject([
    { name: 'SyntaxError' },
    { status: 429 },
  ]);
  await expect(queue.run('a', () => 2)).resolves.toBe(2);
});

test('On a thread that is never idle, a task waits many times as long as the last took', async () => {
  const queue = new LowPriorityQueue();
  let isBusy = true;
  const stayBusy = () => isBusy && setImmediate(stayBusy);
  stayBusy();
  const startedAt = await queue.run('a', () => {
    const at = performance.now();
    while (performance.now() < at + 20);
    return at;
  });
  const nextStartedAt = await queue.run('a', () => performance.now());
  isBusy = false;
  expect(nextStartedAt - startedAt).toBeGreaterThan(10 * 20);
});
