import type { Mark } from '~/features/mark';
import { createTestMark } from './marks';

/** "Mark 0", "Mark 1" and so on, in rows of 100 across the English Channel. */
export function createMarkLibrary(markCount: number): Mark[] {
  return Array.from({ length: markCount }, (_, index) =>
    createTestMark(`Mark ${index}`, 50.6 - Math.floor(index / 100) / 200, -3 + (index % 100) / 50, {
      notes: 'Mixed ground with a gully on the east side. Best on the first of the flood.',
    }),
  );
}
