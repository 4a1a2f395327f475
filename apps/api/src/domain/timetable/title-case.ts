/** Abbreviations that have a vowel. One without, such as `NJ` or `PHL`, is known by that. */
const ACRONYMS = new Set(
  'NY NYC PA MA MSU BWI LAX SFO EWR ORD USA US UC VA II III IV NE SE SEPTA BART PATH LIRR MTA MBTA'.split(
    ' ',
  ),
);
/** Short forms that have no vowel and are still written as words. */
const TITLE_CASE_ABBREVIATIONS = new Set(
  'ST RD DR LN PL MT FT PT JCT CTR STN SQ HTS BLVD RT PK TWP'.split(' '),
);
const LOWERCASE_WORDS = new Set('AND AT BY OF ON THE TO UPON VIA'.split(' '));

/** Writes an ALL-CAPS name in ordinary case. A name with any small letter is left as it is. */
export function toTitleCase(name: string): string {
  if (/\p{Ll}/u.test(name)) return name;
  return name.replace(/[\p{L}\p{M}\d]+(?:['’]\p{L}+)?/gu, (word, at: number) => {
    if (/\d/.test(word)) return /^\d+(ST|ND|RD|TH)$/.test(word) ? word.toLowerCase() : word;
    if (at > 0 && LOWERCASE_WORDS.has(word)) return word.toLowerCase();
    if (isAcronym(word)) return word;
    return word
      .toLowerCase()
      .replace(/^(mc|[od]['’])?(\p{L})/u, (_, prefix: string = '', first: string) =>
        prefix.replace(/^./, (letter) => letter.toUpperCase()).concat(first.toUpperCase()),
      );
  });
}

function isAcronym(word: string): boolean {
  return (
    ACRONYMS.has(word) ||
    (/^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !TITLE_CASE_ABBREVIATIONS.has(word))
  );
}
