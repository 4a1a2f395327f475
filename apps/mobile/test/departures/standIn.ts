import { launchServer } from '@rail/stand-in/test/launch';
import { storage } from '../hardware';

/** Starts a stand-in for the file's tests. Its clock is set, so that its trains are always the same. */
export function withStandIn() {
  const standIn = {
    read: async (path) => (await standIn.server.http.get(path).expect(200)).body.data,
    control: (name, body) => standIn.server.http.post(`/stand-in/${name}`).send(body).expect(200),
    /** Leaves the server's time on the phone. By the machine's, what a test stores is long past. */
    async storeClock() {
      const { headers } = await standIn.server.http.get('/ready');
      const offsetMs = Date.parse(headers['x-server-time']) - Date.now();
      storage().set('server-clock', JSON.stringify({ offsetMs, atLeast: 0 }));
    },
  };
  beforeAll(async () => {
    standIn.server = await launchServer({ CLOCK_START: '2027-01-06T13:00:00Z' });
    standIn.url = standIn.server.url;
    standIn.examples = await standIn.read('/stand-in/examples');
  });
  afterAll(() => standIn.server.stop());
  return standIn;
}

/** Leaves a From and a To on the phone. Call it before `openApp`. */
export function storeFromTo(fromId, toId) {
  storage().set('my-stations', JSON.stringify({ state: { fromId, toId }, version: 1 }));
}

/** The accessible name of a train's row, or of its card when it is the next train. */
export function rowNameOf({ tripNumber }) {
  return new RegExp(`, Train ${tripNumber}\\b`);
}
