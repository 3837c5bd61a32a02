/** Usage: npm run sweep -- [YEAR] [ID_PREFIX]. Checks a year's predictions at every station. */
import { readYearArgument } from '~/scripts/server/yearArgument';
import { flowCatalog } from '~/server/station/flowStations';
import { tideCatalog } from '~/server/station/tideStations';
import { checkFlowStation } from './checkFlowStation';
import { checkTideStation } from './checkTideStation';

const SWEEPS = [
  { kind: 'tide', catalog: tideCatalog, checkStation: checkTideStation },
  { kind: 'flow', catalog: flowCatalog, checkStation: checkFlowStation },
];

const year = readYearArgument();
const idPrefix = process.argv[3] ?? '';

for (const { kind, catalog, checkStation } of SWEEPS) {
  const stations = catalog.stations.filter(({ id }) => id.startsWith(idPrefix));
  let failureCount = 0;
  for (const station of stations) {
    const violations = checkStation(station, year);
    if (violations.length === 0) continue;
    failureCount += 1;
    process.exitCode = 1;
    console.log(`${station.id} violates: ${violations.join('; ')}`);
  }
  console.log(`${year}: ${failureCount} of ${stations.length} ${kind} stations failed.`);
}
