import {
  MIN_SKY_HEIGHT,
  ROW_HEIGHTS,
  WEATHER_ROW_NAMES,
  type DataRowName,
  type SceneLayout,
} from '../model/layout';

/** Within the forecast a missing value is a dash; beyond it, only the sky and tide are drawn. */
export function listDataRows(isWithinForecast: boolean, hasFlow: boolean): DataRowName[] {
  if (!isWithinForecast) return [];
  return hasFlow ? [...WEATHER_ROW_NAMES, 'flow'] : [...WEATHER_ROW_NAMES];
}

export function getMinLayoutHeight(rowNames: readonly DataRowName[]): number {
  return rowNames.reduce(
    (sum, name) => sum + ROW_HEIGHTS[name],
    ROW_HEIGHTS.hours + MIN_SKY_HEIGHT,
  );
}

/** Stacks the rows. The sky takes whatever `availableHeight` leaves over. */
export function createLayout(
  rowNames: readonly DataRowName[],
  availableHeight: number,
): SceneLayout {
  const spareHeight = Math.max(0, availableHeight - getMinLayoutHeight(rowNames));
  const sky = { top: ROW_HEIGHTS.hours, height: MIN_SKY_HEIGHT + spareHeight };
  const dataRows: SceneLayout['dataRows'] = [];
  let top = sky.top + sky.height;
  for (const name of rowNames) {
    dataRows.push({ name, top, height: ROW_HEIGHTS[name] });
    top += ROW_HEIGHTS[name];
  }
  return { height: top, hours: { top: 0, height: ROW_HEIGHTS.hours }, sky, dataRows };
}
