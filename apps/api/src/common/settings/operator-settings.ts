import { z } from 'zod';

export const operatorSettings = z.object({
  OPERATOR: z.enum(['gtfs', 'mnr', 'njt'], 'required; one of gtfs, mnr, njt'),
  GTFS_SOURCE: z.string().optional(),
  /** The zip to use when the timetable is a zip of several zips. */
  GTFS_INNER_ZIP: z.string().optional(),
  GTFS_RT_SOURCES: z
    .string()
    .transform((list) => list.split(',').flatMap((source) => source.trim() || []))
    .optional(),
  POLL_SECONDS: z.coerce.number().positive().default(15),
  NJT_USERNAME: z.string().optional(),
  NJT_PASSWORD: z.string().optional(),
  NJT_RAILDATA_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://raildata.njtransit.com/api/TrainData'),
});
