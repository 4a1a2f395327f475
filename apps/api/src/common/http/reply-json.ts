const jsonCache = new WeakMap<object, string>();

function isShared(item: unknown): item is object {
  return typeof item === 'object' && item !== null && Object.isFrozen(item);
}

const isSharedList = (value: unknown): boolean => Array.isArray(value) && isShared(value[0]);

/** Such as a connection, whose legs are shared. */
const hasSharedList = (item: unknown): item is object =>
  item?.constructor === Object && Object.values(item).some(isSharedList);

function itemJson(item: unknown): string {
  if (!isShared(item)) return hasSharedList(item) ? objectJson(item) : JSON.stringify(item);
  let json = jsonCache.get(item);
  if (json === undefined) jsonCache.set(item, (json = JSON.stringify(item)));
  return json;
}

function objectJson(object: object): string {
  const fields: string[] = [];
  for (const [name, value] of Object.entries(object)) {
    if (value === undefined) continue;
    const shared = Array.isArray(value) && (isShared(value[0]) || hasSharedList(value[0]));
    fields.push(`"${name}":${shared ? `[${value.map(itemJson).join()}]` : JSON.stringify(value)}`);
  }
  return `{${fields.join()}}`;
}

/**
 * `JSON.stringify({ data })`. Writing it costs more than working a board out, so a frozen item of
 * one of its lists, which is how replies share a row, is written only once.
 */
export function stringifyReply(data: object): string {
  return `{"data":${objectJson(data)}}`;
}
