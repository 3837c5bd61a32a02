import type { Station as StationRecord } from '@neaps/tide-database';

export interface ChartDatum {
  name: string;
  /** Height of mean sea level above this datum. */
  meanSeaLevelM: number;
}

export function getChartDatum({ id, datums, chart_datum: name = '' }: StationRecord): ChartDatum {
  const datumLevelM = datums[name];
  if (datumLevelM === undefined || datums.MSL === undefined) {
    throw new RangeError(`datums of station "${id}" must include MSL and its chart_datum`);
  }
  return { name, meanSeaLevelM: datums.MSL - datumLevelM };
}
