import type { JourneyFacts, StopFacts } from '@rail/shared/calls/explain';

const inProse = new Intl.ListFormat('en');

const minutes = (count: number): string => `${count} ${count === 1 ? 'minute' : 'minutes'}`;

function headline({ destination, status, delayMin }: JourneyFacts): string {
  const behind = delayMin > 0 ? `, ${minutes(delayMin)} behind its timetable` : '';
  const state = {
    Scheduled: 'has no live report, so its times come from the timetable',
    OnTime: delayMin > 0 ? `is running${behind.slice(1)}` : 'is on time',
    Late: `is running ${minutes(delayMin)} late`,
    Boarding: `is boarding${behind}`,
    AllAboard: `is about to leave${behind}`,
    Departed: 'has finished its run',
    Cancelled: 'is cancelled',
  }[status];
  return `The train to ${destination} ${state}.`;
}

function timing({ scheduled, estimated }: StopFacts): string {
  if (estimated === null) return `scheduled for ${scheduled}`;
  return `expected at ${estimated}${estimated === scheduled ? '' : ` instead of ${scheduled}`}`;
}

function tracks({ name, track, trackPredicted }: StopFacts): string[] {
  if (track === null) return [];
  return [
    trackPredicted
      ? `Track ${track} at ${name} is predicted from past runs, and has not been posted.`
      : `The operator has posted track ${track} at ${name}.`,
  ];
}

/** The next stop, the highlighted one and the last, each told once. */
function progress({ stops }: JourneyFacts): string[] {
  const ahead = stops.filter((stop) => !stop.passed && !stop.skipped);
  const begun = stops.some((stop) => stop.passed);
  const left = stops.find((stop) => stop.highlighted && stop.passed && !stop.skipped);
  const boarding = ahead.find((stop) => stop.highlighted);
  const told = ahead.flatMap((stop, index) => {
    if (index === 0)
      return `Its ${begun ? 'next' : 'first'} stop is ${stop.name}, ${timing(stop)}.`;
    if (stop === ahead.at(-1)) return `Its last stop is ${stop.name}, ${timing(stop)}.`;
    return stop === boarding ? `At ${stop.name} it is ${timing(stop)}.` : [];
  });
  return [
    ...(left && ahead.length > 0 ? [`It has already left ${left.name}.`] : []),
    ...told,
    ...(boarding ? [boarding] : ahead.slice(0, 1)).flatMap(tracks),
  ];
}

function officialChanges({ stops }: JourneyFacts): string[] {
  const say = (change: string, applies: (stop: StopFacts) => boolean): string[] => {
    const names = stops.filter((stop) => !stop.passed && applies(stop)).map(({ name }) => name);
    return names.length > 0
      ? [`The operator says that it ${change} ${inProse.format(names)}.`]
      : [];
  };
  return [
    ...say('will not stop at', (stop) => stop.skipped),
    ...say('will also stop at', (stop) => stop.added && !stop.skipped),
  ];
}

function unconfirmedChanges({ hints }: JourneyFacts): string[] {
  return hints.map(({ station, kind, evidenceCount, runCount }) => {
    const change = kind === 'MaySkip' ? 'skip' : 'also stop at';
    return `It may ${change} ${station}, as it did on ${evidenceCount} of its last ${runCount} runs, but that is unconfirmed.`;
  });
}

/** Plain paragraphs that say only what the facts say, and how sure each one is. */
export function narrate(facts: JourneyFacts): string {
  const lagging =
    facts.feed === 'Delayed' ? ['Live reports are arriving late, so this may be out of date.'] : [];
  const running = facts.status !== 'Cancelled';
  return [
    [headline(facts), ...lagging],
    ...(running ? [progress(facts), officialChanges(facts), unconfirmedChanges(facts)] : []),
    ...facts.alerts.map((alert) => [`Service alert: ${alert}`]),
  ]
    .filter((sentences) => sentences.length > 0)
    .map((sentences) => sentences.join(' '))
    .join('\n\n');
}
