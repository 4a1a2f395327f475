const jsonCache = new WeakMap<object, string>();

function isShared(item: unknown): item is object {
  return typeof item === 'object' && item !== null && Object.isFrozen(item);
}

function itemJson(item: unknown): string {
  if (!isShared(item)) return JSON.stringify(item);
  let json = jsonCache.get(item);
  if (json === undefined) jsonCache.set(item, (json = JSON.stringify(item)));
  return json;
}

/**
 * `JSON.stringify({ data })`. Writing it costs more than working a board out, so a frozen item of
 * one of its lists, which is how replies share a row, is written only once.
 */
export function replyJson(data: object): string {
  const fields: string[] = [];
  for (const [name, value] of Object.entries(data)) {
    if (value === undefined) continue;
    const shared = Array.isArray(value) && isShared(value[0]);
    fields.push(`"${name}":${shared ? `[${value.map(itemJson).join()}]` : JSON.stringify(value)}`);
  }
  return `{"data":{${fields.join()}}}`;
}
