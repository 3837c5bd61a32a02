import { readSeasonFiles } from '~/data/guide';
import type { Area } from '~/features/coverage';
import { createLazyGetter } from '~/lib/createLazyGetter';
import type { Language } from '../model/language';
import type { Season, ZoneSeasons } from '../model/season';
import type { Species } from '../model/species';

export interface AreaSeason {
  area: Area;
  season: Season;
}

const loadSeasonsByZone = createLazyGetter(() => readSeasonFiles() as Record<string, ZoneSeasons>);

/** `null` if the guide does not list `species` in `area`. */
export function getSeason(species: Species, area: Area): Season | null {
  const entry = loadSeasonsByZone()[area.zone]?.[species.id];
  const areaMonths = entry?.areas?.[area.code];
  if (!entry || areaMonths === null) return null;
  const prime = entry.prime ?? species.prime;
  return {
    months: areaMonths ?? entry.months,
    prime: prime?.tide || prime?.light ? prime : null,
    localName: area.language ? species.names[area.language as Language]?.[0] : entry.englishName,
  };
}

/** Those of `areas` that list `species`, in the same order. */
export function listAreaSeasons(species: Species, areas: readonly Area[]): AreaSeason[] {
  return areas.flatMap(area => {
    const season = getSeason(species, area);
    return season ? [{ area, season }] : [];
  });
}

export function countAreaSpecies(area: Area): number {
  const entries = Object.values(loadSeasonsByZone()[area.zone] ?? {});
  return entries.filter(entry => entry.areas?.[area.code] !== null).length;
}

/** The number of zones that list each species, by id. */
export function countZonesBySpecies(): Map<string, number> {
  const zoneCounts = new Map<string, number>();
  for (const speciesId of Object.values(loadSeasonsByZone()).flatMap(Object.keys)) {
    zoneCounts.set(speciesId, (zoneCounts.get(speciesId) ?? 0) + 1);
  }
  return zoneCounts;
}
