import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

/** Presses a control that shares a file, which a browser downloads. */
export async function downloadSharedFile(
  control: Locator,
): Promise<{ name: string; bytes: Buffer }> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
