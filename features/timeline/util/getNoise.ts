/** A repeatable pseudo-random number in `[0, 1)`, so that stars and clouds stay put on a redraw. */
export function getNoise(seed: number): number {
  // The multipliers are those of MurmurHash3's finaliser.
  let hash = Math.imul(seed ^ (seed >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}
