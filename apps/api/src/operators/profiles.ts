import type { Settings } from '../common/settings/settings';
import type { DialectName } from './timetable-dialects';

/** Where an operator's data is, and which of its quirks apply. */
export interface Profile {
  timetableUrl?: string;
  dialect: DialectName;
}

export const profiles: Record<Settings['OPERATOR'], Profile> = {
  gtfs: { dialect: 'standard' },
  mnr: { timetableUrl: 'https://rrgtfsfeeds.s3.amazonaws.com/gtfsmnr.zip', dialect: 'standard' },
  njt: { timetableUrl: 'https://www.njtransit.com/rail_data.zip', dialect: 'njt' },
};
