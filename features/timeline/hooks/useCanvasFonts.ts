import { loadData, Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { FONT_ASSETS } from '~/lib/theme/fontAssets';
import { FONT_FAMILIES } from '~/lib/theme/fontFamilies';

const CANVAS_FAMILIES = [FONT_FAMILIES.normal, FONT_FAMILIES.semibold];

export async function loadCanvasFonts(): Promise<{ provider: SkTypefaceFontProvider }> {
  const provider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    CANVAS_FAMILIES.map(async family => {
      const typeface = await loadData(FONT_ASSETS[family], data =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`Font family "${family}" could not be decoded`);
      provider.registerFont(typeface, family);
    }),
  );
  return { provider };
}

/** The app's typeface for Skia, loaded once for all canvases; `null` until then. */
export function useCanvasFonts(): SkTypefaceFontProvider | null {
  const { data } = useQuery({
    queryKey: ['canvas-fonts'],
    queryFn: loadCanvasFonts,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
  return data?.provider ?? null;
}
