import { createHourlySeries, type HourlySeries } from '~/server/forecast/hourlySeries';
import type { WeatherFields } from '~/server/forecast/weatherSource';
import { parseHourlyTable, type Column } from './hourlyTable';

type WaveModel = Record<'height' | 'period' | 'direction', Column>;

/**
 * `wave_*` is swell and wind waves combined; `swell_wave_*` is one component and understates the
 * sea. `best_match` ends after about 10 days, ECMWF after 15 and GFS after 16.
 */
export const MARINE_QUERY = {
  hourly: 'wave_height,wave_period,wave_direction,sea_surface_temperature',
  models: 'best_match,ecmwf_wam,ncep_gfswave025',
};

/** GFS gives a height and period of 0 for a cell that it takes for land. That is not a flat sea. */
function hasWaves({ height, period }: WaveModel, index: number): boolean {
  const heightM = height[index] ?? null;
  const periodS = period[index] ?? 0;
  return heightM !== null && (heightM > 0 || periodS > 0);
}

export function parseMarine(body: unknown): WeatherFields {
  const table = parseHourlyTable(body);
  const models = table.listModels('wave_height').map(model => ({
    height: table.readColumn('wave_height', model),
    period: table.readColumn('wave_period', model),
    direction: table.readColumn('wave_direction', model),
  }));
  // One model supplies all three values of an hour, so that they describe the same sea.
  const modelsByHour = Array.from({ length: table.hourCount }, (_, index) =>
    models.find(model => hasWaves(model, index)),
  );

  function readWaves(quantity: keyof WaveModel): HourlySeries {
    const values = modelsByHour.map((model, index) => model?.[quantity][index] ?? null);
    return createHourlySeries(table.start, values);
  }

  return {
    swellM: readWaves('height'),
    swellPeriodS: readWaves('period'),
    swellDirDeg: readWaves('direction'),
    seaTempC: createHourlySeries(table.start, table.readMergedColumn('sea_surface_temperature')),
  };
}
