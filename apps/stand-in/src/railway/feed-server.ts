import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';

export interface FeedServer {
  /** The settings that point a backend at it. */
  env: { GTFS_SOURCE: string; GTFS_RT_SOURCES: string };
  close(): void;
}

/** Publishes a timetable and a live feed on a loopback port. With no feed it answers 503. */
export async function startFeedServer(
  timetable: Uint8Array,
  feed: () => Buffer | null,
): Promise<FeedServer> {
  const server = express()
    .get('/gtfs.zip', (_request, response) => response.end(timetable))
    .get('/live.pb', (_request, response) => {
      const bytes = feed();
      response.status(bytes ? 200 : 503).end(bytes);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    env: { GTFS_SOURCE: `${url}/gtfs.zip`, GTFS_RT_SOURCES: `${url}/live.pb` },
    close: () => server.close().closeAllConnections(),
  };
}
