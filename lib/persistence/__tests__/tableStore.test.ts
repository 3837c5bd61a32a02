import fc from 'fast-check';
import { z } from 'zod';
import { createMemoryStorage } from '~/test/memoryStorage';
import { MAX_PAGE_CHARS } from '../paginateRows';
import { createTableStore, StorageWriteError } from '../tableStore';

const MANIFEST_KEY = 'youngflood.notes';
const FIRST_PAGE_KEY = 'youngflood.notes:1';
const ONE_PAGE_MANIFEST = '{"version":1,"pageIds":[1]}';

async function loadTable(storage) {
  const table = createTableStore({
    name: 'notes',
    version: 1,
    rowSchema: z.object({ text: z.string() }),
  });
  await table.load(storage);
  return table;
}

function getTexts(table) {
  return table.useStore.getState().rows.map(row => row.text);
}

function appendTexts(table, ...texts) {
  return table.update(rows => [...rows, ...texts.map(text => ({ text }))]);
}

test('concurrent updates are applied in order', async () => {
  const storage = createMemoryStorage();
  const table = await loadTable(storage);
  await Promise.all([appendTexts(table, 'a'), appendTexts(table, 'b')]);
  expect(getTexts(await loadTable(storage))).toEqual(['a', 'b']);
});

test('an update made during the first read waits for it', async () => {
  const storage = createMemoryStorage({
    [MANIFEST_KEY]: ONE_PAGE_MANIFEST,
    [FIRST_PAGE_KEY]: '[{"text":"saved"}]',
  });
  const table = createTableStore({
    name: 'notes',
    version: 1,
    rowSchema: z.object({ text: z.string() }),
  });
  await Promise.all([table.load(storage), appendTexts(table, 'early')]);
  expect(getTexts(await loadTable(storage))).toEqual(['saved', 'early']);
});

test('a failed write is reported and not published', async () => {
  const storage = createMemoryStorage();
  const table = await loadTable(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('disk full'));
  await expect(appendTexts(table, 'a')).rejects.toThrow(StorageWriteError);
  expect(getTexts(table)).toEqual([]);
});

test.each([
  ['page', 'youngflood.notes:2'],
  ['manifest', MANIFEST_KEY],
])('a failed write of the %s leaves storage as it was', async (_name, failingKey) => {
  const values = { [MANIFEST_KEY]: ONE_PAGE_MANIFEST, [FIRST_PAGE_KEY]: '[{"text":"saved"}]' };
  const storage = createMemoryStorage(values);
  const table = await loadTable({
    ...storage,
    setItem: (key, value) =>
      key === failingKey ? Promise.reject(new Error('disk full')) : storage.setItem(key, value),
  });
  await expect(appendTexts(table, 'a')).rejects.toThrow(StorageWriteError);
  expect(Object.fromEntries(storage.values)).toEqual(values);
});

test('after a failed read, writes are refused', async () => {
  const storage = createMemoryStorage();
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
  await expect(appendTexts(await loadTable(storage), 'a')).rejects.toThrow('readFailed');
});

describe.each([
  ['newerVersion', { [MANIFEST_KEY]: '{"version":2,"chunks":{}}' }],
  ['corrupt', { [MANIFEST_KEY]: '{"versi', [FIRST_PAGE_KEY]: '[{"text":"a"}]' }],
  ['corrupt', { [FIRST_PAGE_KEY]: '[{"text":"a"}]' }],
])('a %s table stored as %j', (expectedStatus, values) => {
  test('is left unchanged by a write', async () => {
    const storage = createMemoryStorage(values);
    await expect(appendTexts(await loadTable(storage), 'b')).rejects.toThrow(expectedStatus);
    expect(Object.fromEntries(storage.values)).toEqual(values);
  });
});

test('recovery rebuilds a corrupt manifest from the pages', async () => {
  const storage = createMemoryStorage({
    [MANIFEST_KEY]: '{"versi',
    [FIRST_PAGE_KEY]: '[{"text":"a"}]',
  });
  const table = await loadTable(storage);
  await table.recover(storage);
  expect(getTexts(table)).toEqual(['a']);
});

test.each([
  ['an invalid row', '[{"text":"a"},{"text":7}]', '{"text":7}'],
  ['a corrupt page', '[{"text":"trunc', '[{"text":"trunc'],
])('%s is kept through later writes', async (_name, pageText, expectedText) => {
  const storage = createMemoryStorage({
    [MANIFEST_KEY]: ONE_PAGE_MANIFEST,
    [FIRST_PAGE_KEY]: pageText,
  });
  await (await loadTable(storage)).update(() => [{ text: 'b' }]);
  expect((await loadTable(storage)).useStore.getState().hasUnreadableRows).toBe(true);
  expect([...storage.values.values()].join()).toContain(expectedText);
});

test('single additions share a page', async () => {
  const storage = createMemoryStorage();
  const table = await loadTable(storage);
  for (const text of 'abcdef') await appendTexts(table, text);
  expect(storage.values.size).toBe(2);
});

test('editing one of 10,000 rows writes about one page', async () => {
  const storage = createMemoryStorage();
  await appendTexts(await loadTable(storage), ...Array(10_000).fill('x'.repeat(150)));
  const table = await loadTable(storage);
  const writeSpy = jest.spyOn(storage, 'setItem');
  await table.update(rows => rows.map((row, index) => (index === 5000 ? { text: 'edited' } : row)));
  const writtenChars = writeSpy.mock.calls.reduce((sum, [, value]) => sum + value.length, 0);
  expect(writtenChars).toBeLessThan(1.1 * MAX_PAGE_CHARS);
});

test('any sequence of insertions and removals reads back unchanged', async () => {
  const splice = fc.record({
    index: fc.nat(30),
    removeCount: fc.nat(4),
    lengths: fc.array(fc.nat(MAX_PAGE_CHARS / 4), { maxLength: 8 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(splice, { minLength: 1 }), async splices => {
      const storage = createMemoryStorage();
      const table = await loadTable(storage);
      const expectedRows = [];
      for (const { index, removeCount, lengths } of splices) {
        expectedRows.splice(
          index,
          removeCount,
          ...lengths.map(length => ({ text: 'x'.repeat(length) })),
        );
        await table.update(() => [...expectedRows]);
      }
      expect(getTexts(await loadTable(storage))).toEqual(expectedRows.map(row => row.text));
    }),
    { seed: 1, numRuns: 40 },
  );
});
