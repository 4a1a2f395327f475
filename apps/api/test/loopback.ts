import { once } from 'node:events';
import { createServer } from 'node:http';

const servers = [];

/** Serves on a loopback port until the test file ends, and gives the URL. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

afterAll(() => servers.forEach((server) => server.close().closeAllConnections()));
