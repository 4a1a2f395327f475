import { LABELS_PER_ROW, UNREACHED_START, type Label } from './labels';

/** One way to the destination. Times are seconds from the search's own, and include the walks. */
export interface Arrival {
  start: number;
  time: number;
  changes: number;
  label: Label;
  lastWalk: number;
}

interface BestArrivals {
  listed: Arrival[];
  /** The latest start that is listed. */
  lastStart: number;
  /** No way that arrives after this changes the list, unless it is direct. Infinity if any may. */
  finalAfter: number;
}

/**
 * The ways that no other beats on start, arrival and changes together, in the order of arrival: the
 * first `count` that start at 0 or later, or all that start by `lastStart`. A full list still takes
 * a slow direct train that leaves among its results.
 */
export function bestArrivals(arrivals: Arrival[], count: number, lastStart: number): BestArrivals {
  const listed: Arrival[] = [];
  const latestStarts: number[] = new Array(LABELS_PER_ROW).fill(UNREACHED_START);
  let finalAfter = Infinity;
  arrivals.sort((a, b) => a.time - b.time || a.changes - b.changes || b.start - a.start);
  for (const arrival of arrivals) {
    const { start, time, changes } = arrival;
    if (start <= latestStarts[changes]!) continue;
    for (let most = changes; most < LABELS_PER_ROW; most += 1)
      latestStarts[most] = Math.max(latestStarts[most]!, start);

    if (start > lastStart) finalAfter = Math.min(finalAfter, time);
    else if (finalAfter === Infinity) {
      listed.push(arrival);
      if (start < 0 || (count -= 1) > 0) continue;
      finalAfter = time;
      lastStart = latestStarts.at(-1)!;
    } else if (changes === 0) {
      listed.push(arrival);
      finalAfter = time;
    }
  }
  return { listed, lastStart, finalAfter };
}
