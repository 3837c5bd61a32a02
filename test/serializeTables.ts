import { z } from 'zod';
import { createTableStore } from '~/lib/persistence';
import { createMemoryStorage } from './memoryStorage';

/** Rows by table name, such as `{ marks: [PIER], settings: [{ comfort: 'hardy' }] }`. */
export type TableRows = Record<string, readonly unknown[]>;

/** The storage values of an app that has saved `tables`. */
export async function serializeTables(tables: TableRows): Promise<Record<string, string>> {
  const storage = createMemoryStorage();
  for (const [name, rows] of Object.entries(tables)) {
    const table = createTableStore({ name, version: 1, rowSchema: z.unknown() });
    await table.load(storage);
    await table.update(() => rows);
  }
  return Object.fromEntries(storage.values);
}
