import { cachedJsonOf } from '../../domain/cached-json';

const isSharedList = (value: unknown): boolean => Array.isArray(value) && !!cachedJsonOf(value[0]);

/** Such as a connection, whose legs are shared. */
const hasSharedList = (item: unknown): item is object =>
  item?.constructor === Object && Object.values(item).some(isSharedList);

function listJson(items: unknown[]): string {
  if (!isSharedList(items) && !hasSharedList(items[0])) return JSON.stringify(items);
  let json = '';
  for (const item of items) {
    if (json) json += ',';
    json += cachedJsonOf(item) ?? (hasSharedList(item) ? objectJson(item) : JSON.stringify(item));
  }
  return `[${json}]`;
}

function objectJson(object: object): string {
  let json = '';
  for (const name in object) {
    const value: unknown = object[name as keyof object];
    if (value === undefined) continue;
    if (json) json += ',';
    json += `"${name}":${Array.isArray(value) ? listJson(value) : JSON.stringify(value)}`;
  }
  return `{${json}}`;
}

/**
 * `JSON.stringify({ data })`. Writing it costs more than working a board out, so an item of one of
 * its lists that is marked `withCachedJson` is not written again.
 */
export function stringifyReply(data: object): string {
  return `{"data":${objectJson(data)}}`;
}
