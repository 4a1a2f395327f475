import { z } from 'zod';

/** A stop of a run: its station and its `seq`. */
const stopKey = z.tuple([z.string(), z.number()]);
export type StopKey = z.infer<typeof stopKey>;

/** More than a search gives, since a way on is added to the legs already ridden. */
const MAX_LEGS = 12;

/** The first and last stations, then each leg's `tripId` and two stops. */
const connectionKey = z.tuple([
  z.string(),
  z.string(),
  z
    .array(z.tuple([z.string(), stopKey, stopKey]))
    .min(1)
    .max(MAX_LEGS),
]);
export type ConnectionKey = z.infer<typeof connectionKey>;

/** The id holds the whole connection, so any backend can check it, also after a restart. */
export function encodeConnectionId(key: ConnectionKey): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

export function decodeConnectionId(id: string): ConnectionKey | undefined {
  try {
    return connectionKey.parse(JSON.parse(Buffer.from(id, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
