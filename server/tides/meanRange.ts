import meanRanges from './meanRanges.json';

const rangesByStationId = new Map<string, number>(Object.entries(meanRanges.rangesM));

/** Precomputed, since it takes a year of predictions. */
export function getMeanRangeM(stationId: string): number {
  const rangeM = rangesByStationId.get(stationId);
  if (rangeM === undefined) {
    throw new RangeError('meanRanges.json lacks a station; run `npm run mean-ranges`');
  }
  return rangeM;
}
