import { standardDialect } from '../domain/timetable/dialect';
import { mnrDialect } from './mnr/timetable-dialect';
import { njtDialect } from './njt/timetable-dialect';

/** Profiles refer to these by name, since a name can be sent to the thread that reads the feed. */
export const timetableDialects = { standard: standardDialect, mnr: mnrDialect, njt: njtDialect };

export type DialectName = keyof typeof timetableDialects;
