const PHASE_NAMES = [
  'New moon',
  'Waxing crescent',
  'First quarter',
  'Waxing gibbous',
  'Full moon',
  'Waning gibbous',
  'Last quarter',
  'Waning crescent',
] as const;

/** A day either side of new, full or a quarter, as a fraction of the 29.5-day cycle. */
const PRINCIPAL_PHASE_RADIUS = 1 / 29.5;

export function describeMoonPhase(phase: number): string {
  const nearestQuarter = Math.round(phase * 4);
  const isPrincipal = Math.abs(phase - nearestQuarter / 4) <= PRINCIPAL_PHASE_RADIUS;
  const index = isPrincipal ? nearestQuarter * 2 : Math.floor(phase * 4) * 2 + 1;
  return PHASE_NAMES[index] ?? PHASE_NAMES[0];
}

/**
 * SVG path data for the lit part of a moon of `radius` centred on the origin. A waxing moon is lit
 * on the right north of the equator, and on the left south of it.
 */
export function getLitMoonPath(phase: number, latitude: number, radius: number): string {
  const isLitOnRight = phase < 0.5 === latitude >= 0;
  const terminatorX = radius * Math.cos(2 * Math.PI * phase);
  const isCrescent = terminatorX > 0;
  const limbSweep = isLitOnRight ? 1 : 0;
  const terminatorSweep = isLitOnRight === isCrescent ? 0 : 1;
  return [
    `M 0 ${-radius}`,
    `A ${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`,
    `A ${Math.abs(terminatorX).toFixed(2)} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`,
    'Z',
  ].join(' ');
}
