import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { launchServer } from '@rail/stand-in/test/launch';
import { createStationSearch } from '@/features/stations/model/search';

const SHARED_DATA = join(__dirname, '../../../../../shared/data');
const hasData = existsSync(SHARED_DATA);
if (!hasData) process.stderr.write('Skipped, because ../shared/data is absent: station search\n');

const METRO_NORTH = {
  'Grand Central Terminal': 'Grand Central',
  'grand central station nyc': 'Grand Central',
  stamfrod: 'Stamford',
  'white planes': 'White Plains',
  'yankee stadium': 'Yankees-E 153 St',
  poughkeepsy: 'Poughkeepsie',
  'greenwich ct': 'Greenwich',
  '125th street': 'Harlem-125 St',
  '2sm': 'Stamford',
};
const NJ_TRANSIT = {
  'NY Penn': 'New York Penn Station',
  'penn station nyc': 'New York Penn Station',
  EWR: 'Newark Airport',
  'westfield train station': 'Westfield',
  secacus: 'Secaucus Junction',
  'trenton nj': 'Trenton',
  'metro park': 'Metropark',
};

(hasData ? describe : describe.skip).each([
  ['mnr', 'mnr/gtfsmnr_2026-06-18.zip', METRO_NORTH],
  ['njt', 'njt/rail_2025-12_noshapes.zip', NJ_TRANSIT],
])('On the real %s timetable', (OPERATOR, file, firstResults) => {
  let stations, search;
  beforeAll(async () => {
    const server = await launchServer({ OPERATOR, GTFS_SOURCE: join(SHARED_DATA, file) });
    const reply = await Promise.resolve(server.http.get('/v1/stations')).finally(() =>
      server.stop(),
    );
    ({ stations } = reply.body.data);
    search = createStationSearch(stations);
  });

  test.each(Object.entries(firstResults))('“%s” finds %s first', (typed, name) => {
    expect(search(typed)[0]?.name).toBe(name);
  });

  test('every station is the first result for its own name', () => {
    expect(stations.map(({ name }) => search(name)[0])).toEqual(stations);
  });
});
