import { daySetOf, type DaySet, type ServiceCalendar } from '../../../domain/timetable/day-set';
import type { FeedTables } from './tables';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

export interface FeedServices {
  days: Map<string, DaySet>;
  /** Every date is listed, so a service with no dates left has no row at all. */
  datesOnly: boolean;
}

/** Every service by id. Either calendar file can stand alone. */
export async function readServices(tables: FeedTables): Promise<FeedServices> {
  const services = new Map<string, ServiceCalendar>();
  const weekly = ['service_id', ...WEEKDAYS, 'start_date', 'end_date'];
  let datesOnly = true;
  await tables.readIfPresent('calendar.txt', weekly, (row) => {
    datesOnly = false;
    const id = row.uniqueId('service_id', services);
    const [from, to] = [row.day('start_date'), row.day('end_date')];
    if (to < from) throw row.error('end_date is before start_date');
    const weekdays = WEEKDAYS.reduce((bits, day, at) => bits | (row.integer(day, 1) << at), 0);
    services.set(id, { weekdays, from, to, exceptions: new Map() });
  });

  const dated = ['service_id', 'date', 'exception_type'];
  let dateRows = 0;
  const goodRows = await tables.readIfPresent('calendar_dates.txt', dated, (row) => {
    dateRows += 1;
    const [id, day] = [row.required('service_id'), row.day('date')];
    const type = Number(row.text('exception_type'));
    if (type !== 1 && type !== 2) throw row.invalid('exception_type', '1 or 2');
    if (!services.has(id)) services.set(id, { weekdays: 0, from: 0, to: 0, exceptions: new Map() });
    services.get(id)!.exceptions.set(day, type === 1);
  });
  tables.badRows.checkLoss('dates', dateRows - goodRows, dateRows);
  if (services.size === 0) {
    throw tables.badRows.refusal('Neither calendar.txt nor calendar_dates.txt has a usable row.');
  }
  return { days: new Map([...services].map(([id, it]) => [id, daySetOf(it)])), datesOnly };
}
