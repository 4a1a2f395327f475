import type { Station } from '@rail/shared/calls/stations';
import type { TripStop } from '@rail/shared/calls/trips';
import type { Railway } from '@/services/railway';
import type { End, MyStations } from '../../stations/model/myStations';

/** What the remembered From and To come to in today's list of stations. */
export type Commute =
  | { kind: 'unchosen' }
  | { kind: 'gone'; end: End }
  | { kind: 'chosen'; from: Station; to: Station | undefined };

export function commuteOf({ fromId, toId }: MyStations, railway: Railway): Commute {
  const [from, to] = [railway.station(fromId), railway.station(toId)];
  if (!fromId) return { kind: 'unchosen' };
  if (!from) return { kind: 'gone', end: 'from' };
  if (toId && !to) return { kind: 'gone', end: 'to' };
  return { kind: 'chosen', from, to };
}

/** A train's stops to choose from, with the rider's own moved to the top. */
export function ownFirst(stops: TripStop[], ownSeq: number | undefined): TripStop[] {
  return [...stops].sort((a, b) => Number(b.seq === ownSeq) - Number(a.seq === ownSeq));
}
