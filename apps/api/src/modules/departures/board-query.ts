import { calendarDate } from '@rail/shared/schemas/envelope';
import type { Station } from '@rail/shared/schemas/stations';
import { HttpError } from '../../common/http/http-error';
import type { BoardContext, BoardQuery } from '../../domain/boards/board-context';

export function requireStation({ timetable }: BoardContext, id: string, role = 'station'): Station {
  const station = timetable.station(id);
  if (!station) throw new HttpError(404, 'unknown_station', `There is no such ${role}.`);
  return station;
}

export function toBoardQuery(
  context: BoardContext,
  { id, to }: { id: string; to?: string },
): BoardQuery {
  const from = requireStation(context, id);
  return { from, to: to === undefined ? undefined : requireStation(context, to, '"to" station') };
}

export function validateDateParam(date?: string): string | undefined {
  if (date !== undefined && !(date.startsWith('20') && calendarDate.safeParse(date).success)) {
    throw new HttpError(400, 'invalid_request', 'date: Give a day of this century as YYYY-MM-DD.');
  }
  return date;
}
