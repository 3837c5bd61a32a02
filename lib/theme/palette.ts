const light = {
  background: '#F7F8F9',
  foreground: '#101B22',
  card: '#FFFFFF',
  muted: '#EBEEF1',
  'muted-foreground': '#53616C',
  border: '#DFE4E8',
  /** The outline of a control, at 3:1 against `card`. */
  outline: '#84919B',
  scrim: '#08121A99',
  primary: '#0B5C6B',
  'primary-foreground': '#FFFFFF',
  accent: '#E1F0F3',
  destructive: '#B3261E',
  'destructive-foreground': '#FFFFFF',
  warning: '#FFF1D4',
  'warning-foreground': '#664100',
  settled: '#CDEBF2',
  'settled-foreground': '#0A3540',
  mixed: '#E3A33B',
  'mixed-foreground': '#241600',
  rough: '#6B2158',
  'rough-foreground': '#FFFFFF',
  lumpy: '#9A5B00',
  steep: '#C62828',
  rain: '#3B8BDB',
  day: '#FFF4DA',
  night: '#DADFEB',
};

export type ColorRole = keyof typeof light;
export type Palette = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#0A1116',
  foreground: '#EEF3F6',
  card: '#111C23',
  muted: '#1B2932',
  'muted-foreground': '#9DACB7',
  border: '#24333D',
  outline: '#657682',
  scrim: '#000000B3',
  primary: '#6CCBDC',
  'primary-foreground': '#06232A',
  accent: '#15313A',
  destructive: '#FF8A80',
  'destructive-foreground': '#3A0703',
  warning: '#33260C',
  'warning-foreground': '#F5CF87',
  settled: '#16404D',
  'settled-foreground': '#DDF3F8',
  mixed: '#B9822A',
  'mixed-foreground': '#170E00',
  rough: '#F7C9E6',
  'rough-foreground': '#45103A',
  lumpy: '#F0B040',
  steep: '#FF6B63',
  rain: '#4F9BE8',
  day: '#3B3A2C',
  night: '#141C30',
};

/** The only definition of the role colours. Tailwind, navigation and Skia all read it. */
export const PALETTES: Record<ColorScheme, Palette> = { light, dark };
