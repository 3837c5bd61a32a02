export const HOUR_WIDTH = 28;
export const GUTTER_WIDTH = 56;

/** The scene is recorded in tiles this wide, and a frame draws only those in view. */
export const TILE_WIDTH = 12 * HOUR_WIDTH;

export const MIN_SKY_HEIGHT = 150;

export const ROW_HEIGHTS = {
  hours: 24,
  comfort: 30,
  rain: 30,
  temperature: 24,
  wind: 42,
  gusts: 24,
  swell: 38,
  flow: 56,
};

export interface Row {
  top: number;
  height: number;
}

export const WEATHER_ROW_NAMES = [
  'comfort',
  'rain',
  'temperature',
  'wind',
  'gusts',
  'swell',
] as const;

export type DataRowName = (typeof WEATHER_ROW_NAMES)[number] | 'flow';

export interface SceneLayout {
  height: number;
  hours: Row;
  sky: Row;
  /** The rows under the sky, from top to bottom. */
  dataRows: (Row & { name: DataRowName })[];
}
