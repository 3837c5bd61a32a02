import { writeFileSync } from 'node:fs';
import { getBandIndex, type CoastBand, type CoastFile } from '~/features/coverage/model/coast';
import { roundTo } from '~/lib/math';
import { labelCoast } from './labelCoast';
import { readCoasts, readLand } from './readAtlas';
import { splitLand } from './splitLand';
import { thinCoast } from './thinCoast';

const OUTPUT_PATH = 'data/coverage/coast.json';

/** About a kilometre, which is as exact as the 1:10m outline. */
const COORDINATE_DECIMALS = 2;

const coastPoints = thinCoast(readCoasts().flatMap(labelCoast)).map(({ lat, lon, areaCode }) => ({
  lat: roundTo(lat, COORDINATE_DECIMALS),
  lon: roundTo(lon, COORDINATE_DECIMALS),
  areaCode,
}));
const areaCodes = [...new Set(coastPoints.map(point => point.areaCode))];

function createBand(bandIndex: number): CoastBand {
  const points = coastPoints
    .filter(point => getBandIndex(point.lat) === bandIndex)
    // A border's point is on both coasts. The later one wins a tie, so covered coasts go last.
    .sort(
      (first, second) =>
        first.lon - second.lon ||
        Number(first.areaCode !== null) - Number(second.areaCode !== null),
    );
  return {
    lons: points.map(point => point.lon),
    lats: points.map(point => point.lat),
    areaIndexes: points.map(point => areaCodes.indexOf(point.areaCode)),
  };
}

const coastFile: CoastFile = {
  areaCodes,
  bands: Array.from({ length: getBandIndex(90) }, (_, bandIndex) => createBand(bandIndex)),
  land: splitLand(readLand()),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(coastFile)}\n`);
console.log(`Wrote ${coastPoints.length} coast points to ${OUTPUT_PATH}`);
