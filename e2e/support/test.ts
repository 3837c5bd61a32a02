import { test as baseTest, expect } from '@playwright/test';

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];

/** Playwright's `test`, which also fails on an uncaught error or a request to another machine. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(`Uncaught error: ${error.message}`));
    page.on('request', request => {
      const { protocol, hostname } = new URL(request.url());
      if (protocol.startsWith('http') && !LOCAL_HOSTS.includes(hostname)) {
        problems.push(`External request: ${request.url()}`);
      }
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };
