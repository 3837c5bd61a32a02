import type { KeyValueStorage } from './keyValueStorage';
import { getManifestKey, listStoredPageIds, writeManifest, type TableFormat } from './tableFormat';

/** Backs up a corrupt manifest, then replaces it with one that names every page in storage. */
export async function rebuildManifest(
  storage: KeyValueStorage,
  format: TableFormat<unknown>,
): Promise<void> {
  const manifestKey = getManifestKey(format.name);
  const corruptText = await storage.getItem(manifestKey);
  if (corruptText !== null) await storage.setItem(`${manifestKey}.backup`, corruptText);
  await writeManifest(storage, format, await listStoredPageIds(storage, format.name));
}
