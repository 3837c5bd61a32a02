import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
} from '@shopify/react-native-skia';
import { parseHexColor } from '~/lib/theme/mixColors';
import type { GradientShape } from '../../model/shape';
import { drawWithShader } from './paints';

/** The bottom colours are fully in by this share of the height, about where the sea begins. */
const HORIZON_SHARE = 0.75;

const BYTES_PER_PIXEL = 4;
const OPAQUE = 255;

/**
 * Stretches an image of two rows of pixels over the box. Linear filtering then blends both ways
 * with one simple GPU program, where gradients would compile one for each number of stops.
 */
export function paintGradient(
  canvas: SkCanvas,
  { x, y, width, height, stops }: GradientShape,
): void {
  const colors = [...stops.map(stop => stop.top), ...stops.map(stop => stop.bottom)];
  const pixels = Skia.Data.fromBytes(
    Uint8Array.from(colors.flatMap(color => [...parseHexColor(color), OPAQUE])),
  );
  const imageInfo = {
    width: stops.length,
    height: 2,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const image = Skia.Image.MakeImage(imageInfo, pixels, stops.length * BYTES_PER_PIXEL);
  if (!image) throw new Error(`Cannot make a gradient image from ${stops.length} stops`);

  // The first and last pixels' centres land on the box's edges.
  const matrix = Skia.Matrix();
  matrix.translate(x, y);
  matrix.scale(width / (stops.length - 1), height * HORIZON_SHARE);
  matrix.translate(-0.5, -0.5);

  const shader = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
    matrix,
  );
  drawWithShader(shader, paint => canvas.drawRect({ x, y, width, height }, paint));
  image.dispose();
}
