import type { TideCurve } from '~/lib/tideCurve';
import { HOUR_MS, type Interval } from '~/lib/time';
import { HOUR_WIDTH, type DataRowName, type Row } from '../model/layout';
import type { LayerContext, Scene, SceneOptions } from '../model/scene';
import type { Point, Shape } from '../model/shape';
import { createSunAltitudeLookup } from './createSunAltitudeLookup';
import { createTideScale } from './createTideScale';
import { getDaysInterval } from './findHour';
import { buildCloudLayer } from './layers/cloudLayer';
import { buildComfortLayer } from './layers/comfortLayer';
import { buildFlowLayer } from './layers/flowLayer';
import { buildGridLayer } from './layers/gridLayer';
import { buildGustLayer } from './layers/gustLayer';
import { buildGutterLayer } from './layers/gutterLayer';
import { buildHighlightLayer } from './layers/highlightLayer';
import { buildMoonLayer } from './layers/moonLayer';
import { buildRainLayer } from './layers/rainLayer';
import { buildSkyLayer } from './layers/skyLayer';
import { buildStarLayer } from './layers/starLayer';
import { buildSunLabelLayer } from './layers/sunLabelLayer';
import { buildSwellLayer } from './layers/swellLayer';
import { buildTemperatureLayer } from './layers/temperatureLayer';
import { buildTideLayer } from './layers/tideLayer';
import { buildTurnLayer } from './layers/turnLayer';
import { buildWindLayer } from './layers/windLayer';

/** From back to front. */
const SEASCAPE_LAYERS = [
  buildSkyLayer,
  buildStarLayer,
  buildMoonLayer,
  buildCloudLayer,
  buildTideLayer,
  buildGridLayer,
  buildHighlightLayer,
  buildSunLabelLayer,
  buildTurnLayer,
];

const ROW_LAYERS: Record<DataRowName, (context: LayerContext, row: Row) => Shape[]> = {
  comfort: buildComfortLayer,
  rain: buildRainLayer,
  temperature: buildTemperatureLayer,
  wind: buildWindLayer,
  gusts: buildGustLayer,
  swell: buildSwellLayer,
  flow: buildFlowLayer,
};

function listTidePoints(
  curve: TideCurve,
  interval: Interval,
  getPoint: (time: number, heightM: number) => Point,
): Point[] {
  const firstIndex = Math.max(0, Math.floor((interval.start - curve.start) / curve.stepMs));
  const endIndex = Math.max(0, Math.ceil((interval.end - curve.start) / curve.stepMs) + 1);
  return curve.heightsM
    .slice(firstIndex, endIndex)
    .map((heightM, index) => getPoint(curve.start + (firstIndex + index) * curve.stepMs, heightM));
}

/** Turns rated hours into plain shapes. It does no drawing, so it needs no Skia. */
export function buildScene(options: SceneOptions): Scene {
  const {
    conditions: { curve, days, skyDays },
    layout,
  } = options;
  const interval = getDaysInterval(days);
  const getX = (time: number) => ((time - interval.start) / HOUR_MS) * HOUR_WIDTH;
  const getTideY = createTideScale(options, options.tideScaleStart ?? interval.start);
  const tidePoints =
    curve && getTideY
      ? listTidePoints(curve, interval, (time, heightM) => ({
          x: getX(time),
          y: getTideY(heightM),
        }))
      : [];
  const width = getX(interval.end);
  const hours = days.flatMap(day => day.hours);
  const getSunAltitudeDeg = createSunAltitudeLookup(skyDays);
  const columns = hours.map(hour => {
    const middle = (hour.start + hour.end) / 2;
    return { hour, x: getX(middle), sunAltitudeDeg: getSunAltitudeDeg(middle) };
  });
  const context = {
    ...options,
    interval,
    width,
    hours,
    columns,
    getX,
    getTideY,
    tidePoints,
    getSunAltitudeDeg,
  };

  const layers = [
    ...SEASCAPE_LAYERS.map(buildLayer => buildLayer(context)),
    ...layout.dataRows.map(row => ROW_LAYERS[row.name](context, row)),
  ];
  const shapes = ([] as Shape[]).concat(...layers);
  return {
    interval,
    width,
    height: layout.height,
    shapes,
    gutterShapes: buildGutterLayer(context),
    tidePoints,
  };
}
