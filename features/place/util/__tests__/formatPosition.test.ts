import { formatDecimalPosition, formatNauticalPosition } from '../formatPosition';

it('formats decimal degrees to five places', () => {
  expect(formatDecimalPosition({ lat: 51.5, lon: -3.2 })).toBe('51.50000, −3.20000');
});

it('pads degrees and minutes as a plotter does', () => {
  expect(formatNauticalPosition({ lat: -5.05, lon: -3.2 })).toBe('05°03.000′S 003°12.000′W');
});

it('carries minutes that round to 60 into the degrees', () => {
  expect(formatNauticalPosition({ lat: 50.9999999, lon: 0 })).toBe('51°00.000′N 000°00.000′E');
});
