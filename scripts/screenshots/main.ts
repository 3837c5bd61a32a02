import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { getButton, openApp, openSection, type AppOptions } from '~/e2e/support/app';
import { PHONE_IN_LONDON, VIEWPORTS } from '~/e2e/support/browser';
import { runInBrowser } from '~/e2e/support/runInBrowser';
import { openMark } from '~/e2e/support/timeline';
import { PALETTES } from '~/lib/theme/palette';
import { createTestMark, GOLDEN_GATE, PIER } from '~/test/marks';
import { createTestWindow } from '~/test/fishingWindows';

/** Long enough for replies, the canvas and the drawer's animation. */
const SETTLE_MS = 2500;
const GAP = 16;

const PHONE_OPTIONS: AppOptions = {
  now: '2027-06-09T19:20Z',
  tables: {
    marks: [
      createTestMark('The wreck', 51.05, 1.45, { kind: 'boat' }),
      createTestMark('Outer reef', 50.08, -5.5, { kind: 'kayak' }),
      { ...PIER, createdAt: '2027-02-01T00:00:00.000Z' },
    ],
    'selected-mark': [{ markId: PIER.id }],
    'fishing-windows': [createTestWindow('19:00', '23:00', [3, 6, 0])],
    'planner-prefs': [{ tideMode: 'state', tideState: 'flood' }],
    'target-species': [{ speciesId: 'dicentrarchus-labrax' }],
  },
};

const TABLET_OPTIONS: AppOptions = {
  now: '2027-01-19T02:20Z',
  tables: {
    marks: [
      GOLDEN_GATE,
      createTestMark('Berkeley flats', 37.87, -122.35),
      createTestMark('Pillar Point', 37.49, -122.5),
    ],
  },
};

async function openPage(browser: Browser, context: BrowserContextOptions, options: AppOptions) {
  const page = await browser.newPage({ ...PHONE_IN_LONDON, ...context });
  await openApp(page, { tier: 'plus', panel: 'off', ...options });
  return page;
}

async function capturePage(page: Page): Promise<Buffer> {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function capturePhoneScreens(browser: Browser): Promise<Buffer[]> {
  const page = await openPage(browser, { deviceScaleFactor: 2 }, PHONE_OPTIONS);
  const screens = [await capturePage(page)];
  await openMark(page, PIER.name);
  screens.push(await capturePage(page));
  await getButton(page, 'Back').click();
  await openSection(page, 'Planner');
  screens.push(await capturePage(page));
  await openSection(page, 'Species');
  await page.getByRole('searchbox').fill('lubina');
  await getButton(page, /^European sea bass/).click();
  return [...screens, await capturePage(page)];
}

async function joinScreens(browser: Browser, screens: Buffer[]): Promise<Buffer> {
  const { width, height } = VIEWPORTS.phone;
  const page = await browser.newPage({
    viewport: { width: screens.length * (width + GAP) + GAP, height: height + 2 * GAP },
  });
  const images = screens.map(
    screen =>
      `<img width="${width}" style="border-radius: 20px" src="data:image/png;base64,${screen.toString('base64')}">`,
  );
  await page.setContent(
    `<body style="display: flex; gap: ${GAP}px; margin: ${GAP}px; background: ${PALETTES.light.border}">${images.join('')}</body>`,
  );
  return page.screenshot();
}

void runInBrowser(async browser => {
  await writeFile(
    'docs/images/phone.png',
    await joinScreens(browser, await capturePhoneScreens(browser)),
  );

  const tablet = await openPage(
    browser,
    { viewport: VIEWPORTS.tablet, colorScheme: 'dark', timezoneId: 'America/Los_Angeles' },
    TABLET_OPTIONS,
  );
  await openMark(tablet, GOLDEN_GATE.name);
  await writeFile('docs/images/tablet.png', await capturePage(tablet));
});
