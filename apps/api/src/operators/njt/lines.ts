/** A line's id is its RailData code. These are the short names that the timetables give it. */
const SHORT_NAMES: Record<string, string[]> = {
  NE: ['NEC'],
  NC: ['NJCL', 'NJCLL'],
  ME: ['MNE'],
  GS: ['MNEG'],
  MC: ['BNTN', 'BNTNM', 'MNBTN'],
  ML: ['MNBN', 'MNBNP', 'MAIN'],
  BC: ['BERG'],
  PV: ['PASC'],
  RV: ['RARV'],
  AC: ['ATLC', 'ACRL'],
  PR: ['PRIN'],
  SL: ['BMGM', 'MRL'],
};

export function lineOfShortName(shortName: string): string {
  return Object.keys(SHORT_NAMES).find((id) => SHORT_NAMES[id]!.includes(shortName)) ?? shortName;
}
