import { writeFileSync } from 'node:fs';
import { getBandIndex, type CoastFile, type CoastSection } from '~/features/coverage/model/coast';
import { roundTo } from '~/lib/math';
import { labelCoast, type LabelledPoint } from './labelCoast';
import { readCoasts, readLand } from './readAtlas';
import { thinCoast } from './thinCoast';

const OUTPUT_PATH = 'data/coverage/coast.json';

/** About a kilometre, which is as exact as the 1:10m outline. */
const COORDINATE_DECIMALS = 2;

function groupByArea(points: LabelledPoint[]): CoastSection[] {
  return [...new Set(points.map(point => point.areaCode))].map(areaCode => ({
    areaCode,
    points: points
      .filter(point => point.areaCode === areaCode)
      .map(({ lat, lon }) => [
        roundTo(lon, COORDINATE_DECIMALS),
        roundTo(lat, COORDINATE_DECIMALS),
      ]),
  }));
}

const coastPoints = thinCoast(readCoasts().flatMap(labelCoast));
const coastFile: CoastFile = {
  bands: Array.from({ length: getBandIndex(90) }, (_, bandIndex) =>
    groupByArea(coastPoints.filter(point => getBandIndex(point.lat) === bandIndex)),
  ),
  land: readLand(),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(coastFile)}\n`);
console.log(`Wrote ${coastPoints.length} coast points to ${OUTPUT_PATH}`);
