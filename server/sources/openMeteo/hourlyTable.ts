import { z } from 'zod';
import { HOUR_MS } from '~/lib/time';
import { convertFromUnit, UNITS_BY_SYSTEM, UNITS_BY_WIND_UNIT, type Unit } from '~/lib/units';
import { UpstreamError } from '~/server/sources/upstream/upstreamError';
import { SECOND_MS } from '~/server/util/time';

export type Column = (number | null)[];

/** The `hourly` block of a reply, in UTC and in the contract's units. */
export interface HourlyTable {
  start: number;
  hourCount: number;
  /** The key suffix of each model that has `variable`, most trusted first. */
  listModels(variable: string): string[];
  /** Empty if the reply lacks the column. */
  readColumn(variable: string, model: string): Column;
  /** For each hour, the value of the most trusted model that has one. */
  readMergedColumn(variable: string): Column;
}

const columnSchema = z.array(z.number().nullable());

const locationSchema = z.object({
  utc_offset_seconds: z.number().default(0),
  hourly_units: z.record(z.string(), z.string()).default({}),
  hourly: z.looseObject({ time: z.array(z.union([z.number(), z.string()])).min(1) }),
});

/** A reply for several positions is an array, of which the first is the one that is read. */
const replySchema = z.preprocess(
  (body): unknown => (Array.isArray(body) ? body[0] : body),
  locationSchema,
);

/** Units are read from the reply, so a server that ignores the requested ones cannot mislead. */
const UNITS_BY_SYMBOL = new Map<string, Unit>([
  ['km/h', UNITS_BY_WIND_UNIT['km/h']],
  ['mp/h', UNITS_BY_WIND_UNIT.mph],
  ['kn', UNITS_BY_WIND_UNIT.kn],
  ['°F', UNITS_BY_SYSTEM.imperial.temperature],
  ['inch', UNITS_BY_SYSTEM.imperial.rain],
  ['ft', UNITS_BY_SYSTEM.imperial.height],
]);

/** `best_match` has the finest grid, and GFS the coarsest at the coast. */
function getModelRank(model: string): number {
  if (model.endsWith('best_match')) return 0;
  return model.includes('gfs') ? 2 : 1;
}

/** ISO times are local, at one fixed offset for the whole reply. Unix times are always UTC. */
function parseTime(time: number | string, utcOffsetSeconds: number): number {
  return typeof time === 'number'
    ? time * SECOND_MS
    : Date.parse(`${time}Z`) - utcOffsetSeconds * SECOND_MS;
}

export function parseHourlyTable(body: unknown): HourlyTable {
  const { hourly, hourly_units: units, utc_offset_seconds: offset } = replySchema.parse(body);
  const times = hourly.time.map(time => parseTime(time, offset));
  const [start = NaN] = times;
  if (!times.every((time, index) => time === start + index * HOUR_MS)) {
    throw new UpstreamError('hourly.time is not a run of consecutive hours');
  }

  // A key has a model suffix only if more than one requested model covers the position.
  function listModels(variable: string): string[] {
    return (
      Object.keys(hourly)
        .filter(key => key === variable || key.startsWith(`${variable}_`))
        .map(key => key.slice(variable.length))
        // `precipitation_probability` is a variable of its own, not a model of `precipitation`.
        .filter(model => !model.startsWith('_probability'))
        .sort((first, second) => getModelRank(first) - getModelRank(second))
    );
  }

  function readColumn(variable: string, model: string): Column {
    const column = columnSchema.parse(hourly[variable + model] ?? []);
    const unit = UNITS_BY_SYMBOL.get(units[variable + model] ?? '');
    return unit
      ? column.map(value => (value === null ? null : convertFromUnit(value, unit)))
      : column;
  }

  function readMergedColumn(variable: string): Column {
    const columns = listModels(variable).map(model => readColumn(variable, model));
    return times.map(
      (_, index) => columns.find(column => typeof column[index] === 'number')?.[index] ?? null,
    );
  }

  return { start, hourCount: times.length, listModels, readColumn, readMergedColumn };
}
