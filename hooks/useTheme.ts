import { createContext, use } from 'react';
import { PALETTES, type ColorScheme, type Palette } from '~/lib/theme/palette';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; palette: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}
