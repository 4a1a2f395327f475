import type { TripFacts, StopFacts } from '@rail/shared/schemas/explain';

const listFormat = new Intl.ListFormat('en');

const formatMinutes = (count: number): string => `${count} ${count === 1 ? 'minute' : 'minutes'}`;

function describeStatus({ destination, status, delayMin }: TripFacts): string {
  const behind = delayMin > 0 ? `, ${formatMinutes(delayMin)} behind its timetable` : '';
  const state = {
    Scheduled: 'has no live report, so its times come from the timetable',
    OnTime: delayMin > 0 ? `is running${behind.slice(1)}` : 'is on time',
    Late: `is running ${formatMinutes(delayMin)} late`,
    Boarding: `is boarding${behind}`,
    AllAboard: `is about to leave${behind}`,
    Departed: 'has finished its run',
    Cancelled: 'is cancelled',
  }[status];
  return `The train to ${destination} ${state}.`;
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

/** The next stop, the highlighted one and the last, each told once. */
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
    ...(left && ahead.length > 0 ? [`It has already left ${left.name}.`] : []),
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
    ...describe('will not stop at', (stop) => stop.skipped),
    ...describe('will also stop at', (stop) => stop.added && !stop.skipped),
  ];
}

function describeHints({ hints }: TripFacts): string[] {
  return hints.map(({ station, kind, evidenceCount, runCount }) => {
    const change = kind === 'MaySkip' ? 'skip' : 'also stop at';
    return `It may ${change} ${station}, as it did on ${evidenceCount} of its last ${runCount} runs, but that is unconfirmed.`;
  });
}

/** Plain paragraphs that say only what the facts say, and how sure each one is. */
export function writeExplanation(facts: TripFacts): string {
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
