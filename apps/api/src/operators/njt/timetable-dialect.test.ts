import { gtfsFiles, gtfsFolder } from '../../../test/gtfs-files';
import { loadTimetable } from '../../modules/timetable/load-timetable';

test('The API’s file leaves out light rail, although it has the route type of trains', async () => {
  const files = gtfsFiles({
    trips: [
      {
        trip_id: 1,
        route_id: 9,
        block_id: '0067',
        trip_headsign: 'PENN STATION NEW YORK',
        stopTimes: ['a 10:00', 'b 10:10'],
      },
      { trip_id: 2, route_id: 4, block_id: '1', stopTimes: ['c 10:00', 'a 10:10'] },
    ],
    routes: [
      { route_id: 9, route_short_name: 'NEC', route_type: 113 },
      { route_id: 4, route_short_name: 'RVR', route_type: 113 },
    ],
    stops: [
      { stop_id: 'a', stop_name: 'Middletown' },
      { stop_id: 'b', stop_name: 'Glen Rock (Main Line)' },
    ],
  });
  const { stations, runsOn } = await loadTimetable({ source: gtfsFolder(files), dialect: 'njt' });
  expect(stations.map(({ id }) => id)).toEqual(['glen-rock-main-line', 'middletown-nj']);
  expect(runsOn('2027-01-06')).toMatchObject([
    { number: '67', lineId: 'NE', destination: 'New York Penn Station' },
  ]);
});
