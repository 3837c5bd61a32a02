import { FIRST_YEAR, LAST_YEAR } from '~/server/http/query';

/** The first command-line argument, or the current year. */
export function readYearArgument(): number {
  const year = Number(process.argv[2] ?? new Date().getUTCFullYear());
  if (!Number.isInteger(year) || year < FIRST_YEAR || year > LAST_YEAR) {
    console.error(`YEAR must be an integer from ${FIRST_YEAR} to ${LAST_YEAR}`);
    process.exit(2);
  }
  return year;
}
