/** Usage: npm run accuracy -- FILE... Exits with 1 if a recent NOAA table is outside its budget. */
import { reportResult } from '~/bench/support/reportResult';
import { roundTo } from '~/lib/math';
import { getPercentile } from '~/scripts/server/percentile';
import { getUtcYear } from '~/server/util/time';
import { compareTable, type Comparison } from './compareTable';
import { readPublishedTables, type PublishedTable } from './publishedTables';

/** NOAA has since revised the constants behind many earlier tables. */
const FIRST_BUDGETED_YEAR = 2024;

const KINDS = {
  tide: { title: 'Tides', unit: 'cm', decimals: 1, maxError: 1 },
  flow: { title: 'Currents', unit: 'kn', decimals: 2, maxError: 0.02 },
};

/** NOAA's current tables also list the weakest moment of a stream that does not reverse. */
const MIN_MATCHED_PERCENT = 95;

function getTableYear({ events }: PublishedTable): number {
  return getUtcYear(Date.parse(events[0]?.time ?? ''));
}

function getAbsoluteError(errors: number[], percent: number): number {
  return roundTo(getPercentile(errors.map(Math.abs), percent), 3);
}

function formatErrors(errors: number[], decimals: number): string {
  return [50, 95].map(percent => getAbsoluteError(errors, percent).toFixed(decimals)).join(' / ');
}

function printRow(cells: (string | number)[]): void {
  console.log(`| ${cells.join(' | ')} |`);
}

function printComparisons(kind: keyof typeof KINDS, comparisons: Comparison[]): void {
  const { title, unit, decimals } = KINDS[kind];
  const headings = ['Table', 'Year', 'km', 'Events', 'Minutes', unit, 'Bias', 'Missing / extra'];
  console.log(`\n${title}: absolute errors as median / 95th percentile\n`);
  printRow(headings);
  printRow(headings.map(() => '---'));
  for (const { table, distanceKm, timeErrorsMin, valueErrors, ...counts } of comparisons) {
    printRow([
      table.name,
      getTableYear(table),
      distanceKm?.toFixed(1) ?? 'none',
      table.events.length,
      formatErrors(timeErrorsMin, 0),
      formatErrors(valueErrors, decimals),
      roundTo(getPercentile(valueErrors, 50), decimals),
      `${counts.missingCount} / ${counts.extraCount}`,
    ]);
  }
}

function reportBudgets(kind: keyof typeof KINDS, comparisons: Comparison[]): void {
  const budgeted = comparisons.filter(
    ({ table }) => table.noaaId && getTableYear(table) >= FIRST_BUDGETED_YEAR,
  );
  if (budgeted.length === 0) return;
  const { unit, maxError } = KINDS[kind];
  const timeErrors = budgeted.flatMap(comparison => comparison.timeErrorsMin);
  const valueErrors = budgeted.flatMap(comparison => comparison.valueErrors);
  const eventCount = budgeted.reduce((sum, { table }) => sum + table.events.length, 0);

  console.log(`\nNOAA tables of ${FIRST_BUDGETED_YEAR} and later, ${eventCount} events`);
  [
    { name: 'Time, 95th percentile', value: getAbsoluteError(timeErrors, 95), unit: 'min', max: 1 },
    {
      name: 'Value, 95th percentile',
      value: getAbsoluteError(valueErrors, 95),
      unit,
      max: maxError,
    },
    {
      name: 'Events matched',
      value: (100 * timeErrors.length) / eventCount,
      unit: '%',
      min: MIN_MATCHED_PERCENT,
    },
  ].forEach(reportResult);
}

async function reportAccuracy(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0)
    throw new Error('Usage: npm run accuracy -- FILE... (see docs/accuracy.md)');
  const allComparisons = await Promise.all(
    filePaths.flatMap(readPublishedTables).map(compareTable),
  );
  for (const kind of ['tide', 'flow'] as const) {
    const comparisons = allComparisons.filter(({ table }) => table.kind === kind);
    if (comparisons.length === 0) continue;
    printComparisons(kind, comparisons);
    reportBudgets(kind, comparisons);
  }
}

await reportAccuracy(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
