import { estimateTextWidth, type Shape, type TextStyle } from '~/features/timeline';

/** Inter's own line height, as a multiple of its size. */
const LINE_HEIGHT_EM = 1.21;

/** Lays blocks out from top to bottom, in a column that starts at `left`. */
export function createColumn(left: number, width: number) {
  const shapes: Shape[] = [];
  let height = 0;

  function addGap(gap: number): void {
    height += gap;
  }

  function addText(text: string, style: TextStyle): void {
    const maxLines = Math.ceil(estimateTextWidth(text, style.size) / width);
    if (maxLines === 0) return;
    shapes.push({ kind: 'text', x: left, y: height, width, maxLines, text, style });
    height += maxLines * style.size * LINE_HEIGHT_EM;
  }

  function addBlock(blockShapes: Shape[], blockHeight: number): void {
    shapes.push({
      kind: 'group',
      x: left,
      y: Math.round(height),
      width,
      height: blockHeight,
      shapes: blockShapes,
    });
    height += blockHeight;
  }

  return { shapes, addGap, addText, addBlock, getHeight: () => Math.ceil(height) };
}
