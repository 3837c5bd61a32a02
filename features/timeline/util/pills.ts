import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import type { Point, Shape, TextStyle } from '../model/shape';

export const PILL_HEIGHT = 20;

const PILL_TEXT_STYLE: TextStyle = {
  size: 12,
  weight: 'semibold',
  color: SEASCAPE_COLORS.pillText,
};
const PILL_PADDING = 14;
const PILL_GAP = 3;

/** A little over Inter's mean advance, so that a label's box needs no font to size it. */
const CHARACTER_WIDTH_EM = 0.55;

export interface Pill extends Point {
  text: string;
}

export function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_EM;
}

/** Draws `pills`, in ascending order of `x`, moved sideways until none overlaps or leaves the scene. */
export function createPillShapes(pills: readonly Pill[], sceneWidth: number): Shape[] {
  let minLeft = PILL_GAP;
  const boxes = pills.map(({ x, y, text }) => {
    const width = estimateTextWidth(text, PILL_TEXT_STYLE.size) + PILL_PADDING;
    const left = Math.max(x - width / 2, minLeft);
    minLeft = left + width + PILL_GAP;
    return { left, width, y, text };
  });

  let maxRight = sceneWidth - PILL_GAP;
  for (const box of [...boxes].reverse()) {
    box.left = Math.min(box.left, maxRight - box.width);
    maxRight = box.left - PILL_GAP;
  }

  return boxes.flatMap(({ left, width, y, text }): Shape[] => [
    {
      kind: 'rect',
      x: left,
      y: y - PILL_HEIGHT / 2,
      width,
      height: PILL_HEIGHT,
      radius: PILL_HEIGHT / 2,
      fill: SEASCAPE_COLORS.pill,
    },
    { kind: 'label', x: left + width / 2, y, text, style: PILL_TEXT_STYLE },
  ]);
}
