import { chromium, type Browser, type Page } from '@playwright/test';
import { execSync, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP_PORT, APP_URL, BACKEND_PORT, BACKEND_URL, REUSES_SERVERS } from './addresses';
import { CHROMIUM_OPTIONS, PHONE_IN_LONDON } from './browser';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 240;

async function waitForServer(url: string): Promise<void> {
  for (let attempt = 0; attempt < MAX_POLL_COUNT; attempt += 1) {
    if (
      await fetch(url).then(
        response => response.ok,
        () => false,
      )
    )
      return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${MAX_POLL_COUNT * POLL_INTERVAL_MS} ms`);
}

function startServers() {
  execSync('npm run -s build:preview', { stdio: ['ignore', 'ignore', 'inherit'] });
  const env = { ...process.env, APP_PORT, PORT: BACKEND_PORT };
  return ['dev/server/main.ts', 'dev/servePreview.ts'].map(entry =>
    spawn(process.execPath, ['--import', 'tsx', entry], { env, stdio: 'ignore' }),
  );
}

export async function openPhonePage(browser: Browser): Promise<Page> {
  const page = await browser.newPage(PHONE_IN_LONDON);
  // tsx wraps named functions in this helper, which does not travel with them into the page.
  await page.addInitScript('window.__name = target => target');
  return page;
}

/** Runs `task` against the optimised browser build and the dev backend. */
export async function runInBrowser(task: (browser: Browser) => Promise<void>): Promise<void> {
  const servers = REUSES_SERVERS ? [] : startServers();
  const browser = await chromium.launch(CHROMIUM_OPTIONS);
  try {
    await Promise.all([APP_URL, `${BACKEND_URL}/health`].map(waitForServer));
    await task(browser);
  } finally {
    await browser.close();
    for (const server of servers) server.kill();
  }
}
