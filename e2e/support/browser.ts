import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

/** The headless shell comes first, because it spends no time on a browser's own interface. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium(): string {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export const CHROMIUM_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

export const PHONE_IN_LONDON: BrowserContextOptions = {
  viewport: VIEWPORTS.phone,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};
