import { z } from 'zod';

const ROUTE_TYPES_FORM = 'comma-separated route types, such as 0,2,100-117';

function expandRange(range: string): number[] {
  const [first, last = first] = range.split('-').map(Number) as [number, number?];
  return Array.from({ length: last - first + 1 }, (_, step) => first + step);
}

const HEADER_LINE = /^([\w!#$%&'*+.^`|~-]+)\s*:\s*([\x20-\x7e]+)$/;

/** `Name: value`, one a line. */
const headerLines = z
  .string()
  .transform((text) => text.split(/[\r\n]+/).flatMap((line) => line.trim() || []))
  .refine((lines) => lines.every((line) => HEADER_LINE.test(line)), 'give one "Name: value" a line')
  .transform((lines): Record<string, string> =>
    Object.fromEntries(lines.map((line) => HEADER_LINE.exec(line)!.slice(1))),
  );

export const operatorSettingsSchema = z.object({
  OPERATOR: z.enum(['gtfs', 'mnr', 'njt'], 'required; one of gtfs, mnr, njt'),
  GTFS_SOURCE: z.string().optional(),
  /** The zip to use when the timetable is a zip of several zips. */
  GTFS_INNER_ZIP: z.string().optional(),
  /** The GTFS route types to serve, such as `0,2,100-117`. */
  ROUTE_TYPES: z
    .string()
    .transform((list) => list.split(',').flatMap((item) => item.trim() || []))
    .pipe(z.array(z.string().regex(/^\d{1,4}(-\d{1,4})?$/, ROUTE_TYPES_FORM)))
    .transform((items) => items.flatMap(expandRange))
    .refine((types) => types.length > 0, ROUTE_TYPES_FORM)
    .optional(),
  GTFS_RT_SOURCES: z
    .string()
    .transform((list) => list.split(',').flatMap((source) => source.trim() || []))
    .optional(),
  /** The least time to change trains where the timetable gives none. */
  CHANGE_MINUTES: z.coerce.number().min(0).max(180).default(5),
  FEED_HEADERS: headerLines.optional(),
  POLL_SECONDS: z.coerce.number().positive().default(15),
  NJT_USERNAME: z.string().optional(),
  NJT_PASSWORD: z.string().optional(),
  NJT_RAILDATA_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://raildata.njtransit.com/api/TrainData'),
});
