/** Usage: npm run mean-ranges -- [YEAR]. Rewrites server/tides/meanRanges.json. */
import { writeFileSync } from 'node:fs';
import { tideCatalog } from '~/server/station/tideStations';
import { computeMeanRangeM } from '~/server/tides/computeMeanRange';
import { readYearArgument } from './yearArgument';

const OUTPUT_URL = new URL('../../server/tides/meanRanges.json', import.meta.url);

const year = readYearArgument();
const rangesM = Object.fromEntries(
  tideCatalog.stations.map(station => [station.id, computeMeanRangeM(station, year)]),
);
writeFileSync(OUTPUT_URL, `${JSON.stringify({ year, rangesM }, null, 2)}\n`);
console.log(`Wrote the ${year} mean ranges of ${tideCatalog.stations.length} stations.`);
