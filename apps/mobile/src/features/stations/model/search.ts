import type { Station } from '@rail/shared/schemas/stations';

/** Spellings of one word. "St" is in two groups, so it finds both streets and saints. */
const SPELLINGS = [
  ['street', 'st'],
  ['saint', 'st'],
  ['avenue', 'ave', 'av'],
  ['road', 'rd'],
  ['boulevard', 'blvd'],
  ['junction', 'jct'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['heights', 'hts'],
  ['square', 'sq'],
  ['center', 'centre', 'ctr'],
  ['station', 'sta', 'stn'],
  ['north', 'n'],
  ['south', 's'],
  ['east', 'e'],
  ['west', 'w'],
];

/** Letters whose stroke Unicode does not treat as an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  '&': ' and ',
};

function wordsOf(text: string): string[] {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/./g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return bare.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** "125th" is "125". A suffix that is still being typed counts too. */
function withoutOrdinal(word: string): string {
  return word.replace(/^(\d+)(st?|nd?|rd?|th?)$/, '$1');
}

function spellingsOf(word: string): string[] {
  return [word, ...SPELLINGS.filter((group) => group.includes(word)).flat()];
}

/** 0 is the best match. Null is none. */
function rankOf(name: string, typed: string[]): number | null {
  const words = wordsOf(name);
  const runTogether = typed.join('');
  if (words.join('').startsWith(runTogether)) return 0;
  const spellings = words.flatMap(spellingsOf);
  const isFound = (part: string): boolean =>
    spellings.some((spelling) => spelling.startsWith(withoutOrdinal(part)));
  if (typed.every(isFound)) return 1;
  return words.join('').includes(runTogether) ? 2 : null;
}

/** The stations that match, best first and then by name. An empty search gives them all. */
export function searchStations(stations: Station[], search: string): Station[] {
  const typed = wordsOf(search);
  return stations
    .flatMap((station) => {
      const rank = rankOf(station.name, typed);
      return rank === null ? [] : { station, order: `${rank} ${wordsOf(station.name).join(' ')}` };
    })
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order))
    .map(({ station }) => station);
}
