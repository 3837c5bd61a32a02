import { writeFileSync } from 'node:fs';
import { listAreas } from '~/features/coverage/api/areas';
import type { CoastFile } from '~/features/coverage/model/coast';
import { roundTo } from '~/lib/math';
import { labelCoast } from './labelCoast';
import { readCoasts, readLand } from './readAtlas';
import { thinCoast } from './thinCoast';

const OUTPUT_PATH = 'data/coverage/coast.json';

/** About a kilometre, which is as exact as the 1:10m outline. */
const COORDINATE_DECIMALS = 2;

const points = thinCoast(readCoasts().flatMap(labelCoast));
const coastFile: CoastFile = {
  sections: [...listAreas().map(area => area.code), null].map(areaCode => ({
    areaCode,
    points: points
      .filter(point => point.areaCode === areaCode)
      .map(({ lat, lon }) => [
        roundTo(lon, COORDINATE_DECIMALS),
        roundTo(lat, COORDINATE_DECIMALS),
      ]),
  })),
  land: readLand(),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(coastFile)}\n`);
console.log(`Wrote ${points.length} coast points to ${OUTPUT_PATH}`);
