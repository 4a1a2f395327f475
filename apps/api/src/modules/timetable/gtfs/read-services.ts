import { isServiceActive, type ServiceCalendar } from '../../../domain/timetable/packed';
import { shiftDate } from '../../../domain/timetable/time-zone';
import type { FeedTables } from './tables';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

/** Every service by id. Either calendar file can stand alone. */
export async function readServices(tables: FeedTables): Promise<Map<string, ServiceCalendar>> {
  const services = new Map<string, ServiceCalendar>();
  const weekly = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
  await tables.readIfPresent('calendar.txt', weekly, (row) => {
    const [from, to] = [row.day('start_date'), row.day('end_date')];
    if (to < from) throw row.error('end_date is before start_date');
    const weekdays = WEEKDAYS.reduce((bits, day, at) => bits | (row.integer(day, 1) << at), 0);
    services.set(row.uniqueId('service_id', services), {
      weekdays,
      from,
      to,
      exceptions: new Map(),
    });
  });

  const dated = ['service_id', 'date', 'exception_type'];
  await tables.readIfPresent('calendar_dates.txt', dated, (row) => {
    const id = row.required('service_id');
    const type = row.text('exception_type');
    if (type !== '1' && type !== '2') throw row.invalid('exception_type', '1 or 2');
    if (!services.has(id)) services.set(id, { weekdays: 0, from: 0, to: 0, exceptions: new Map() });
    services.get(id)!.exceptions.set(row.day('date'), type === '1');
  });
  if (services.size === 0) throw new Error('Neither calendar.txt nor calendar_dates.txt has rows.');
  return services;
}

/** The first and last dates on which any of the services runs. */
export function serviceDateRange(services: ServiceCalendar[]): {
  firstDate: string;
  lastDate: string;
} {
  let [first, last] = [Infinity, -Infinity];
  for (const service of services) {
    const days = [...service.exceptions.keys()];
    // Each removed day can push the true end of a weekly pattern in by a week.
    const daysToCheck = service.weekdays ? 7 * (days.length + 1) : 0;
    for (let step = 0; step < daysToCheck; step += 1)
      days.push(service.from + step, service.to - step);
    for (const day of days.filter((candidate) => isServiceActive(service, candidate))) {
      [first, last] = [Math.min(first, day), Math.max(last, day)];
    }
  }
  if (first > last) throw new Error('No train runs on any date of the calendar files.');
  return { firstDate: shiftDate('1970-01-01', first), lastDate: shiftDate('1970-01-01', last) };
}
