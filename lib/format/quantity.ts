import { roundTo } from '../math';
import type { Unit } from '../units';

export const MISSING_VALUE = '–';

const MINUS_SIGN = '−';
const TRACE = 'trace';

type OptionalValue = number | null | undefined;

export interface QuantityFormat {
  symbol: string;
  convert: (value: number) => number;
  /** The number alone, as in "8.2"; a dash if the value is missing. */
  formatNumber: (value: OptionalValue, decimals?: number) => string;
  /** The number and its unit, as in "8.2 m"; a dash if the value is missing. */
  format: (value: OptionalValue, decimals?: number) => string;
}

export function formatDecimal(value: number, decimals: number): string {
  const rounded = roundTo(value, decimals);
  // `String` is several times faster than `toFixed`, and the timeline formats thousands of integers.
  const digits = decimals === 0 ? String(Math.abs(rounded)) : Math.abs(rounded).toFixed(decimals);
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}

export function createQuantityFormat(unit: Unit): QuantityFormat {
  const { symbol, scale, offset = 0 } = unit;
  const suffix = symbol.startsWith('°') ? symbol : ` ${symbol}`;

  function convert(value: number): number {
    return value * scale + offset;
  }

  function formatNumber(value: OptionalValue, decimals = unit.decimals): string {
    return typeof value === 'number' ? formatDecimal(convert(value), decimals) : MISSING_VALUE;
  }

  function format(value: OptionalValue, decimals = unit.decimals): string {
    return typeof value === 'number' ? formatNumber(value, decimals) + suffix : MISSING_VALUE;
  }

  return { symbol, convert, formatNumber, format };
}

/** Rain that rounds to zero is a "trace", so that a wet hour never reads as dry. */
export function createRainFormat(unit: Unit): QuantityFormat {
  const quantity = createQuantityFormat(unit);

  function isTrace(value: OptionalValue, decimals = unit.decimals): boolean {
    return (
      typeof value === 'number' && value > 0 && roundTo(quantity.convert(value), decimals) === 0
    );
  }

  return {
    ...quantity,
    formatNumber: (value, decimals) =>
      isTrace(value, decimals) ? TRACE : quantity.formatNumber(value, decimals),
    format: (value, decimals) =>
      isTrace(value, decimals) ? TRACE : quantity.format(value, decimals),
  };
}
