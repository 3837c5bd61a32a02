import type { ComfortRating, WindAgainstTide } from './comfort';
import type { Light } from './light';
import type { TideSize, TideState } from './tide';

export const COMFORT_LABELS: Record<ComfortRating, string> = {
  settled: 'Settled',
  mixed: 'Mixed',
  rough: 'Rough',
};

/** A flat line, one wave and two waves, so that no rating depends on colour. */
export const COMFORT_GLYPHS: Record<ComfortRating, string> = {
  settled: '—',
  mixed: '~',
  rough: '≈',
};

export const WIND_AGAINST_TIDE_LABELS: Record<WindAgainstTide, string> = {
  lumpy: 'Lumpy',
  steep: 'Steep',
};

export const LIGHT_LABELS: Record<Light, string> = {
  dawn: 'Dawn',
  dusk: 'Dusk',
  dark: 'Dark',
  daylight: 'Daylight',
};

export const TIDE_STATE_LABELS: Record<TideState, string> = {
  flood: 'Flood',
  ebb: 'Ebb',
  slack: 'Slack',
};

export const TIDE_SIZE_LABELS: Record<TideSize, string> = {
  springs: 'Springs',
  mid: 'Mid',
  neaps: 'Neaps',
};
