import { UNITS_BY_SYSTEM, type UnitSystem } from '~/lib/units';

const { height: foot, length: inch, weight: pound } = UNITS_BY_SYSTEM.imperial;
const OUNCES_PER_GRAM = (pound.scale * 16) / 1000;

/** For each unit system, the other system's symbols and how to convert from them. */
const CONVERSIONS: Record<UnitSystem, Record<string, { symbol: string; scale: number }>> = {
  imperial: { m: foot, cm: inch, kg: pound, g: { symbol: 'oz', scale: OUNCES_PER_GRAM } },
  metric: {
    ft: { symbol: 'm', scale: 1 / foot.scale },
    inch: { symbol: 'cm', scale: 1 / inch.scale },
    lb: { symbol: 'kg', scale: 1 / pound.scale },
    oz: { symbol: 'g', scale: 1 / OUNCES_PER_GRAM },
  },
};

/** "20 lb", "0.5–1.5 m". */
const MEASURE = /(\d[\d.]*(?:–\d[\d.]*)?) (m|cm|kg|g|ft|inch|lb|oz)(?!\p{L})/gu;

/** "0.05", "0.4", "2.5", "330": the guide's measures are too rough for more digits. */
function formatRoughNumber(value: number): string {
  return String(Number(value.toPrecision(value < 0.1 ? 1 : 2)));
}

export function formatRoughRange(values: readonly number[], symbol: string): string {
  return `${values.map(formatRoughNumber).join('–')} ${symbol}`;
}

/** Adds the equivalent in `units` after each measure. The original stays, as tackle is sold by it. */
export function annotateMeasures(text: string, units: UnitSystem): string {
  return text.replace(MEASURE, (measure, range: string, symbol: string) => {
    const conversion = CONVERSIONS[units][symbol];
    if (!conversion) return measure;
    const values = range.split('–').map(value => Number(value) * conversion.scale);
    return `${measure} (${formatRoughRange(values, conversion.symbol)})`;
  });
}
