import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { MINUTE_MS } from '@rail/api/domain/runs/freshness';
import { calendarDate } from '@rail/shared/schemas/envelope';
import Papa from 'papaparse';

const COLUMNS = [
  'date',
  'train',
  'line',
  'seq',
  'station',
  'planned',
  'arrival_delay',
  'departure_delay',
  'planned_track',
  'track',
  'skipped',
] as const;
type Column = (typeof COLUMNS)[number];

const ISO_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?)(?:Z|[+-]\d\d:?\d\d)$/;

/** One row of the file. Times are milliseconds since 1970. */
export interface RealStop {
  seq: number;
  station: string;
  planned: number;
  arrived: number;
  left: number;
  plannedTrack: string | null;
  track: string | null;
  skipped: boolean;
}

export interface RealRun {
  date: string;
  train: string;
  line: string;
  /** How far the local clock is ahead of UTC in its first row. */
  utcOffsetMs: number;
  stops: RealStop[];
}

type Row = (column: Column) => string;

function invalid(row: Row, column: Column, expected: string): never {
  throw new Error(`${column} is "${row(column)}", not ${expected}`);
}

function readStop(row: Row): RealStop {
  const numberIn = (column: Column): number | undefined => {
    if (!row(column)) return undefined;
    const value = Number(row(column));
    return Number.isFinite(value) ? value : invalid(row, column, 'a number');
  };
  const planned = ISO_TIME.test(row('planned')) ? Date.parse(row('planned')) : NaN;
  if (Number.isNaN(planned)) invalid(row, 'planned', 'a time such as 2025-10-01T00:02+02:00');
  const skipped = numberIn('skipped');
  if (skipped !== 0 && skipped !== 1) invalid(row, 'skipped', '0 or 1');
  const [arrivalDelay, departureDelay] = [numberIn('arrival_delay'), numberIn('departure_delay')];
  return {
    seq: numberIn('seq') ?? invalid(row, 'seq', 'a number'),
    station: row('station') || invalid(row, 'station', 'a name'),
    planned,
    arrived: planned + (arrivalDelay ?? departureDelay ?? 0) * MINUTE_MS,
    left: planned + (departureDelay ?? arrivalDelay ?? 0) * MINUTE_MS,
    plannedTrack: row('planned_track') || null,
    track: row('track') || null,
    skipped: skipped === 1,
  };
}

function readRun(row: Row): RealRun {
  if (!calendarDate.safeParse(row('date')).success)
    invalid(row, 'date', 'a date such as 2025-10-01');
  const [, day, time] = ISO_TIME.exec(row('planned'))!;
  return {
    date: row('date'),
    train: row('train') || invalid(row, 'train', 'a train number'),
    line: row('line'),
    utcOffsetMs: Date.parse(`${day}T${time}Z`) - Date.parse(row('planned')),
    stops: [],
  };
}

/** The runs in a CSV text with a row for each stop, in order of date and start. */
export function parseRuns(text: string): RealRun[] {
  const runs = new Map<string, RealRun>();
  // One copy of each name, so that the replay's many comparisons are of pointers.
  const stations = new Map<string, string>();
  let header: Map<string, number> | undefined;
  let rowNumber = 0;

  function addRow(fields: string[]): void {
    if (!header) {
      header = new Map(fields.map((name, index) => [name.trim().toLowerCase(), index]));
      const missing = COLUMNS.filter((column) => !header!.has(column));
      if (missing.length > 0) throw new Error(`the header lacks ${missing.join(', ')}`);
      return;
    }
    const row: Row = (column) => fields[header!.get(column)!]?.trim() ?? '';
    const stop = readStop(row);
    const name = stop.station.normalize();
    stop.station = stations.get(name) ?? stations.set(name, name).get(name)!;
    const key = `${row('date')} ${row('train')}`;
    (runs.get(key) ?? runs.set(key, readRun(row)).get(key)!).stops.push(stop);
  }

  try {
    Papa.parse<string[]>(text, {
      skipEmptyLines: 'greedy',
      step: ({ data }) => {
        rowNumber += 1;
        addRow(data);
      },
    });
  } catch (cause) {
    throw new Error(`Row ${rowNumber}: ${(cause as Error).message}.`, { cause });
  }
  if (runs.size === 0) throw new Error('It holds no runs.');
  for (const { stops } of runs.values()) stops.sort((a, b) => a.seq - b.seq);
  return [...runs.values()].sort(
    (a, b) => Date.parse(a.date) - Date.parse(b.date) || a.stops[0]!.planned - b.stops[0]!.planned,
  );
}

export async function readRunsFile(path: string): Promise<RealRun[]> {
  try {
    const bytes = await readFile(path);
    const utf8 = new TextDecoder('utf-8', { fatal: true });
    return parseRuns(utf8.decode(/\.gz$/i.test(path) ? gunzipSync(bytes) : bytes));
  } catch (cause) {
    throw new Error(`${path} cannot be read. ${(cause as Error).message}`, { cause });
  }
}
