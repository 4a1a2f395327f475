import Papa from 'papaparse';
import { LIMITS } from './limits';

export function lineError(file: string, line: number, problem: string): Error {
  return new Error(`${file} line ${line}: ${problem}.`);
}

/** A quoted field with its padding, or else a quote that belongs to none. */
const QUOTED = /(?<=^|[,\n])[^\S\n]*("[^"]*(?:""[^"]*)*")[^\S\n]*(?=[,\n]|$)|"/g;

const count = (text: string, character: string): number => text.split(character).length - 1;

/** Streams a CSV file's rows, each with the line that it starts on. */
export async function readCsv(
  file: string,
  bytes: AsyncIterable<Buffer>,
  onRow: (fields: string[], line: number) => void,
): Promise<void> {
  // One parser for the file: `Papa.parse` makes a new one each time, whose rows outlive their use.
  const parser = new Papa.Parser({ delimiter: ',', newline: '\n' });
  let line = 1;

  function parse(rows: string): void {
    const quoted = rows.includes('"');
    // Papa Parse reads a quote after a space, or a lone one, as text, which shifts the columns.
    const unpadded = !quoted
      ? rows
      : rows.replace(QUOTED, (_, field: string | undefined, at: number) => {
          if (field) return field;
          const problem = 'a quote is out of place. Quote the whole field and double the quote';
          throw lineError(file, line + count(rows.slice(0, at), '\n'), problem);
        });
    const { data } = parser.parse(unpadded, 0, false) as Papa.ParseResult<string[]>;
    for (const fields of data) {
      onRow(fields, line);
      line += quoted ? 1 + count(fields.join(''), '\n') : 1;
    }
    if (data.length === 0) line += 1;
  }

  let rest = '';
  for await (const piece of decode(file, bytes)) {
    const text = (rest + piece).replace(/\r+\n|\r(?=[^\r])/g, '\n');
    const end = endOfWholeRows(text);
    if (end >= 0) parse(text.slice(0, end));
    rest = text.slice(end + 1);
    if (rest.length > LIMITS.rowCharacters) {
      const problem = `a quote is never closed, or the row is over ${LIMITS.rowCharacters} characters`;
      throw lineError(file, line, problem);
    }
  }
  parse(rest);
}

/** The last line break that is not inside quotes, or -1. */
function endOfWholeRows(text: string): number {
  let end = text.lastIndexOf('\n');
  let quotes = count(text.slice(0, end + 1), '"');
  while (quotes % 2 === 1) {
    const earlier = text.lastIndexOf('\n', end - 1);
    quotes -= count(text.slice(earlier + 1, end), '"');
    end = earlier;
  }
  return end;
}

async function* decode(file: string, bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  const utf8 = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) yield utf8.decode(chunk, { stream: true });
    yield utf8.decode();
  } catch (cause) {
    if ((cause as { code?: string }).code !== 'ERR_ENCODING_INVALID_ENCODED_DATA') throw cause;
    throw new Error(`${file} is not UTF-8 text. Save it as UTF-8.`, { cause });
  }
}
