/** One family a weight, because Android cannot select a weight within a font loaded at runtime. */
export const FONT_FAMILIES = {
  normal: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;
