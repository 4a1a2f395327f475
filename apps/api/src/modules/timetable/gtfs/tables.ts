import { createHash } from 'node:crypto';
import { lineError, readCsv } from './csv';
import type { FeedFiles } from './feed-files';
import { LIMITS } from './limits';
import { Row } from './row';

const LONG_TABLES = ['stop_times.txt', 'shapes.txt'];

const isFilled = (field: string): boolean => field.trim() !== '';

/** Reads a feed's tables by column name, and keeps a digest of all that it has read. */
export class FeedTables {
  private readonly hash = createHash('sha256');

  constructor(private readonly files: FeedFiles) {}

  /** The same for the same tables, whether they came in a folder or a zip. */
  digest(): string {
    return this.hash.digest('hex').slice(0, 12);
  }

  async read(file: string, requiredColumns: string[], onRow: (row: Row) => void): Promise<void> {
    if (!this.files.has(file)) throw new Error(`${file} is missing.`);
    if (!(await this.readIfPresent(file, requiredColumns, onRow)))
      throw new Error(`${file} has no rows.`);
  }

  /** Gives the number of rows. */
  async readIfPresent(
    file: string,
    requiredColumns: string[],
    onRow: (row: Row) => void,
  ): Promise<number> {
    const maxLines = LONG_TABLES.includes(file) ? LIMITS.longTableLines : LIMITS.tableLines;
    let row: Row | undefined;
    let width = 0;
    let rows = 0;
    await readCsv(file, this.hashed(file), (fields, line) => {
      if (line > maxLines) throw lineError(file, line, `the limit is ${maxLines} lines`);
      if (!fields.some(isFilled)) return;
      if (!row) {
        row = new Row(file, findColumns(file, line, fields, requiredColumns));
        width = fields.length;
        return;
      }
      row.fields = fields;
      row.line = line;
      if (fields.length > width && fields.slice(width).some(isFilled)) {
        throw row.error(`${fields.length} fields under ${width} headings. Quote any with a comma`);
      }
      onRow(row);
      rows += 1;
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
  if (missing) throw lineError(file, line, `the comma-separated headings lack ${missing}`);
  const repeated = names.find((name, at) => name && names.indexOf(name) < at);
  if (repeated) throw lineError(file, line, `the heading ${repeated.slice(0, 60)} is there twice`);
  return new Map(names.map((name, at) => [name, at]));
}
