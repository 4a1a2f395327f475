import {
  NO_INDEX,
  ACCESS_PICK_UP,
  tripStartSeconds,
  type PackedIndex,
  type PackedTimetable,
} from './packed';

type AddEntry = (key: number, value: number) => void;

/** `listEntries` is called twice: once to count, and once to fill. A key of `NO_INDEX` is left out. */
function buildIndex(keyCount: number, listEntries: (add: AddEntry) => void): PackedIndex {
  const bounds = new Int32Array(keyCount + 1);
  listEntries((key) => {
    if (key !== NO_INDEX) bounds[key + 1]! += 1;
  });
  for (let key = 1; key <= keyCount; key += 1) bounds[key]! += bounds[key - 1]!;
  const values = new Int32Array(bounds[keyCount]!);
  const next = bounds.slice();
  listEntries((key, value) => {
    if (key !== NO_INDEX) values[next[key]!++] = value;
  });
  return { bounds, values };
}

export function withTimetableIndexes(packed: Omit<PackedTimetable, 'indexes'>): PackedTimetable {
  const { stations, trips, stopTimes, services, parts, texts } = packed;
  const stationIndexes = new Map(stations.map(({ id }, index) => [id, index]));
  const stationOfStop = packed.stops.map(
    ({ stationId }) => stationIndexes.get(stationId) ?? NO_INDEX,
  );
  const running = trips.service
    .map((service, trip) => (services[service]!.length > 0 ? trip : NO_INDEX))
    .filter((trip) => trip !== NO_INDEX);
  const startMinutes = running.map((trip) => tripStartSeconds(packed, trip) / 60);
  const lastMinute = startMinutes.reduce((latest, minute) => Math.max(latest, minute), 0);

  const tripsByStation = buildIndex(stations.length, (add) => {
    const lastTripAt = new Int32Array(stations.length).fill(NO_INDEX);
    for (const trip of running) {
      const last = trips.firstStopTime[trip]! + trips.stopTimeCount[trip]! - 1;
      for (let row = trips.firstStopTime[trip]!; row < last; row += 1) {
        const station = stationOfStop[stopTimes.stop[row]!]!;
        if (!(stopTimes.access[row]! & ACCESS_PICK_UP) || lastTripAt[station] === trip) continue;
        lastTripAt[station] = trip;
        add(station, trip);
      }
    }
  });
  const partsByTrip = buildIndex(trips.service.length, (add) => parts.joined.forEach(add));
  const tripsByNumber = buildIndex(texts.bounds.length - 1, (add) => {
    for (const trip of running) {
      add(trips.number[trip]!, trip);
      for (let row = partsByTrip.bounds[trip]!; row < partsByTrip.bounds[trip + 1]!; row += 1) {
        const number = trips.number[parts.trip[row]!]!;
        if (number !== trips.number[trip]) add(number, trip);
      }
    }
  });
  const tripsByStartMinute = buildIndex(lastMinute + 1, (add) =>
    running.forEach((trip, at) => add(startMinutes[at]!, trip)),
  );
  return { ...packed, indexes: { tripsByStation, tripsByNumber, tripsByStartMinute, partsByTrip } };
}
