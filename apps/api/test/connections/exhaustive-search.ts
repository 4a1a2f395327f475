/**
 * The rules of a connection, stated as simply as possible, on a plain description of a railway.
 * It shares no code with the search. Times are minutes from the midnight that starts the test day.
 */

export const DAY = 24 * 60;

/** Of the rows that apply, the first in GTFS's order of precedence, and of those the strictest. */
function minutesToChange({ transfers, changeMinutes }, first, off, second, on) {
  const applies = (limit, run) =>
    limit.trip === undefined
      ? [undefined, run?.route].includes(limit.route)
      : limit.trip === run?.number;
  const kinds = (row) =>
    [row.first, row.second]
      .map((limit) => Object.keys(limit)[0] ?? 'any')
      .sort()
      .join();
  const minutesOf = ({ type, minutes }) => [changeMinutes, 0, minutes, Infinity][type];
  const rows = transfers.filter(
    (row) =>
      row.from === off && row.to === on && applies(row.first, first) && applies(row.second, second),
  );
  for (const rank of [
    'trip,trip',
    'route,trip',
    'any,trip',
    'route,route',
    'any,route',
    'any,any',
  ]) {
    const ranked = rows.filter((row) => kinds(row) === rank);
    if (ranked.length > 0) return Math.max(...ranked.map(minutesOf));
  }
  return off === on ? changeMinutes : Infinity;
}

/** Every way from one station to another, on up to four trains, between two times. */
export function everyJourney(railway, from, to, earliest, latest) {
  const walk = (a, b) => {
    if (a === b) return 0;
    return a === from && b === to ? Infinity : minutesToChange(railway, undefined, a, undefined, b);
  };
  const rides = railway.runs
    .flatMap((run) =>
      run.stops.flatMap((on, at) => run.stops.slice(at + 1).map((off) => ({ run, on, off }))),
    )
    .filter(
      ({ on, off }) =>
        on.pickUp && off.dropOff && on.departure >= earliest && off.arrival <= latest,
    );

  const journeys = [];
  function extend(start, legs) {
    const { run, off } = legs.at(-1);
    const end = off.arrival + walk(off.station, to);
    if (end <= latest) journeys.push({ start, end, legs });
    if (legs.length === 4) return;
    for (const next of rides) {
      if (next.on.departure < off.arrival) continue;
      const minutes = minutesToChange(railway, run, off.station, next.run, next.on.station);
      if (off.arrival + minutes <= next.on.departure) extend(start, [...legs, next]);
    }
  }
  for (const ride of rides) {
    const start = ride.on.departure - walk(from, ride.on.station);
    if (start >= earliest) extend(start, [ride]);
  }
  return journeys;
}

/** `[start, end, trains]` of the journeys that no other beats on all three. */
export function unbeaten(journeys) {
  const scores = journeys.map(({ start, end, legs }) => [start, end, legs.length]);
  const distinct = [...new Map(scores.map((score) => [score.join(), score])).values()];
  return distinct.filter(
    (a) => !distinct.some((b) => b !== a && b[0] >= a[0] && b[1] <= a[1] && b[2] <= a[2]),
  );
}
