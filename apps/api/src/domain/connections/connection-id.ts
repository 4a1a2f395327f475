import type { ConnectionLeg } from '@rail/shared/schemas/connections';
import { splitTrainKey, escapeIdPart } from '../timetable/run-id';

export interface StopKey {
  stationId: string;
  seq: number;
}

export interface ConnectionKey {
  fromStationId: string;
  toStationId: string;
  legs: { tripId: string; from: StopKey; to: StopKey }[];
}

/** More than a search gives, since a way on is added to the legs already ridden. */
const MAX_LEGS = 12;
const STATION = '(\\w+)';
const STOP = `~${STATION}~(-?\\d+(?:\\.\\d+)?)`;
const LEG = new RegExp(`~([\\w.-]+)${STOP}${STOP}`, 'g');
const ID = new RegExp(`^${STATION}~${STATION}((?:${LEG.source}){1,${MAX_LEGS}})$`);

/** The id holds the whole connection, so any backend can check it, also after a restart. */
export function encodeConnectionId(from: string, to: string, legs: ConnectionLeg[]): string {
  const parts: (string | number)[] = [escapeIdPart(from), escapeIdPart(to)];
  for (const leg of legs) {
    parts.push(
      leg.tripId,
      escapeIdPart(leg.fromStationId),
      leg.seq,
      escapeIdPart(leg.toStationId),
      leg.arrival.seq,
    );
  }
  return parts.join('~');
}

export function decodeConnectionId(id: string): ConnectionKey | undefined {
  const [, from, to, legs] = ID.exec(id) ?? [];
  if (!legs) return undefined;
  const stationIdOf = (text = ''): string => splitTrainKey(text)[0]!;
  const stopOf = (station?: string, seq?: string): StopKey => ({
    stationId: stationIdOf(station),
    seq: Number(seq),
  });
  return {
    fromStationId: stationIdOf(from),
    toStationId: stationIdOf(to),
    legs: [...legs.matchAll(LEG)].map((leg) => ({
      tripId: leg[1]!,
      from: stopOf(leg[2], leg[3]),
      to: stopOf(leg[4], leg[5]),
    })),
  };
}
