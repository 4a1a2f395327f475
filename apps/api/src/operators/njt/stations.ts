import { toTitleCase } from '../../domain/timetable/title-case';

/**
 * Stop ids differ between the two timetable files, and RailData's codes are in only one of them.
 * The name is what all three share, so a station's id is made from it.
 */

/** Stations whose names differ by more than spelling, as patterns for `normalizeName`'s result. */
const CANONICAL_NAMES: [pattern: RegExp, name: string][] = [
  [/\bsecaucus\b/, 'Secaucus Junction'],
  [/^(penn )?new york( penn)?$/, 'New York Penn Station'],
  [/^newark( penn)?$/, 'Newark Penn Station'],
  [/^newark .*airport/, 'Newark Airport'],
  [/^(philadelphia|30th street)\b/, 'Philadelphia 30th Street'],
  [/^(msu|montclair state)\b/, 'Montclair State University'],
  [/\broute 17\b/, 'Ramsey Route 17'],
  [/^ramsey\b/, 'Ramsey'],
  [/\broute 23\b/, 'Wayne Route 23'],
  [/^meadowlands\b/, 'Meadowlands'],
  [/^point pleasant\b/, 'Point Pleasant Beach'],
  [/^salisbury mills\b/, 'Salisbury Mills-Cornwall'],
  [/\bmatawan\b/, 'Aberdeen-Matawan'],
  [/^broadway\b/, 'Broadway'],
  [/^radburn\b/, 'Radburn'],
  [/^egg harbor\b/, 'Egg Harbor City'],
  [/^convent$/, 'Convent Station'],
  [/^mountain$/, 'Mountain Station'],
  [/^ho ?ho ?kus$/, 'Ho-Ho-Kus'],
  [/^glen rock boro/, 'Glen Rock Boro Hall'],
  [/^glen rock\b/, 'Glen Rock Main Line'],
  [/^middletown (ny|new york)$/, 'Middletown NY'],
  [/^middletown\b/, 'Middletown NJ'],
];

const ABBREVIATIONS = new Map([
  ['st', 'Street'],
  ['ave', 'Avenue'],
  ['jct', 'Junction'],
  ['mt', 'Mount'],
  ['rt', 'Route'],
]);
const STATION_SUFFIX = /\s+(station|sta\b\.?|(rail )?terminal|transit center)(?=\s|$)/gi;

function expandAbbreviations(name: string): string {
  return name.replace(
    /\b(\w+)\b\.?/g,
    (all, word: string) => ABBREVIATIONS.get(word.toLowerCase()) ?? all,
  );
}

function normalizeName(name: string): string {
  const words = name.replace(STATION_SUFFIX, '').toLowerCase();
  return words.replace(/[^a-z0-9]+/g, ' ').trim();
}

/** The station that NJ TRANSIT means by a name, in whichever of its sources. */
export function stationFromName(given: string): { id: string; name: string } {
  const full = expandAbbreviations(toTitleCase(given));
  const words = normalizeName(full);
  const name =
    CANONICAL_NAMES.find(([pattern]) => pattern.test(words))?.[1] ??
    // The API's file adds the town, as in "Bay Street (Montclair)".
    full.replace(/\s+\(.*\)$/, '').replace(STATION_SUFFIX, '');
  return { id: normalizeName(name).replaceAll(' ', '-') || name, name };
}
