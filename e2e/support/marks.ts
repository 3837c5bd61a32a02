import type { Page } from '@playwright/test';
import { getButton } from './app';

/** Adds the first mark from the empty list's search. The mark takes the name of the place. */
export async function addFirstMark(page: Page, placeName: string): Promise<void> {
  await page.getByRole('searchbox').fill(placeName);
  await getButton(page, new RegExp(`^${placeName}`))
    .first()
    .click();
  await getButton(page, 'Save').click();
}

export async function pickGpxFile(page: Page, xml: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import GPX').click();
  const file = {
    name: 'MARKS.GPX',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(xml),
  };
  await (await chooser).setFiles(file);
}
