import type { Shape } from '~/features/timeline';

export const MAX_SHARED_DAYS = 3;

export interface PictureOptions {
  /** An index into the timeline's days. */
  firstDayIndex: number;
  dayCount: number;
  hidesName: boolean;
}

/** A share picture as plain shapes. */
export interface SharePicture {
  width: number;
  height: number;
  shapes: Shape[];
  fileName: string;
  /** What the picture shows, for a screen reader. */
  description: string;
}
