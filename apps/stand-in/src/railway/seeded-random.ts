/** Everything that looks random about the railway follows from this. */
const SEED = 'larkhaven';

/**
 * A number from 0 up to 1 that depends only on its keys, so that any run of any day can be worked
 * out alone and comes out the same each time. FNV-1a, then MurmurHash3's final mix.
 */
export function seededRandom(...keys: (string | number)[]): number {
  const text = `${SEED}/${keys.join('/')}`;
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function seededPick<T>(choices: readonly T[], ...keys: (string | number)[]): T {
  return choices[Math.floor(seededRandom(...keys) * choices.length)]!;
}
