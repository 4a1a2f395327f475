import { launchServer } from '@rail/stand-in/test/launch';
import { storage } from '../hardware';

/** Starts a stand-in for the file's tests. Its clock is set, so that its trains are always the same. */
export function withStandIn() {
  const railway = {
    read: async (path) => (await railway.server.http.get(path).expect(200)).body.data,
    control: (name, body) => railway.server.http.post(`/stand-in/${name}`).send(body).expect(200),
  };
  beforeAll(async () => {
    railway.server = await launchServer({ CLOCK_START: '2027-01-06T13:00:00Z' });
    railway.url = railway.server.url;
    railway.examples = await railway.read('/stand-in/examples');
  });
  afterAll(() => railway.server.stop());
  return railway;
}

/** Leaves a From and a To on the phone. Call it before `openApp`. */
export function remember(fromId, toId) {
  storage().set('my-stations', JSON.stringify({ state: { fromId, toId }, version: 1 }));
}

/** The accessible name of a train's row, or of its card when it is the next train. */
export function rowOf({ tripNumber }) {
  return new RegExp(`, Train ${tripNumber}\\b`);
}
