import { z } from 'zod';
import type { KeyValueStorage } from './keyValueStorage';

/** A table is a list of records, stored as a manifest and the immutable pages that it names. */
export interface TableFormat<Row> {
  name: string;
  version: number;
  rowSchema: z.ZodType<Row>;
}

export interface Page {
  id: number;
  /** Compared by identity, to find the pages that an update leaves unchanged. */
  rows: readonly unknown[];
  charCount: number;
}

/** A table as it stands in storage. */
export interface TableSnapshot<Row> {
  hasManifest: boolean;
  rows: readonly Row[];
  pages: readonly Page[];
  /** Rows that fail the schema. Every write carries them over unchanged. */
  invalidRows: readonly unknown[];
  /** Pages that are not a JSON array. They stay in the manifest and are never deleted. */
  corruptPageIds: readonly number[];
}

export const manifestSchema = z.object({ version: z.int(), pageIds: z.array(z.int()) });

export function getManifestKey(tableName: string): string {
  return `youngflood.${tableName}`;
}

export function getPageKey(tableName: string, pageId: number): string {
  return `${getManifestKey(tableName)}:${pageId}`;
}

/** The ids of all of a table's pages in storage, in ascending order, named by the manifest or not. */
export async function listStoredPageIds(
  storage: KeyValueStorage,
  tableName: string,
): Promise<number[]> {
  const prefix = `${getManifestKey(tableName)}:`;
  return (await storage.getAllKeys())
    .filter(key => key.startsWith(prefix))
    .map(key => Number(key.slice(prefix.length)))
    .filter(Number.isInteger)
    .sort((a, b) => a - b);
}

export function writeManifest(
  storage: KeyValueStorage,
  { name, version }: TableFormat<unknown>,
  pageIds: readonly number[],
): Promise<void> {
  return storage.setItem(getManifestKey(name), JSON.stringify({ version, pageIds }));
}
