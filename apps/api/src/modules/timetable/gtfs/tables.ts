import { createHash } from 'node:crypto';
import { BadRows, RowError } from './bad-rows';
import { readCsv } from './csv';
import type { FeedFiles } from './feed-files';
import { GTFS_FEED_LIMITS } from './limits';
import { GtfsRow } from './row';

const LONG_TABLES = ['stop_times.txt', 'shapes.txt'];

/** A handler that throws a `RowError` has its row reported and left out. */
type RowHandler = (row: GtfsRow) => void;

const isFilled = (field: string): boolean => field.trim() !== '';

/** Reads a feed's tables by column name, and keeps a digest of all that it has read. */
export class FeedTables {
  readonly badRows = new BadRows();
  private readonly hash = createHash('sha256');

  constructor(private readonly files: FeedFiles) {}

  /** The same for the same tables and options, whether they came in a folder or a zip. */
  digest(options: unknown): string {
    return this.hash.update(JSON.stringify(options)).digest('hex').slice(0, 12);
  }

  async read(file: string, requiredColumns: string[], onRow: RowHandler): Promise<void> {
    if (!this.files.has(file)) throw new Error(`${file} is missing.`);
    const rows = await this.readIfPresent(file, requiredColumns, onRow);
    if (rows === 0) throw this.badRows.refusal(`${file} has no rows that can be used.`);
  }

  /** For a table that trains run without. Even wrong headings cost only the table. */
  async readExtra(file: string, requiredColumns: string[], onRow: RowHandler): Promise<void> {
    await this.readIfPresent(file, requiredColumns, onRow, false).catch((error: unknown) => {
      if (!(error instanceof RowError)) throw error;
      this.badRows.add(error, false);
    });
  }

  /** Gives the number of good rows. */
  async readIfPresent(
    file: string,
    requiredColumns: string[],
    onRow: RowHandler,
    isEssential = true,
  ): Promise<number> {
    const maxLines = LONG_TABLES.includes(file)
      ? GTFS_FEED_LIMITS.longTableLines
      : GTFS_FEED_LIMITS.tableLines;
    let row: GtfsRow | undefined;
    let width = 0;
    let rows = 0;
    await readCsv(file, this.hashed(file), (fields, line, hasStrayQuote) => {
      if (line > maxLines) throw new RowError(file, line, `the limit is ${maxLines} lines`);
      if (!fields.some(isFilled)) return;
      if (!row) {
        row = new GtfsRow(file, findColumns(file, line, fields, requiredColumns), this.badRows);
        width = fields.length;
        return;
      }
      row.fields = fields;
      row.line = line;
      try {
        if (hasStrayQuote) {
          const error = row.error('a quote is out of place. Quote the field and double the quote');
          // With one field for each heading, no column has shifted.
          if (fields.length !== width) throw error;
          this.badRows.add(error, false);
        }
        if (fields.length > width && fields.slice(width).some(isFilled)) {
          throw row.error(
            `${fields.length} fields under ${width} headings. Quote any with a comma`,
          );
        }
        onRow(row);
        rows += 1;
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        this.badRows.add(error, isEssential);
      }
    });
    return rows;
  }

  private async *hashed(file: string): AsyncGenerator<Buffer> {
    for await (const chunk of this.files.get(file)?.open() ?? []) {
      this.hash.update(chunk);
      yield chunk;
    }
  }
}

function findColumns(
  file: string,
  line: number,
  header: string[],
  requiredColumns: string[],
): Map<string, number> {
  const names = header.map((name) => name.trim().toLowerCase());
  const missing = requiredColumns.find((name) => !names.includes(name));
  if (missing) throw new RowError(file, line, `the comma-separated headings lack ${missing}`);
  const repeated = names.find((name, at) => name && names.indexOf(name) < at);
  if (repeated)
    throw new RowError(file, line, `the heading ${repeated.slice(0, 60)} is there twice`);
  return new Map(names.map((name, at) => [name, at]));
}
