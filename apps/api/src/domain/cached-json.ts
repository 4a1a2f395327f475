const JSON_TEXT = Symbol('JSON text');

/**
 * Freezes an item that many replies share, such as a board's row, and writes its JSON once. The text
 * is a hidden property, since a `WeakMap` of a rush hour's rows stalls the garbage collector.
 */
export function withCachedJson<Item extends object>(item: Item): Item {
  return Object.freeze(Object.defineProperty(item, JSON_TEXT, { value: JSON.stringify(item) }));
}

export function cachedJsonOf(item: unknown): string | undefined {
  return (item as { [JSON_TEXT]?: string } | null | undefined)?.[JSON_TEXT];
}
