import { createContext, use } from 'react';
import type { Formatter } from '~/lib/format';

export const FormatterContext = createContext<Formatter | null>(null);

/** Formats in the angler's units and the phone's clock format. */
export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter must be called inside FormatterProvider');
  return formatter;
}
