import { z } from 'zod';
import { parseJson } from '../parseJson';
import type { KeyValueStorage } from './keyValueStorage';
import {
  getManifestKey,
  getPageKey,
  listStoredPageIds,
  manifestSchema,
  type Page,
  type TableFormat,
  type TableSnapshot,
} from './tableFormat';

export type ReadResult<Row> =
  { status: 'ready'; snapshot: TableSnapshot<Row> } | { status: 'corrupt' | 'newerVersion' };

const pageSchema = z.array(z.unknown());
const versionSchema = manifestSchema.pick({ version: true });

async function readPages<Row>(
  storage: KeyValueStorage,
  format: TableFormat<Row>,
  pageIds: readonly number[],
): Promise<Omit<TableSnapshot<Row>, 'hasManifest'>> {
  const texts = await Promise.all(pageIds.map(id => storage.getItem(getPageKey(format.name, id))));
  const rows: Row[] = [];
  const invalidRows: unknown[] = [];
  const pages: Page[] = [];
  const corruptPageIds: number[] = [];

  function parseRow(storedRow: unknown): unknown {
    const result = format.rowSchema.safeParse(storedRow);
    if (!result.success) {
      invalidRows.push(storedRow);
      return storedRow;
    }
    rows.push(result.data);
    return result.data;
  }

  for (const [index, id] of pageIds.entries()) {
    const text = texts[index] ?? '';
    const storedRows = parseJson(text, pageSchema);
    if (storedRows) pages.push({ id, rows: storedRows.map(parseRow), charCount: text.length });
    else corruptPageIds.push(id);
  }
  return { rows, pages, invalidRows, corruptPageIds };
}

/** Reads and validates a table. It never writes, and it rejects if `storage` does. */
export async function readTable<Row>(
  storage: KeyValueStorage,
  format: TableFormat<Row>,
): Promise<ReadResult<Row>> {
  const manifestText = await storage.getItem(getManifestKey(format.name));
  if (manifestText === null) {
    // A manifest is written before the first page, so pages without one mean that it was lost.
    const hasPages = (await listStoredPageIds(storage, format.name)).length > 0;
    if (hasPages) return { status: 'corrupt' };
    return {
      status: 'ready',
      snapshot: { hasManifest: false, rows: [], pages: [], invalidRows: [], corruptPageIds: [] },
    };
  }

  const storedVersion = parseJson(manifestText, versionSchema)?.version ?? 0;
  if (storedVersion > format.version) return { status: 'newerVersion' };

  const manifest = parseJson(manifestText, manifestSchema);
  if (manifest?.version !== format.version) return { status: 'corrupt' };
  const content = await readPages(storage, format, manifest.pageIds);
  return { status: 'ready', snapshot: { hasManifest: true, ...content } };
}
