import type { SiteForecast } from '~/features/forecast';

/** Names what a plan lacks after a failed request. Of the flow reply, a plan needs only slack. */
export function describeMissingData(failedEndpoints: SiteForecast['failedEndpoints']): string {
  const lacksTides = failedEndpoints.includes('tides');
  const lacksLight = failedEndpoints.includes('sunMoon');
  if (lacksTides && lacksLight) return 'tides or light';
  if (lacksTides) return 'tides';
  return lacksLight ? 'sun times' : 'slack times';
}
