export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const WIND_UNITS = ['kn', 'mph', 'km/h', 'm/s'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const KNOTS_PER_METRE_PER_SECOND = 3600 / 1852;

const METRES_PER_FOOT = 0.3048;
const KM_PER_MILE = 1.609344;
const MM_PER_INCH = 25.4;
const KG_PER_POUND = 0.45359237;
const HPA_PER_INCH_OF_MERCURY = 33.8639;

/** A display unit: `value × scale + offset`, from the data model's unit. */
export interface Unit {
  symbol: string;
  scale: number;
  offset?: number;
  decimals: number;
}

/** Converts a `value` in `unit` to the data model's unit. */
export function convertFromUnit(value: number, unit: Unit): number {
  return (value - (unit.offset ?? 0)) / unit.scale;
}

const METRIC_UNITS = {
  /** From metres. */
  height: { symbol: 'm', scale: 1, decimals: 1 },
  /** From kilometres. */
  distance: { symbol: 'km', scale: 1, decimals: 1 },
  /** From degrees Celsius. */
  temperature: { symbol: '°C', scale: 1, decimals: 0 },
  /** From millimetres. */
  rain: { symbol: 'mm', scale: 1, decimals: 1 },
  /** From hectopascals. */
  pressure: { symbol: 'hPa', scale: 1, decimals: 0 },
  /** From centimetres. */
  length: { symbol: 'cm', scale: 1, decimals: 0 },
  /** From kilograms. */
  weight: { symbol: 'kg', scale: 1, decimals: 1 },
};

export const UNITS_BY_SYSTEM: Record<UnitSystem, Record<keyof typeof METRIC_UNITS, Unit>> = {
  metric: METRIC_UNITS,
  imperial: {
    height: { symbol: 'ft', scale: 1 / METRES_PER_FOOT, decimals: 1 },
    distance: { symbol: 'mi', scale: 1 / KM_PER_MILE, decimals: 1 },
    temperature: { symbol: '°F', scale: 9 / 5, offset: 32, decimals: 0 },
    rain: { symbol: 'in', scale: 1 / MM_PER_INCH, decimals: 2 },
    pressure: { symbol: 'inHg', scale: 1 / HPA_PER_INCH_OF_MERCURY, decimals: 2 },
    length: { symbol: 'in', scale: 10 / MM_PER_INCH, decimals: 0 },
    weight: { symbol: 'lb', scale: 1 / KG_PER_POUND, decimals: 1 },
  },
};

/** From metres a second. */
export const UNITS_BY_WIND_UNIT: Record<WindUnit, Unit> = {
  kn: { symbol: 'kn', scale: KNOTS_PER_METRE_PER_SECOND, decimals: 0 },
  mph: { symbol: 'mph', scale: 3.6 / KM_PER_MILE, decimals: 0 },
  'km/h': { symbol: 'km/h', scale: 3.6, decimals: 0 },
  'm/s': { symbol: 'm/s', scale: 1, decimals: 0 },
};

/** Tidal streams are given in knots in every unit system, as on charts. */
export const FLOW_UNIT: Unit = { symbol: 'kn', scale: 1, decimals: 1 };

export const WAVE_PERIOD_UNIT: Unit = { symbol: 's', scale: 1, decimals: 0 };
