import type { Area } from '../model/area';

/** The country's name, unless the area is the whole country and already carries it. */
export function getCountryQualifier(area: Area): string | undefined {
  return area.name === area.countryName ? undefined : area.countryName;
}
