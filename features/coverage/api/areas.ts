import { readAreasFile, readCountriesFile } from '~/data/coverage';
import { createLazyGetter } from '~/lib/createLazyGetter';
import type { Area, AreaEntry } from '../model/area';

/** Every covered area, grouped by region. Tests validate the bundled files, so this does not. */
export const listAreas = createLazyGetter((): readonly Area[] => {
  const countryNames = readCountriesFile() as Record<string, string>;
  return (readAreasFile() as AreaEntry[]).map(entry => ({
    ...entry,
    countryName: countryNames[entry.country] ?? entry.country,
  }));
});

export function getArea(areaCode: string | null): Area | null {
  return listAreas().find(area => area.code === areaCode) ?? null;
}
