import { z } from 'zod';
import { HttpError } from '../../common/http/http-error';
import type { BoardContext } from '../../domain/boards/board-context';
import { decodeConnectionId, type ConnectionKey } from '../../domain/connections/connection-id';
import type { StationPair } from '../../domain/connections/connection-reply';
import type { ConnectionsQuery } from '../../domain/connections/connections';
import { wallClockToInstant } from '../../domain/timetable/time-zone';
import { requireStation } from '../departures/board-query';

export interface ConnectionsParams {
  from?: string;
  to?: string;
  departAt?: string;
  arriveBy?: string;
}

const invalid = (message: string): HttpError => new HttpError(400, 'invalid_request', message);

/** A space may stand for the offset's plus sign, which is how an unescaped one arrives. */
const ISO_TIME = /^(20\d\d-\d\d-\d\d)[T ]([\d:.]+)(?:(Z)|([-+ ])([01]\d)(?::?([0-5]\d))?)?$/i;
const localTime = z.iso.datetime({ local: true });

/** A time with no offset is read on the clocks of `timeZone`. */
function parseTime(name: string, text: string | undefined, timeZone: string): number | undefined {
  if (text === undefined) return undefined;
  const [, date, time, utc, sign, hours, minutes = '00'] = ISO_TIME.exec(text) ?? [];
  if (!localTime.safeParse(`${date}T${time}`).success) {
    throw invalid(`${name}: Give a time of this century, such as 2027-01-06T17:30:00-05:00.`);
  }
  if (sign) return Date.parse(`${date}T${time}${sign === '-' ? '-' : '+'}${hours}:${minutes}`);
  const wallClock = Date.parse(`${date}T${time}Z`);
  return utc ? wallClock : wallClockToInstant(wallClock, timeZone);
}

export function parseStationPair(
  context: BoardContext,
  { from, to }: ConnectionsParams,
): StationPair {
  if (from === undefined) throw invalid('from: Give the id of the station to leave from.');
  if (to === undefined) throw invalid('to: Give the id of the station to go to.');
  const fromStationId = requireStation(context, from, '"from" station').id;
  const toStationId = requireStation(context, to, '"to" station').id;
  if (fromStationId === toStationId) throw invalid('to: Give a station other than "from".');
  return { fromStationId, toStationId };
}

export function parseConnectionsQuery(
  context: BoardContext,
  params: ConnectionsParams,
): ConnectionsQuery {
  const stations = parseStationPair(context, params);
  if (params.departAt && params.arriveBy) throw invalid('Give departAt or arriveBy, not both.');
  const { timetable } = context;
  return {
    ...stations,
    departAt: parseTime('departAt', params.departAt, timetable.timeZoneOf(stations.fromStationId)),
    arriveBy: parseTime('arriveBy', params.arriveBy, timetable.timeZoneOf(stations.toStationId)),
  };
}

export function parseConnectionId(id = ''): ConnectionKey {
  const key = decodeConnectionId(id);
  if (!key) throw invalid('id: Give the id of a connection from /v1/connections.');
  return key;
}
