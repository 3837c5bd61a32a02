import { randomUUID } from 'node:crypto';
import { createEvictingStorage, createReplyCache } from '~/features/forecast';
import { settingsTable } from '~/features/settings';
import storageLimits from '~/services/storageLimits.json';
import { createMarkLibrary } from '~/test/markLibrary';
import { createMemoryStorage } from '~/test/memoryStorage';
import { createForecastReply } from '~/test/replies';
import { serializeTables } from '~/test/serializeTables';
import { marksTable } from '../../store/marksTable';
import { addImportedMarks, addMark } from '../addMarks';
import { editMark } from '../editMark';
import { removeMarks } from '../removeMarks';

const MEGABYTE = 2 ** 20;
const ANDROID_LIMITS = {
  maxValueBytes: 2 * MEGABYTE,
  maxTotalBytes: storageLimits.androidDatabaseMb * MEGABYTE,
};
const SERVICES = { clock: { getNow: () => 0 }, device: { createId: randomUUID } };
const MARKS = createMarkLibrary(10_000);
const NEW_MARKS = MARKS.map(mark => ({ ...mark, lat: 0 }));
const NAMES = MARKS.map(mark => mark.name);

/** The storage of a Plus angler with `MARKS` and a full cache. */
let fullValues;

async function fillCache(storage) {
  const cache = createReplyCache(storage, storageLimits.cacheBudgetChars);
  const reply = {
    ...createForecastReply({ firstDay: 0, dayCount: 1 }),
    notice: 'x'.repeat(storageLimits.cacheBudgetChars / 40),
  };
  for (let lat = 0; lat < 45; lat += 1) {
    await cache.writeReply({ endpoint: 'forecast', lat, lon: 0, dayCount: 16 }, reply, 0);
  }
}

async function startApp(storage) {
  const cache = createReplyCache(storage, storageLimits.cacheBudgetChars);
  await cache.load();
  await marksTable.load(createEvictingStorage(storage, cache));
  return marksTable.useStore.getState();
}

/** After `failCall(index)`, the call that many calls later rejects, whichever method it is. */
function createFaultyStorage() {
  const storage = createMemoryStorage(fullValues, ANDROID_LIMITS);
  let callsUntilFailure = Infinity;
  const methods = ['getAllKeys', 'getItem', 'setItem', 'removeItem'].map(name => [
    name,
    (...args) =>
      callsUntilFailure-- === 0 ? Promise.reject(new Error('Injected')) : storage[name](...args),
  ]);
  return {
    ...Object.fromEntries(methods),
    values: storage.values,
    failCall: index => (callsUntilFailure = index),
    hasFailed: () => callsUntilFailure < 0,
  };
}

function joinNames(marks) {
  return marks.map(mark => mark.name).join();
}

beforeAll(async () => {
  const settingsValues = await serializeTables({ settings: [{ plus: true }] });
  const storage = createMemoryStorage(settingsValues, ANDROID_LIMITS);
  await fillCache(storage);
  await settingsTable.load(storage);
  await startApp(storage);
  await marksTable.update(() => MARKS);
  fullValues = Object.fromEntries(storage.values);
});

describe('10,000 marks beside a full cache, within Android’s limits', () => {
  it('survive a restart', async () => {
    const { rows } = await startApp(createMemoryStorage(fullValues, ANDROID_LIMITS));
    expect(rows).toEqual(MARKS);
  });

  it('take room from the cache when storage is full', async () => {
    const maxTotalBytes = Buffer.byteLength(Object.values(fullValues).join(''));
    const storage = createMemoryStorage(fullValues, { ...ANDROID_LIMITS, maxTotalBytes });
    await startApp(storage);
    await addImportedMarks(SERVICES, NEW_MARKS.slice(0, 5000));
    expect((await startApp(storage)).rows).toHaveLength(15_000);
  });

  it('write under 130 kB for one edit', async () => {
    const storage = createMemoryStorage(fullValues, ANDROID_LIMITS);
    await startApp(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    await editMark(MARKS[5000].id, { name: 'Steps' });
    expect(setItem.mock.calls.map(([, value]) => value).join('').length).toBeLessThan(130_000);
  });

  it('are left untouched when any one read fails', async () => {
    const readCount = Object.keys(fullValues).filter(key => key.includes('.marks')).length;
    expect(readCount).toBeGreaterThan(30);
    for (let callIndex = 0; callIndex < readCount; callIndex += 1) {
      const storage = createFaultyStorage();
      storage.failCall(callIndex);
      await marksTable.load(storage);
      await expect(addMark(SERVICES, NEW_MARKS[0])).rejects.toThrow('status is "readFailed"');
      expect(Object.fromEntries(storage.values)).toEqual(fullValues);
    }
  });

  it.each([
    [
      'an import',
      () => addImportedMarks(SERVICES, NEW_MARKS.slice(0, 700)),
      [...NAMES, ...NAMES.slice(0, 700)],
    ],
    ['an edit', () => editMark(MARKS[0].id, { name: 'Steps' }), ['Steps', ...NAMES.slice(1)]],
    ['a removal', () => removeMarks([MARKS[0].id, MARKS[9999].id]), NAMES.slice(1, -1)],
  ])('get all of %s or none of it when any one call fails', async (_, write, namesAfter) => {
    let hasFailed = true;
    for (let callIndex = 0; hasFailed; callIndex += 1) {
      const storage = createFaultyStorage();
      await marksTable.load(storage);
      storage.failCall(callIndex);
      const [{ status }] = await Promise.allSettled([write()]);
      hasFailed = storage.hasFailed();
      storage.failCall(Infinity);

      const expected = (status === 'fulfilled' ? namesAfter : NAMES).join();
      expect(joinNames(marksTable.useStore.getState().rows)).toBe(expected);
      expect(joinNames((await startApp(storage)).rows)).toBe(expected);
    }
  });
});
