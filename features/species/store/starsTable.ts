import { z } from 'zod';
import { instantSchema } from '~/contract';
import { createTableStore } from '~/lib/persistence';

export const starsTable = createTableStore({
  name: 'stars',
  version: 1,
  rowSchema: z.object({ speciesId: z.string().min(1), starredAt: instantSchema }),
});
