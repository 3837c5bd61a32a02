import type { Page } from '@playwright/test';
import { createTestMark, PIER } from '~/test/marks';
import { getButton, openApp } from './support/app';
import { downloadSharedFile } from './support/download';
import { expect, test } from './support/test';
import { getReadout, openMark, openTimeline } from './support/timeline';

/** Runs in the page. A band is a long dark run of night sky and sea, down the column of 01:30. */
async function inspectPng(base64: string): Promise<{ bandCount: number; titleImage: string }> {
  const image = await createImageBitmap(
    await (await fetch(`data:image/png;base64,${base64}`)).blob(),
  );
  const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(image, 0, 0);

  const { data } = context.getImageData(200, 0, 1, image.height);
  const darkness = Array.from({ length: image.height }, (_, y) =>
    (data[y * 4] ?? 255) < 100 ? '#' : '.',
  ).join('');
  return {
    bandCount: darkness.replaceAll(/#\.{1,30}(?=#)/g, '#').match(/#{150,}/g)?.length ?? 0,
    titleImage: context.getImageData(0, 80, 600, 70).data.join(),
  };
}

async function sharePicture(page: Page, markName: string, { hidesName }: { hidesName: boolean }) {
  await openMark(page, markName);
  await expect(getReadout(page)).toContainText(/LW 13:19.*gusts \d.*16:22/);
  await getButton(page, 'Share').click();
  await page.getByRole('radio', { name: '3 days' }).click();
  if (hidesName) await page.getByRole('switch', { name: 'Hide mark name' }).click();
  const { name, bytes } = await downloadSharedFile(getButton(page, 'Share picture'));
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  return { name, ...(await page.evaluate(inspectPng, bytes.toString('base64'))) };
}

test('acceptance check 12: a private picture of three days says "Private mark"', async ({
  page,
}) => {
  // A mark that really has that name shows which pixels the words make.
  const reference = createTestMark('Private mark', PIER.lat, PIER.lon);
  await openApp(page, { tier: 'plus', weather: 'calm', tables: { marks: [PIER, reference] } });

  const picture = await sharePicture(page, PIER.name, { hidesName: true });
  const referencePicture = await sharePicture(page, reference.name, { hidesName: false });

  expect(picture.bandCount).toBe(3);
  expect(picture.titleImage === referencePicture.titleImage).toBe(true);
  expect(picture.name).toBe('youngflood-2027-01-08.png');
});

test('on the free tier, a third day opens Upgrade', async ({ page }) => {
  await openTimeline(page, PIER);
  await getButton(page, 'Share').click();
  await page.getByRole('radio', { name: '3 days, locked' }).click();
  await expect(getButton(page, 'Restore')).toBeVisible();
});
