import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FONT_FAMILIES } from './fontFamilies';

export const FONT_ASSETS = {
  [FONT_FAMILIES.normal]: Inter_400Regular,
  [FONT_FAMILIES.italic]: Inter_400Regular_Italic,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};
