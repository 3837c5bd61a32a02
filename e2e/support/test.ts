import { test as baseTest, expect, type Page, type Request } from '@playwright/test';
import { APP_URL } from './addresses';
import { PHONE_IN_LONDON, VIEWPORTS } from './browser';

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];
/** Loading this stops the app, and still gives access to its origin's storage. */
const BLANK_URL = `${APP_URL}/blank`;

/** Fails the test on an uncaught error or a request to another machine. */
async function runMonitoredTest(page: Page, runTest: (page: Page) => Promise<void>): Promise<void> {
  const problems: string[] = [];

  function recordError(error: Error) {
    problems.push(`Uncaught error: ${error.message}`);
  }

  function recordExternalRequest(request: Request) {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname)) {
      problems.push(`External request: ${request.url()}`);
    }
  }

  page.on('pageerror', recordError).on('request', recordExternalRequest);
  await runTest(page);
  page.off('pageerror', recordError).off('request', recordExternalRequest);
  expect(problems).toEqual([]);
}

async function resetPage(page: Page): Promise<void> {
  await page.route(BLANK_URL, route => route.fulfill({ contentType: 'text/html' }));
  await page.goto(BLANK_URL);
  await page.evaluate(() => localStorage.clear());
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.emulateMedia({ colorScheme: 'light', reducedMotion: 'no-preference' });
  await page.setViewportSize(VIEWPORTS.phone);
}

/**
 * A worker's tests share one page, which is reset before each. A new page would compile the app,
 * CanvasKit and its shaders again, which takes longer than most tests.
 */
export const test = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, runTests) => runTests(await browser.newPage(PHONE_IN_LONDON)),
    { scope: 'worker' },
  ],
  page: async ({ workerPage }, runTest) => {
    await resetPage(workerPage);
    await runMonitoredTest(workerPage, runTest);
  },
});

/** For a test that sets what `resetPage` cannot undo: a locale, a time zone or an init script. */
export const isolatedTest = baseTest.extend({
  page: ({ page }, runTest) => runMonitoredTest(page, runTest),
});

export { expect };
