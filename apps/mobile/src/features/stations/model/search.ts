import type { Station } from '@rail/shared/schemas/stations';
import MiniSearch from 'minisearch';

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

/** Words that riders add to a name, or leave out of it. */
const FILLER_WORDS = new Set('the station terminal train rail railway stop'.split(' '));
/** A loose match is shown when it scores at least this share of the best one. */
const MIN_SCORE_SHARE = 0.5;

interface SearchableName {
  runTogether: string;
  spellings: string[];
}

function toSearchable(name: string): SearchableName {
  const words = wordsOf(name);
  return { runTogether: words.join(''), spellings: words.flatMap(spellingsOf) };
}

/** 0 is the best match, and Infinity is none. */
function rankOfName({ runTogether, spellings }: SearchableName, typed: string[]): number {
  if (runTogether.startsWith(typed.join(''))) return 0;
  const isFound = (part: string): boolean =>
    spellings.some((spelling) => spelling.startsWith(withoutOrdinal(part)));
  if (typed.every(isFound)) return 1;
  return runTogether.includes(typed.join('')) ? 2 : Infinity;
}

/** Two swapped letters are two edits. A number must be typed exactly. */
function editsAllowed(word: string): number | false {
  if (word.length < 4 || /\d/.test(word)) return false;
  return word.length < 6 ? 1 : 2;
}

/**
 * Makes a search that gives the matching stations, best first and then by name. An empty search
 * gives them all. Typing slips and extra words are forgiven only when nothing matches as typed.
 */
export function createStationSearch(stations: Station[]): (search: string) => Station[] {
  const entries = stations
    .map((station) => {
      const { name, aliases = [] } = station;
      const otherNames = aliases.filter((alias) => !/^[A-Z\d]+$/.test(alias)).map(toSearchable);
      const exact = [name, ...aliases].map((alias) => wordsOf(alias).join('')).filter(Boolean);
      return {
        station,
        order: wordsOf(name).join(' '),
        name: toSearchable(name),
        otherNames,
        exact,
      };
    })
    .sort((a, b) => Number(a.order > b.order) - Number(a.order < b.order));

  function matchAsTyped(typed: string[]): Station[] {
    return entries
      .map(({ station, name, otherNames, exact }, position) => {
        // A code such as EWR counts only when it is typed whole.
        const isExact = exact.includes(typed.join(''));
        const hasOtherName = otherNames.some((other) => rankOfName(other, typed) < 2);
        const rank = isExact
          ? -1
          : Math.min(rankOfName(name, typed), hasOtherName ? 1.5 : Infinity);
        return { station, rank, position };
      })
      .filter(({ rank }) => rank < Infinity)
      .sort((a, b) => a.rank - b.rank || a.position - b.position)
      .map(({ station }) => station);
  }

  const index = new MiniSearch({ fields: ['name', 'otherNames'] });
  function matchLoosely(typed: string[]): Station[] {
    if (index.documentCount === 0) {
      const termsOf = (names: SearchableName[]): string =>
        [
          ...new Set(names.flatMap((it) => [it.runTogether, ...it.spellings.map(withoutOrdinal)])),
        ].join(' ');
      entries.forEach(({ name, otherNames }, id) =>
        index.add({ id, name: termsOf([name]), otherNames: termsOf(otherNames) }),
      );
    }
    const results = index.search(typed.map(withoutOrdinal).join(' '), {
      fuzzy: editsAllowed,
      prefix: (word) => word.length > 2 && !/\d/.test(word),
      boost: { otherNames: 0.5 },
    });
    const bestScore = results[0]?.score ?? 0;
    return results
      .filter(({ score }) => score >= bestScore * MIN_SCORE_SHARE)
      .map(({ id }) => entries[id]!.station);
  }

  return (search) => {
    const typed = wordsOf(search);
    const found = matchAsTyped(typed);
    const significant = typed.filter((word) => !FILLER_WORDS.has(word));
    if (found.length > 0 || significant.length === 0) return found;
    const withoutFillers = matchAsTyped(significant);
    return withoutFillers.length > 0 ? withoutFillers : matchLoosely(significant);
  };
}

/** The train number in a search such as "3847", "train #3847" or "RE 7". */
export function trainNumberIn(search: string): string | undefined {
  const text = search.normalize('NFKC').trim();
  return /^(?:train\s*)?#?\s*((?:[a-z]{1,8}[ -]?)?\d{1,8}[a-z]?\d*)$/i.exec(text)?.[1];
}
