/** Samples used on each side of the position. */
export const STENCIL_RADIUS = 3;

/** Barycentric weights of six equally spaced nodes: alternating binomial coefficients. */
const WEIGHTS = [1, -5, 10, -10, 5, -1];

/** The value at a fractional index, by Lagrange interpolation through the six nearest samples. */
export function interpolateSamples(samples: readonly number[], position: number): number {
  if (Number.isInteger(position)) return samples[position] ?? NaN;
  const firstIndex = Math.ceil(position) - STENCIL_RADIUS;
  let weightedSum = 0;
  let weightSum = 0;
  for (let node = 0; node < WEIGHTS.length; node += 1) {
    const weight = (WEIGHTS[node] ?? NaN) / (position - firstIndex - node);
    weightedSum += weight * (samples[firstIndex + node] ?? NaN);
    weightSum += weight;
  }
  return weightedSum / weightSum;
}
