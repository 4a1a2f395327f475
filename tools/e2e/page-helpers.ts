import { chooseStation, departureRow } from './board-helpers';
import { expect } from './fixtures';
import { openAsSubscriber } from './account-helpers';

export const button = (page, name) => page.getByRole('button', { name });
export const tab = (page, name) => page.getByRole('tab', { name });
export const getData = async (server, path) => (await server.http.get(path).expect(200)).body.data;

/** Opens the stand-in's train that is under way, as a subscriber, and gives its example. */
export async function openTripDetail(page, server) {
  const { enRoute } = await getData(server, '/stand-in/examples');
  const { stops } = await getData(server, `/v1/trips/${enRoute.tripId}`);
  const { stations } = await getData(server, '/v1/stations');
  const lastBoarding = stops.findLast(({ pickUp }) => pickUp);
  await openAsSubscriber(page);
  await chooseStation(page, 'From', stations.find(({ id }) => id === lastBoarding.stationId).name);
  await departureRow(page, enRoute).click();
  await expect(page.getByTestId(`train-${enRoute.tripId}`)).toBeAttached();
  return enRoute;
}
