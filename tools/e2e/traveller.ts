import { choose, rowOf } from './commuter';
import { expect } from './fixtures';
import { openAsSubscriber } from './rider';

export const button = (page, name) => page.getByRole('button', { name });
export const tab = (page, name) => page.getByRole('tab', { name });
export const read = async (server, path) => (await server.http.get(path).expect(200)).body.data;

/** Opens the stand-in's train that is under way, as a subscriber, and gives its example. */
export async function openJourney(page, server) {
  const { enRoute } = await read(server, '/stand-in/examples');
  const { stops } = await read(server, `/v1/trips/${enRoute.tripId}`);
  const { stations } = await read(server, '/v1/stations');
  const lastBoarding = stops.findLast(({ pickUp }) => pickUp);
  await openAsSubscriber(page);
  await choose(page, 'From', stations.find(({ id }) => id === lastBoarding.stationId).name);
  await rowOf(page, enRoute).click();
  await expect(page.getByTestId(`train-${enRoute.tripId}`)).toBeAttached();
  return enRoute;
}
