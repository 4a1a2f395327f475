import type { TripFacts } from '@rail/shared/schemas/explain';

const TIME = /\b(\d{1,2})[:.](\d\d)(?: ?([ap])\.?m\b)?|\b(\d{1,2}) ?([ap])\.?m\b/gi;
const TIME_IN_WORDS = /o['’]clock|\bnoon\b|\bmidnight\b|\b(?:half|quarter) (?:past|to)\b/i;
const MINUTES = /\b(\d+)[ -]min/gi;
const TRACK_WORD = /\b(?:track|platform)s?\b/i;
const NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty'.split(
    ' ',
  );
const TRACK_NAME = new RegExp(`\\b(?:\\d+[A-Z]?|(?!^)[A-Z]\\d*|${NUMBERS.join('|')})\\b`, 'g');

/** Each time in a text, as `HH:mm`. */
function timesIn(text: string): string[] {
  return [...text.matchAll(TIME)].map(([, hour, minute = '00', half, bareHour, bareHalf]) => {
    const [hours, noon] = [Number(hour ?? bareHour), (half ?? bareHalf)?.toLowerCase()];
    const hours24 = noon ? (hours % 12) + (noon === 'p' ? 12 : 0) : hours;
    return `${String(hours24).padStart(2, '0')}:${minute}`;
  });
}

/** A track must be that of a stop which the sentence names, and a predicted one must say so. */
function tracksMatch(sentence: string, { stops }: TripFacts): boolean {
  if (!TRACK_WORD.test(sentence)) return true;
  const named = stops.filter(({ name }) => sentence.includes(name));
  const rest = named
    .reduce((text, { name }) => text.replaceAll(name, 'there'), sentence)
    .replace(TIME, '')
    .replace(MINUTES, '');
  return (rest.match(TRACK_NAME) ?? []).every((mentioned) =>
    (named.length > 0 ? named : stops).some(
      ({ track, trackPredicted }) =>
        track === mentioned && (!trackPredicted || /predict/i.test(sentence)),
    ),
  );
}

/**
 * Whether a model's answer keeps to the facts. It errs towards no, since the backend's own
 * sentences then take its place.
 */
export function answerMatchesFacts(answer: string, facts: TripFacts): boolean {
  const { stops, hints, alerts, delayMin } = facts;
  const times = [
    ...stops.flatMap((stop) => [stop.scheduled, stop.estimated]),
    facts.lastKnownAt,
    ...alerts.flatMap(timesIn),
  ];
  const sentences = answer.split(/(?<=[.!?])\s+(?=[A-Z])|\n+/);
  const minutesIn = (text: string): number[] =>
    [...text.matchAll(MINUTES)].map(([, count]) => Number(count));
  return (
    answer.trim() !== '' &&
    (facts.status === 'OnTime' || !/\bon time\b/i.test(answer)) &&
    !TIME_IN_WORDS.test(answer) &&
    timesIn(answer).every((time) => times.includes(time)) &&
    minutesIn(answer).every((count) => [delayMin, ...alerts.flatMap(minutesIn)].includes(count)) &&
    sentences.every((sentence) => tracksMatch(sentence, facts)) &&
    hints.every(({ station }) => {
      const about = sentences.filter((sentence) => sentence.includes(station));
      return about.length > 0 && about.every((sentence) => /unconfirmed/i.test(sentence));
    })
  );
}
