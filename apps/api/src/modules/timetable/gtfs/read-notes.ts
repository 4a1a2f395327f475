import type { Dialect, FootnoteMeaning } from '../../../domain/timetable/dialect';
import { NO_INDEX } from '../../../domain/timetable/packed';
import type { StopTimeDetails } from '../../../domain/timetable/timetable';
import type { FeedTables } from './tables';

/** The footnotes by id. `notes.txt` is not part of GTFS, but several railways publish one. */
export async function readFootnotes(
  tables: FeedTables,
  dialect: Dialect,
): Promise<Map<string, FootnoteMeaning>> {
  const notes = new Map(dialect.notes);
  await tables.readExtra('notes.txt', ['note_id'], (row) => {
    const id = row.required('note_id');
    const text = row.name('note_desc') || row.name('note_text') || row.name('note_title');
    if (text) notes.set(id, { ...dialect.notes.get(id), text });
  });
  return notes;
}

/** Stores each distinct `StopTimeDetails` once. */
export class StopTimeDetailsPool {
  readonly all: StopTimeDetails[] = [];
  /** By note and track: the index for an ordinary stop, and the one for a flag stop. */
  private readonly indexes = new Map<FootnoteMeaning | undefined, Map<string | null, number[]>>();

  indexOf(
    plannedTrack: string | null,
    note: FootnoteMeaning | undefined,
    flagStop: boolean,
  ): number {
    if (!plannedTrack && !note && !flagStop) return NO_INDEX;
    const byTrack = this.indexes.get(note) ?? this.indexes.set(note, new Map()).get(note)!;
    const pair = byTrack.get(plannedTrack) ?? byTrack.set(plannedTrack, []).get(plannedTrack)!;
    return (pair[Number(flagStop)] ??=
      this.all.push({
        plannedTrack,
        flagStop,
        notes: note ? [note.text] : [],
        mayLeaveEarly: note?.mayLeaveEarly ?? false,
      }) - 1);
  }
}
