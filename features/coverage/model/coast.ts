import type { MultiPolygon } from 'geojson';

/** How far from the nearest coast point a position on land still belongs to its area. */
export const MAX_INLAND_KM = 40;

/** The same limit for a position at sea. */
export const MAX_OFFSHORE_KM = 200;

export const KM_PER_LATITUDE_DEG = 111;

const BAND_HEIGHT_DEG = 1;

export function getBandIndex(lat: number): number {
  return Math.floor((lat + 90) / BAND_HEIGHT_DEG);
}

/** The coast points in one band of latitude, as parallel arrays in ascending order of longitude. */
export interface CoastBand {
  lons: number[];
  lats: number[];
  /** Indexes into `CoastFile.areaCodes`. */
  areaIndexes: number[];
}

/** The contents of data/coverage/coast.json, which `npm run build:coast` writes. */
export interface CoastFile {
  /** `null` is for coasts that the guide does not cover, which stop a neighbour's area spreading. */
  areaCodes: (string | null)[];
  /** Indexed by `getBandIndex`. */
  bands: CoastBand[];
  land: MultiPolygon;
}
