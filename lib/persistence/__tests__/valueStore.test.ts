import { z } from 'zod';
import { createMemoryStorage } from '~/test/memoryStorage';
import { serializeTables } from '~/test/serializeTables';
import { createValueStore } from '../valueStore';

async function loadStore(storage) {
  const rowSchema = z.object({ size: z.int().default(1), color: z.string().default('red') });
  const store = createValueStore({ name: 'options', version: 1, rowSchema });
  await store.table.load(storage);
  return store;
}

test('a member missing from storage takes its default', async () => {
  const store = await loadStore(
    createMemoryStorage(await serializeTables({ options: [{ size: 5 }] })),
  );
  expect(store.getValue()).toEqual({ size: 5, color: 'red' });
});

test('concurrent edits of different members are both saved', async () => {
  const storage = createMemoryStorage();
  const store = await loadStore(storage);
  await Promise.all([store.editValue({ size: 2 }), store.editValue({ color: 'blue' })]);
  expect((await loadStore(storage)).getValue()).toEqual({ size: 2, color: 'blue' });
});

test('an edit that changes nothing writes nothing', async () => {
  const storage = createMemoryStorage();
  await (await loadStore(storage)).editValue({ size: 1 });
  expect(storage.values.size).toBe(0);
});
