import type { MultiPolygon } from 'geojson';

/** How far from the nearest coast point a position on land still belongs to its area. */
export const MAX_INLAND_KM = 40;

/** The same limit for a position at sea. */
export const MAX_OFFSHORE_KM = 200;

export interface CoastSection {
  /** `null` for coasts that the guide does not cover, which stop a neighbour's area spreading. */
  areaCode: string | null;
  points: [lon: number, lat: number][];
}

/** The contents of data/coverage/coast.json, which `npm run build:coast` writes. */
export interface CoastFile {
  sections: CoastSection[];
  land: MultiPolygon;
}
