import { useState, type PointerEvent } from 'react';
import type { Point } from './camera';

const MAX_TAP_DISTANCE_PX = 4;
const NO_OFFSET: Point = { x: 0, y: 0 };

export interface DragCallbacks {
  /** `point` is relative to the element. */
  onTap?: (point: Point) => void;
  onDrop: (offset: Point) => void;
}

/** Pointer handlers for an element, and how far it has been dragged so far. */
export function useDrag({ onTap, onDrop }: DragCallbacks) {
  const [start, setStart] = useState<Point | null>(null);
  const [offset, setOffset] = useState(NO_OFFSET);

  function getOffset(event: PointerEvent, origin: Point): Point {
    return { x: event.clientX - origin.x, y: event.clientY - origin.y };
  }

  function resetDrag() {
    setStart(null);
    setOffset(NO_OFFSET);
  }

  function onPointerDown(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setStart({ x: event.clientX, y: event.clientY });
  }

  function onPointerMove(event: PointerEvent) {
    if (start) setOffset(getOffset(event, start));
  }

  function onPointerUp(event: PointerEvent) {
    if (!start) return;
    const finalOffset = getOffset(event, start);
    if (Math.hypot(finalOffset.x, finalOffset.y) > MAX_TAP_DISTANCE_PX) onDrop(finalOffset);
    else onTap?.(getOffset(event, event.currentTarget.getBoundingClientRect()));
    resetDrag();
  }

  return {
    offset,
    handlers: { onPointerDown, onPointerMove, onPointerUp, onPointerCancel: resetDrag },
  };
}
