import { interpolateLinear } from '~/lib/math';

/** A repeatable pseudo-random number in `[0, 1)`, independent for each `channel` and `index`. */
export function getRandomFraction(channel: number, index: number): number {
  let state = Math.imul(index, 0x9e3779b1) ^ Math.imul(channel + 1, 0x7f4a7c15);
  state = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
  state = Math.imul(state ^ (state >>> 13), 0xc2b2ae35);
  return ((state ^ (state >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth value noise in `[-1, 1]`, with a new random value at each integer `position`. */
export function getNoise(channel: number, position: number): number {
  const index = Math.floor(position);
  const easedFraction = (1 - Math.cos(Math.PI * (position - index))) / 2;
  const from = getRandomFraction(channel, index);
  const to = getRandomFraction(channel, index + 1);
  return 2 * interpolateLinear(from, to, easedFraction) - 1;
}
