/**
 * Binary search for the first of `start + resolution`, `start + 2 * resolution`, ... at which
 * `isBefore` is false. It is assumed true at `start` and false at `end`, and evaluated at neither.
 */
export function findBoundary(
  { start, end }: { start: number; end: number },
  resolution: number,
  isBefore: (value: number) => boolean,
): number {
  let lowStep = 0;
  let highStep = Math.ceil((end - start) / resolution);
  while (highStep - lowStep > 1) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (isBefore(start + middleStep * resolution)) lowStep = middleStep;
    else highStep = middleStep;
  }
  return start + highStep * resolution;
}
