import { foldText } from '~/lib/text';
import type { Area } from '../model/area';

export interface CountryGroup {
  countryName: string;
  areas: Area[];
}

export interface RegionGroup {
  region: string;
  countries: CountryGroup[];
}

function groupByCountry(areas: readonly Area[]): CountryGroup[] {
  return [...new Set(areas.map(area => area.countryName))].sort().map(countryName => ({
    countryName,
    areas: areas.filter(area => area.countryName === countryName),
  }));
}

/** Regions in the order of `areas`, each with its countries in alphabetical order. */
export function groupByRegion(areas: readonly Area[]): RegionGroup[] {
  return [...new Set(areas.map(area => area.region))].map(region => ({
    region,
    countries: groupByCountry(areas.filter(area => area.region === region)),
  }));
}

/** The areas whose name, country or region contains every word of `query`. */
export function searchAreas(areas: readonly Area[], query: string): Area[] {
  const words = foldText(query).split(' ');
  return areas.filter(area => {
    const searchKey = foldText(`${area.name} ${area.countryName} ${area.region}`);
    return words.every(word => searchKey.includes(word));
  });
}

export function countCountries(areas: readonly Area[]): number {
  return new Set(areas.map(area => area.country)).size;
}
