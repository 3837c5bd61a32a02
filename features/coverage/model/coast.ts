import type { MultiPolygon } from 'geojson';

/** How far from the nearest coast point a position on land still belongs to its area. */
export const MAX_INLAND_KM = 40;

/** The same limit for a position at sea. */
export const MAX_OFFSHORE_KM = 200;

export const KM_PER_LATITUDE_DEG = 111;

const BAND_HEIGHT_DEG = 5;

export function getBandIndex(lat: number): number {
  return Math.floor((lat + 90) / BAND_HEIGHT_DEG);
}

export interface CoastSection {
  /** `null` for coasts that the guide does not cover, which stop a neighbour's area spreading. */
  areaCode: string | null;
  points: [lon: number, lat: number][];
}

/** The contents of data/coverage/coast.json, which `npm run build:coast` writes. */
export interface CoastFile {
  /** Indexed by `getBandIndex`, so that a look-up indexes only the coast near its latitude. */
  bands: CoastSection[][];
  land: MultiPolygon;
}
