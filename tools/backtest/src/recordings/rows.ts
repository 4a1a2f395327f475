import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

/** The rows of a CSV file, by column name. */
export async function readRows<Column extends string>(
  path: string,
): Promise<Record<Column, string>[]> {
  const text = await readFile(path, 'utf8');
  return Papa.parse<Record<Column, string>>(text, { header: true, skipEmptyLines: true }).data;
}
