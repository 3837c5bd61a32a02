import { TILE_WIDTH } from '../model/layout';
import type { Scene } from '../model/scene';
import type { Shape } from '../model/shape';

/** No symbol or star reaches further than this from its point. */
const MAX_SYMBOL_RADIUS = 40;
const MAX_STROKE_WIDTH = 2;

function getReach(shape: Shape): number {
  // Half an em a character is an upper bound on half of a label's width.
  if (shape.kind === 'label') return (shape.text.length * shape.style.size) / 2;
  return 'width' in shape ? MAX_STROKE_WIDTH : MAX_SYMBOL_RADIUS;
}

/** The shapes that touch each tile, in paint order. A shape that crosses an edge is in both tiles. */
export function splitIntoTiles({ shapes, width }: Scene): Shape[][] {
  const tiles = Array.from({ length: Math.ceil(width / TILE_WIDTH) }, (): Shape[] => []);
  for (const shape of shapes) {
    const reach = getReach(shape);
    const right = shape.x + ('width' in shape ? shape.width : 0) + reach;
    for (
      let index = Math.floor((shape.x - reach) / TILE_WIDTH);
      index * TILE_WIDTH < right;
      index += 1
    ) {
      tiles[index]?.push(shape);
    }
  }
  return tiles;
}
