import { Skia, type SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { recordShapes } from '~/features/timeline';
import type { SharePicture } from '../model/picture';

/** About 1,500 pixels wide, which chat apps send without scaling it down much. */
const PIXELS_PER_POINT = 2;

/** Paints offscreen at a fixed size, so the result depends on no view. */
export function renderPng(
  { shapes, width, height }: SharePicture,
  fonts: SkTypefaceFontProvider,
): Uint8Array {
  const surface = Skia.Surface.Make(width * PIXELS_PER_POINT, height * PIXELS_PER_POINT);
  if (!surface) throw new Error(`Cannot allocate a surface for ${width} × ${height} points`);

  const recording = recordShapes(fonts, shapes, { x: 0, y: 0, width, height });
  const canvas = surface.getCanvas();
  canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  canvas.drawPicture(recording);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes();

  image.dispose();
  recording.dispose();
  surface.dispose();
  return bytes;
}
