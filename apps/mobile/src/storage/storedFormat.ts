import type { ZodType } from 'zod';

/** Every version of one kind of stored record. A released version's schema is never edited. */
export interface StoredFormat<Value> {
  /** The version to write beside new records. */
  version: number;
  /** Checks a record against its own version's schema and upgrades it. Throws if it does not fit. */
  parse(data: unknown, version: number): Value;
  /** Adds the next version, with the step that leads to it. */
  next<Next>(schema: ZodType<Next>, upgrade: (older: Value) => NoInfer<Next>): StoredFormat<Next>;
}

function formatAt<Value>(
  version: number,
  schema: ZodType<Value>,
  parseOther: StoredFormat<Value>['parse'],
): StoredFormat<Value> {
  const parse = (data: unknown, stored: number): Value =>
    stored === version ? schema.parse(data) : parseOther(data, stored);
  return {
    version,
    parse,
    next: (nextSchema, upgrade) =>
      formatAt(version + 1, nextSchema, (data, stored) => upgrade(parse(data, stored))),
  };
}

/** Starts a format at version 1. */
export function storedFormat<Value>(schema: ZodType<Value>): StoredFormat<Value> {
  return formatAt(1, schema, (_data, stored) => {
    throw new Error(`This app cannot read version ${stored} of a stored record.`);
  });
}
