import type { MarkHour } from '~/features/conditions';
import type { SiteConditions } from '~/features/forecast';
import type { Formatter } from '~/lib/format';
import type { Palette } from '~/lib/theme/palette';
import type { Interval } from '~/lib/time';
import type { SceneLayout } from './layout';
import type { Point, Shape } from './shape';

/** Hours to mark along the foot of the sky, such as a species' prime time. */
export interface Highlight {
  label: string;
  /** Stands in for `label` where a run is too short for it. */
  glyph: string;
  includesHour: (hour: MarkHour) => boolean;
}

export interface SceneOptions {
  conditions: SiteConditions;
  layout: SceneLayout;
  formatter: Formatter;
  palette: Palette;
  /** Decides which way round the moon is drawn. */
  latitude: number;
  showsMoon: boolean;
  highlights: readonly Highlight[];
  /** Scenes with the same value share one tide scale. Defaults to the start of the first day. */
  tideScaleStart?: number;
}

/** An hour, with the values at its middle that several layers need. */
export interface HourColumn {
  hour: MarkHour;
  x: number;
  sunAltitudeDeg: number | null;
}

/** What each layer is given. */
export interface LayerContext extends SceneOptions {
  interval: Interval;
  width: number;
  hours: MarkHour[];
  /** One for each of `hours`. */
  columns: HourColumn[];
  /** The horizontal position of an instant. An hour's column runs from its start to its end. */
  getX: (time: number) => number;
  /** The vertical position of a water height; `null` if there is no tide curve. */
  getTideY: ((heightM: number) => number) | null;
  tidePoints: Point[];
  getSunAltitudeDeg: (time: number) => number | null;
}

export interface Scene {
  interval: Interval;
  width: number;
  height: number;
  /** From back to front. */
  shapes: Shape[];
  /** The row names, which stay in place while `shapes` scroll. */
  gutterShapes: Shape[];
  /** The tide curve, at equal steps of `x`; empty if there is none. */
  tidePoints: Point[];
}
