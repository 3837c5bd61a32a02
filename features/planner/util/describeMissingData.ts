import type { Plan } from './buildPlan';

/** Names what the plan's unknown days lack. A plan has no days until a reply arrives. */
export function describeMissingData({ days }: Plan): string {
  const unknownDays = days.filter(day => day.fill === 'unknown');
  const lacksTides = unknownDays.some(day => !day.hasData.tide);
  const lacksLight = unknownDays.some(day => !day.hasData.light);

  if (days.length === 0 || (lacksTides && lacksLight)) return 'tides or light';
  if (lacksTides) return 'tides';
  return lacksLight ? 'sun times' : 'slack times';
}
