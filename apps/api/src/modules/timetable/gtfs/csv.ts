import Papa from 'papaparse';
import { GTFS_FEED_LIMITS } from './limits';

const PIECE_BYTES = 32_768;
const QUOTED = String.raw`[^\S\n]*("[^"]*(?:""[^"]*)*")[^\S\n]*`;
const FIELD = `(?:${QUOTED}|[^",\\n]*)`;
/** A row whose quotes are all in place. */
const WELL_FORMED_ROW = new RegExp(`(?:${FIELD},)*${FIELD}\\n`, 'y');
const PADDED_FIELD = new RegExp(`(?<=^|[,\\n])${QUOTED}`, 'g');

/** `hasStrayQuote` marks a line that is not proper CSV, and was split at each of its commas. */
type RowHandler = (fields: string[], line: number, hasStrayQuote?: true) => void;

/** Streams a CSV file's rows, each with the line that it starts on. */
export async function readCsv(
  file: string,
  bytes: AsyncIterable<Buffer>,
  onRow: RowHandler,
): Promise<void> {
  let line = 1;

  function parseWellFormedRows(rows: string): void {
    if (!rows.includes('"')) return splitPlainRows(rows, (fields) => onRow(fields, line++));
    // Papa Parse reads a quote after a space as text, which shifts the columns.
    const unpadded = rows.replace(PADDED_FIELD, '$1');
    const { data } = Papa.parse<string[]>(unpadded, { delimiter: ',', newline: '\n' });
    // The last line break gives an empty row.
    for (const fields of data.slice(0, -1)) {
      onRow(fields, line);
      line += fields.join('').split('\n').length;
    }
  }

  /** Returns the end of the text, where more is needed to make a row of it. */
  function parse(text: string, isLast: boolean): string {
    for (let rest = text; ;) {
      const end = endOfWellFormedRows(rest);
      parseWellFormedRows(rest.slice(0, end));
      rest = rest.slice(end);
      if (!rest || (!isLast && rest.length <= GTFS_FEED_LIMITS.rowCharacters)) return rest;
      const lineEnd = rest.indexOf('\n');
      if (lineEnd < 0) {
        throw new Error(
          `${file} line ${line}: the row is over ${GTFS_FEED_LIMITS.rowCharacters} characters.`,
        );
      }
      const fields = rest.slice(0, lineEnd).split(',');
      onRow(
        fields.map((field) => field.trim().replace(/^"(.*?)"?$/, '$1')),
        line++,
        true,
      );
      rest = rest.slice(lineEnd + 1);
    }
  }

  let rest = '';
  for await (const piece of decode(file, bytes)) {
    rest = parse((rest + piece).replace(/\r+\n|\r(?=[^\r])/g, '\n'), false);
  }
  if (rest) parse(rest.endsWith('\n') ? rest : `${rest}\n`, true);
}

/** Text with no quote in it needs no parser. Each line ends with a line break. */
function splitPlainRows(text: string, onRow: (fields: string[]) => void): void {
  for (let start = 0, comma = text.indexOf(','); start < text.length;) {
    const end = text.indexOf('\n', start);
    const fields: string[] = [];
    for (; comma >= 0 && comma < end; comma = text.indexOf(',', start)) {
      fields.push(text.slice(start, comma));
      start = comma + 1;
    }
    fields.push(text.slice(start, end));
    onRow(fields);
    start = end + 1;
  }
}

/** Where the first row that is unfinished, or has a stray quote, starts. */
function endOfWellFormedRows(text: string): number {
  for (let end = 0; ; end = WELL_FORMED_ROW.lastIndex) {
    const quote = text.indexOf('"', end);
    if (quote < 0) return text.lastIndexOf('\n') + 1;
    const rowStart = text.lastIndexOf('\n', quote) + 1;
    WELL_FORMED_ROW.lastIndex = rowStart;
    if (!WELL_FORMED_ROW.test(text)) return rowStart;
  }
}

async function* decode(file: string, bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) {
      for (let at = 0; at < chunk.length; at += PIECE_BYTES) {
        yield utf8.decode(chunk.subarray(at, at + PIECE_BYTES), { stream: true });
      }
    }
    yield utf8.decode();
  } catch (cause) {
    if ((cause as { code?: string }).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw cause;
    throw new Error(`${file} is not UTF-8 text. Save it as UTF-8.`, { cause });
  }
}
