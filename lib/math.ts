export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Rounds to `decimals` digits and never returns -0, which would print as "-0". */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}

export function interpolateLinear(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
