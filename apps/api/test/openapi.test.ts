import { startBackend } from './harness';
import released from './operations-0.2.0.json';

test('every call of 0.2.0 keeps its operation id, from which clients are generated', async () => {
  const backend = await startBackend({ GTFS_SOURCE: 'no-such-timetable.zip' });
  const { paths } = (await backend.http.get('/v1/openapi.json')).body;
  await backend.close();
  const operations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => [`${method} ${path}`, operationId]),
  );
  expect(Object.fromEntries(operations)).toMatchObject(released);
});
