import { ACCESS_DROP_OFF, ACCESS_PICK_UP } from '../timetable/packed';
import {
  stopAllowsAccess,
  arrivalSecondsAt,
  departureSecondsAt,
  type ItineraryRide,
} from './search-run';
import type { TransferRules } from './transfer-rules';

/**
 * Two trains often share several stations, and the scan changes at the first that works. This moves
 * each change to the one with the most time to spare, which also avoids doubling back. They are
 * ranked by the timetable, so that the choice does not move with every small delay.
 * `firstExits` limits where a rider who is already on the first train can get off.
 */
export function withBestChangeStations(
  rules: TransferRules,
  found: readonly ItineraryRide[],
  firstExits?: number[],
): ItineraryRide[] {
  const rides = found.map(({ run, from, to }) => ({ run, from, to }));
  for (let at = 1; at < rides.length; at += 1) {
    const [first, second] = [rides[at - 1]!, rides[at]!];
    const [arrivals, departures] = [first.run.unpack().stopTimes, second.run.unpack().stopTimes];
    let mostSpareMs = -Infinity;
    for (let off = first.from + 1; off < arrivals.length; off += 1) {
      if (at === 1 && firstExits && !firstExits.includes(off)) continue;
      const station = rules.stationAt(first.run, off);
      for (let on = 0; on < second.to; on += 1) {
        if (rules.stationAt(second.run, on) !== station) continue;
        if (
          !stopAllowsAccess(first.run, off, ACCESS_DROP_OFF) ||
          !stopAllowsAccess(second.run, on, ACCESS_PICK_UP)
        )
          continue;
        const needed = rules.secondsToChange(first.run, off, second.run, on);
        if (arrivalSecondsAt(first.run, off) + needed > departureSecondsAt(second.run, on))
          continue;
        const spareMs = departures[on]!.departure - arrivals[off]!.arrival - needed * 1000;
        if (spareMs > mostSpareMs) [mostSpareMs, first.to, second.from] = [spareMs, off, on];
      }
    }
  }
  return rides;
}
