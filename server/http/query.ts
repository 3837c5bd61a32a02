import { z } from 'zod';
import { MAX_FORECAST_DAYS, MAX_SPAN_DAYS } from '~/contract/query';
import { describeIssues } from '~/server/util/describeIssues';
import { ApiError } from './apiError';

export const FIRST_YEAR = 2000;
export const LAST_YEAR = 2050;

/** Stricter than `Number`, which also accepts an empty string, whitespace and hexadecimal. */
const DECIMAL_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

function parseDecimal(value: unknown): unknown {
  return typeof value === 'string' && DECIMAL_NUMBER.test(value) ? Number(value) : value;
}

function createDegreesSchema(limit: number) {
  const schema = z.number(`must be a number from -${limit} to ${limit}`).min(-limit).max(limit);
  return z.preprocess(parseDecimal, schema);
}

const dayCountSchema = z
  .int(`must be an integer from 1 to ${MAX_SPAN_DAYS}`)
  .min(1)
  .max(MAX_SPAN_DAYS);

const DATE_RULE = `must be a date as YYYY-MM-DD in the years ${FIRST_YEAR} to ${LAST_YEAR}`;

export const forecastQuerySchema = z.object({
  lat: createDegreesSchema(90).describe('Latitude in degrees north.'),
  lon: createDegreesSchema(180).describe('Longitude in degrees east.'),
  days: z
    .preprocess(parseDecimal, dayCountSchema)
    .default(MAX_FORECAST_DAYS)
    .describe('Number of local days.'),
});

export const spanQuerySchema = forecastQuerySchema.extend({
  from: z.iso
    .date(DATE_RULE)
    .refine(date => date >= `${FIRST_YEAR}-01-01` && date <= `${LAST_YEAR}-12-31`, DATE_RULE)
    .optional()
    .describe(
      `First local date, ${FIRST_YEAR} to ${LAST_YEAR}. Defaults to today at the position.`,
    ),
});

/** Throws an `ApiError` that names each invalid parameter. Unknown parameters are ignored. */
export function parseQuery<Schema extends z.ZodObject>(
  schema: Schema,
  parameters: Record<string, string[]>,
): z.output<Schema> {
  const input: Record<string, string | undefined> = {};
  for (const name of Object.keys(schema.shape)) {
    const values = parameters[name] ?? [];
    if (values.length > 1) throw new ApiError('invalid_query', `${name} must be given only once`);
    input[name] = values[0];
  }

  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ApiError('invalid_query', describeIssues(result.error));
}
