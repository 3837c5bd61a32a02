import initializeCanvasKit, { type CanvasKit } from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';
import { createEmblemPainter, EMBLEM_SIZE } from './emblem';

interface IconSpec {
  fileName: string;
  sizePx: number;
  style: 'square' | 'round' | 'silhouette';
  /** The emblem's side as a fraction of the image's. */
  scale: number;
}

/** Android shows the middle 72 dp of an adaptive icon's 108. */
const ADAPTIVE_SCALE = 72 / 108;

const ICONS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, style: 'square', scale: 1 },
  { fileName: 'adaptive-icon.png', sizePx: 1024, style: 'square', scale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', sizePx: 1024, style: 'silhouette', scale: ADAPTIVE_SCALE },
  { fileName: 'notification-icon.png', sizePx: 96, style: 'silhouette', scale: 1.1 },
  { fileName: 'splash-icon.png', sizePx: 1024, style: 'round', scale: 1 },
];

function renderIcon(kit: CanvasKit, { fileName, sizePx, style, scale }: IconSpec): Uint8Array {
  const surface = kit.MakeSurface(sizePx, sizePx);
  if (!surface) throw new Error(`Creating a surface for ${fileName} failed`);
  const canvas = surface.getCanvas();
  const marginPx = (sizePx * (1 - scale)) / 2;
  const pixelsPerUnit = (sizePx * scale) / EMBLEM_SIZE;
  canvas.translate(marginPx, marginPx);
  canvas.scale(pixelsPerUnit, pixelsPerUnit);
  if (style === 'round') {
    const bounds = kit.XYWHRect(0, 0, EMBLEM_SIZE, EMBLEM_SIZE);
    const radius = EMBLEM_SIZE / 2;
    canvas.clipRRect(kit.RRectXY(bounds, radius, radius), kit.ClipOp.Intersect, true);
  }

  const painter = createEmblemPainter(kit, canvas);
  if (style === 'silhouette') painter.drawSilhouette();
  else painter.drawInColor();

  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (!pngBytes) throw new Error(`Encoding ${fileName} failed`);
  return pngBytes;
}

void initializeCanvasKit().then(kit => {
  for (const icon of ICONS) writeFileSync(`assets/${icon.fileName}`, renderIcon(kit, icon));
});
