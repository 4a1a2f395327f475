import type { Timetable } from '../../domain/timetable/timetable';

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

/** Messages name lines in words, and not always the same ones. */
const LINE_NAME_PATTERNS: Record<string, RegExp> = {
  NE: /northeast|^nec$/i,
  NC: /coast|^njcl$/i,
  ME: /morris|^m&e$/i,
  GS: /gladstone/i,
  MC: /montclair|boonton|^mobo$/i,
  ML: /\bmain\b|port jervis/i,
  BC: /bergen|port jervis/i,
  PV: /pascack/i,
  RV: /raritan/i,
  AC: /atl.* city/i,
  PR: /princeton/i,
  SL: /meadowlands/i,
};

export function lineCodesForName(name: string): string[] {
  return Object.keys(LINE_NAME_PATTERNS).filter((id) => LINE_NAME_PATTERNS[id]!.test(name));
}

/** The timetable's line for a RailData code. The public file counts Bergen County as Main Line. */
export function lineIdForCode({ lines }: Timetable, code: string): string | undefined {
  const has = (id: string): boolean => lines.some((line) => line.id === id);
  return (code === 'BC' ? ['BC', 'ML'] : [code]).find(has);
}
