import { GUTTER_WIDTH, HOUR_WIDTH } from '../model/layout';

/** The reading line sits this far across, so that most of what shows is still to come. */
const READING_LINE_SHARE = 0.3;

export interface Viewport {
  /** Screen points to one scene point. */
  zoom: number;
  /** The visible width right of the gutter, in scene points, like `readingX`. */
  sceneWidth: number;
  /** The reading line's distance from the gutter. */
  readingX: number;
}

export function createViewport(screenWidth: number, zoom: number): Viewport {
  const sceneWidth = screenWidth / zoom - GUTTER_WIDTH;
  const readingX = Math.floor((sceneWidth * READING_LINE_SHARE) / HOUR_WIDTH) * HOUR_WIDTH;
  return { zoom, sceneWidth, readingX };
}
