import { addDays, format } from 'date-fns';
import { strToU8, zipSync } from 'fflate';
import { AGENCY, STATIONS, ALL_ROUTES, TIME_ZONE, shapeBetween, type Route } from './network';
import { TIMED_TRANSFERS, TRAINS, TRANSFER_STATION } from './trains';

type Row = Record<string, string | number>;

/** No value of this railway holds a comma, a quote or a line break. */
function csv(rows: Row[]): Uint8Array {
  return strToU8([Object.keys(rows[0]!), ...rows.map(Object.values)].join('\n'));
}

const clockTime = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60, 0].map((part) => String(part).padStart(2, '0')).join(':');

const shapeId = (route: Route, outbound: boolean): string =>
  `${route.id}-${outbound ? 'out' : 'in'}`;

function shapeRows(route: Route, outbound: boolean): Row[] {
  const points = shapeBetween(route, route.stations[0]!.id, route.stations.at(-1)!.id);
  return (outbound ? points : points.reverse()).map(([lat, lon], index) => ({
    shape_id: shapeId(route, outbound),
    shape_pt_lat: lat.toFixed(5),
    shape_pt_lon: lon.toFixed(5),
    shape_pt_sequence: index + 1,
  }));
}

function calendarRow(id: string, weekend: 0 | 1, now: number): Row {
  return {
    service_id: id,
    ...{ monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1 },
    ...{ saturday: weekend, sunday: weekend },
    start_date: format(addDays(now, -60), 'yyyyMMdd'),
    end_date: format(addDays(now, 730), 'yyyyMMdd'),
  };
}

/** The railway as an ordinary GTFS zip, valid from two months before `now` to two years after. */
export function buildTimetableZip(now: number): Uint8Array {
  const trains = [...TRAINS.values()];
  const files: Record<string, Row[]> = {
    agency: [
      { agency_name: AGENCY, agency_url: 'https://rail.example', agency_timezone: TIME_ZONE },
    ],
    calendar: [calendarRow('daily', 1, now), calendarRow('weekdays', 0, now)],
    routes: ALL_ROUTES.map(({ id, name, color }) => ({
      route_id: id,
      route_short_name: id,
      route_long_name: name,
      route_type: 2,
      route_color: color,
    })),
    stops: [...STATIONS.values()].map(({ id, name, point: [lat, lon] }) => ({
      stop_id: id,
      stop_name: name,
      stop_lat: lat.toFixed(5),
      stop_lon: lon.toFixed(5),
    })),
    trips: trains.map(({ number, route, outbound, weekdaysOnly, routeStops }) => ({
      route_id: route.id,
      service_id: weekdaysOnly ? 'weekdays' : 'daily',
      trip_id: number,
      trip_short_name: number,
      trip_headsign: routeStops.at(-1)!.station.name,
      direction_id: Number(!outbound),
      shape_id: shapeId(route, outbound),
    })),
    stop_times: trains.flatMap(({ number, routeStops }) =>
      routeStops
        .map(({ station, minute }, index) => ({
          trip_id: number,
          arrival_time: clockTime(minute),
          departure_time: clockTime(minute),
          stop_id: station.id,
          stop_sequence: index + 1,
        }))
        .filter((_, index) => routeStops[index]!.listed),
    ),
    transfers: [...TIMED_TRANSFERS].map(([from, to]) => ({
      from_stop_id: TRANSFER_STATION.id,
      to_stop_id: TRANSFER_STATION.id,
      from_trip_id: from,
      to_trip_id: to,
      transfer_type: 1,
    })),
    shapes: ALL_ROUTES.flatMap((route) => [...shapeRows(route, true), ...shapeRows(route, false)]),
  };
  const entries = Object.entries(files).map(([name, rows]) => [`${name}.txt`, csv(rows)]);
  return zipSync(Object.fromEntries(entries), { level: 1 });
}
