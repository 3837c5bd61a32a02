import { z } from 'zod';
import { createValueStore } from '~/lib/persistence';

export const selectedMarkStore = createValueStore({
  name: 'selected-mark',
  version: 1,
  rowSchema: z.object({ markId: z.string().nullable().default(null) }),
});

export const selectedMarkTable = selectedMarkStore.table;

/** Makes a mark the one that the planner and the fish guide work on. */
export function selectMark(markId: string): Promise<void> {
  return selectedMarkStore.editValue({ markId });
}
