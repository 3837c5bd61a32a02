import type { KeyValueStorage } from './keyValueStorage';
import { paginateRows } from './paginateRows';
import {
  getPageKey,
  listStoredPageIds,
  writeManifest,
  type TableFormat,
  type TableSnapshot,
} from './tableFormat';

function listPageIds({ corruptPageIds, pages }: TableSnapshot<unknown>): number[] {
  return [...corruptPageIds, ...pages.map(page => page.id)];
}

/**
 * Replaces a table's rows by copy-on-write: changed pages go under new keys, and one write of the
 * manifest commits them all. A failure at any earlier point leaves the previous rows whole.
 */
export async function writeTable<Row>(
  storage: KeyValueStorage,
  format: TableFormat<Row>,
  previous: TableSnapshot<Row>,
  rows: readonly Row[],
): Promise<TableSnapshot<Row>> {
  if (!previous.hasManifest) await writeManifest(storage, format, []);

  const storedPageIds = await listStoredPageIds(storage, format.name);
  const firstFreeId = Math.max(0, ...storedPageIds, ...previous.corruptPageIds) + 1;
  const allRows = [...previous.invalidRows, ...rows];
  const { pages, newPageTexts } = paginateRows(allRows, previous.pages, firstFreeId);
  const next = { ...previous, hasManifest: true, rows, pages };

  /** A failed removal only wastes space until the next write, which tries again. */
  async function removePagesOutside(snapshot: TableSnapshot<Row>): Promise<void> {
    const usedIds = new Set(listPageIds(snapshot));
    const unusedIds = [...storedPageIds, ...newPageTexts.keys()].filter(id => !usedIds.has(id));
    await Promise.allSettled(unusedIds.map(id => storage.removeItem(getPageKey(format.name, id))));
  }

  try {
    for (const [id, text] of newPageTexts) await storage.setItem(getPageKey(format.name, id), text);
    await writeManifest(storage, format, listPageIds(next));
  } catch (error) {
    await removePagesOutside(previous);
    throw error;
  }
  await removePagesOutside(next);
  return next;
}
