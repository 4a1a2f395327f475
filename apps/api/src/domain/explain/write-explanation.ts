import type { TripFacts, StopFacts } from '@rail/shared/schemas/explain';

const listFormat = new Intl.ListFormat('en');

const formatMinutes = (count: number): string => `${count} ${count === 1 ? 'minute' : 'minutes'}`;

function formatHour12(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

function withHour12(facts: TripFacts): TripFacts {
  return {
    ...facts,
    lastKnownAt: facts.lastKnownAt && formatHour12(facts.lastKnownAt),
    stops: facts.stops.map((stop) => ({
      ...stop,
      scheduled: formatHour12(stop.scheduled),
      estimated: stop.estimated && formatHour12(stop.estimated),
    })),
  };
}

function describeStatus(facts: TripFacts): string {
  const { destination, status, delayMin, statusAt, lastKnownAt, stops } = facts;
  const where = statusAt ? ` at ${statusAt}` : '';
  const behind = delayMin > 0 ? `, ${formatMinutes(delayMin)} behind its timetable` : '';
  const slightlyLate = behind && `is running${behind.slice(1)}${where}`;
  const presumed = stops.findLast((stop) => !stop.skipped)?.presumed;
  const state = {
    Scheduled:
      slightlyLate ||
      `has no live report${where}, so ${statusAt ? 'its time there comes' : 'its times come'} from the timetable`,
    OnTime: slightlyLate || `is on time${where}`,
    Late: `is running ${formatMinutes(delayMin)} late${where}`,
    Boarding: `is boarding${where}${behind}`,
    AllAboard: `is about to leave${statusAt ? ` ${statusAt}` : ''}${behind}`,
    Departed: presumed ? 'should have finished its trip by now' : 'has finished its trip',
    Cancelled: 'is cancelled',
  }[status];
  return `${lastKnownAt ? `As last known at ${lastKnownAt}, the` : 'The'} train to ${destination} ${state}.`;
}

function describeTime({ scheduled, estimated }: StopFacts): string {
  if (estimated === null) return `scheduled for ${scheduled}`;
  return `expected at ${estimated}${estimated === scheduled ? '' : ` instead of ${scheduled}`}`;
}

function describeTrack({ name, track, trackPredicted }: StopFacts): string[] {
  if (track === null) return [];
  return [
    trackPredicted
      ? `Track ${track} at ${name} is predicted from past runs, and has not been posted.`
      : `The operator has posted track ${track} at ${name}.`,
  ];
}

/** The next stop, the highlighted one and the last, each mentioned once. */
function describeProgress({ stops }: TripFacts): string[] {
  const ahead = stops.filter((stop) => !stop.passed && !stop.skipped);
  const hasStarted = stops.some((stop) => stop.passed);
  const left = stops.find((stop) => stop.highlighted && stop.passed && !stop.skipped);
  const boarding = ahead.find((stop) => stop.highlighted);
  const sentences = ahead.flatMap((stop, index) => {
    if (index === 0)
      return `Its ${hasStarted ? 'next' : 'first'} stop is ${stop.name}, ${describeTime(stop)}.`;
    if (stop === ahead.at(-1)) return `Its last stop is ${stop.name}, ${describeTime(stop)}.`;
    return stop === boarding ? `At ${stop.name} it is ${describeTime(stop)}.` : [];
  });
  return [
    ...(left && ahead.length > 0
      ? [`It ${left.presumed ? 'should have' : 'has already'} left ${left.name}.`]
      : []),
    ...sentences,
    ...(boarding ? [boarding] : ahead.slice(0, 1)).flatMap(describeTrack),
  ];
}

function describeOfficialChanges({ stops }: TripFacts): string[] {
  const describe = (change: string, applies: (stop: StopFacts) => boolean): string[] => {
    const names = stops.filter((stop) => !stop.passed && applies(stop)).map(({ name }) => name);
    return names.length > 0
      ? [`The operator says that it ${change} ${listFormat.format(names)}.`]
      : [];
  };
  return [
    ...describe('ends at', (stop) => stop.endsHere === true),
    ...describe('will not stop at', (stop) => stop.skipped),
    ...describe('will also stop at', (stop) => stop.added && !stop.skipped),
  ];
}

function describeHints({ hints }: TripFacts): string[] {
  return hints.map(({ station, kind, evidenceCount, runCount, reason }) => {
    const evidence =
      reason?.basis === 'Trains'
        ? `the last ${reason.count === 1 ? 'train' : `${reason.count} trains`} did`
        : `it did on ${evidenceCount} of its last ${runCount} runs`;
    const change = kind === 'MaySkip' ? 'skip' : 'also stop at';
    return `It may ${change} ${station}, as ${evidence}, but that is unconfirmed.`;
  });
}

/** Plain paragraphs that say only what the facts say, and how sure each one is. */
export function writeExplanation(given: TripFacts): string {
  const facts = given.hour12 ? withHour12(given) : given;
  const lagWarning =
    facts.feed === 'Delayed' ? ['Live reports are arriving late, so this may be out of date.'] : [];
  const running = facts.status !== 'Cancelled';
  return [
    [describeStatus(facts), ...lagWarning],
    ...(running
      ? [describeProgress(facts), describeOfficialChanges(facts), describeHints(facts)]
      : []),
    ...facts.alerts.map((alert) => [`Service alert: ${alert}`]),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}
