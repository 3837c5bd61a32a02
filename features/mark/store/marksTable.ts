import { createTableStore } from '~/lib/persistence';
import { storedMarkSchema } from '../model/mark';

export const marksTable = createTableStore({
  name: 'marks',
  version: 1,
  rowSchema: storedMarkSchema,
});
