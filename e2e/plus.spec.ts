import type { Page } from '@playwright/test';
import { GOLDEN_GATE, PIER, SYDNEY_HEADS } from '~/test/marks';
import { getButton, openApp, openSection, setDevChoice, type AppOptions } from './support/app';
import { expect, test } from './support/test';
import { waitForIdle } from './support/waitForIdle';

const START_TRIAL = 'Start 7-day free trial';

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

async function openUpgrade(page: Page, options?: AppOptions): Promise<void> {
  await openApp(page, options);
  await openSection(page, 'Settings');
  await getButton(page, 'Upgrade to Plus').click();
}

async function runInDevPanel(page: Page, action: () => Promise<void>): Promise<void> {
  await getButton(page, /^Dev panel/).click();
  await action();
  await getButton(page, /^Dev panel/).click();
}

function advanceClock(page: Page, step: '+1 day' | '+30 days', clickCount = 1): Promise<void> {
  return runInDevPanel(page, async () => {
    for (let clickIndex = 0; clickIndex < clickCount; clickIndex += 1) {
      await getButton(page, step).click();
      await waitForIdle(page);
    }
  });
}

function expectReminders(page: Page, expected: RegExp[]): Promise<void> {
  const reminders = page.getByRole('list', { name: 'reminders' }).getByRole('listitem');
  return runInDevPanel(page, () => expect(reminders).toHaveText(expected));
}

test('free → trial → reminder → paid → lapsed, with nothing deleted, then restore', async ({
  page,
}) => {
  const trialNotice = page.getByText('Your Plus trial turns paid on Friday 15 January');
  await openApp(page, { tables: { marks: [PIER, GOLDEN_GATE, SYDNEY_HEADS] } });

  await test.step('the trial starts, and adding a fourth mark carries on', async () => {
    await getButton(page, /^Add mark/).click();
    await expect(getHeading(page, 'You’ve used your 3 free marks')).toBeVisible();
    await getButton(page, START_TRIAL).click();
    await page.getByRole('textbox', { name: 'Coordinates' }).fill('50.1, -5.5');
    await page.getByRole('textbox', { name: 'Name' }).fill('Outer reef');
    await getButton(page, 'Save').click();
    await expect(getHeading(page, 'Marks')).toBeVisible();
    await expectReminders(page, [/^Scheduled.*2027-01-13T10:3/, /^Scheduled.*2027-01-14T10:3/]);
    await expect(trialNotice).toBeHidden();
  });

  await test.step('the reminders and the notice come before it turns paid', async () => {
    await advanceClock(page, '+1 day', 5);
    await expectReminders(page, [/^Delivered.*in 2 days/, /^Scheduled.*in 24 hours/]);
    await expect(trialNotice).toBeVisible();
    await advanceClock(page, '+1 day');
    await expectReminders(page, [/^Delivered/, /^Delivered/]);
  });

  await test.step('it turns paid', async () => {
    await advanceClock(page, '+1 day');
    await expect(trialNotice).toBeHidden();
    await openSection(page, 'Settings');
    await expect(page.getByText('Renews on Sunday 14 February 2027.')).toBeVisible();
  });

  await test.step('it lapses, and all four marks remain', async () => {
    await setDevChoice(page, 'renewal', 'cancelled');
    await expect(page.getByText('Cancelled. Plus ends on Sunday 14 February')).toBeVisible();
    await advanceClock(page, '+30 days');
    await expect(getHeading(page, 'Free plan')).toBeVisible();
    await openSection(page, 'Marks');
    for (const name of ['Pier', 'Golden Gate', 'Sydney Heads', 'Outer reef']) {
      await expect(page.getByRole('main').getByText(name, { exact: true })).toBeVisible();
    }
  });

  await test.step('there is no second trial, and Restore brings Plus back', async () => {
    await setDevChoice(page, 'tier', 'restorable');
    await getButton(page, /^Add mark/).click();
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await getButton(page, 'Restore').click();
    await expect(getHeading(page, 'Add mark')).toBeVisible();
  });
});

test('cancelling the trial removes its reminders', async ({ page }) => {
  await openApp(page, { tier: 'trial' });
  await expectReminders(page, [/^Scheduled/, /^Scheduled/]);
  await setDevChoice(page, 'renewal', 'cancelled');
  await expectReminders(page, []);
});

test('a refused purchase stays free, and Retry completes it', async ({ page }) => {
  await openUpgrade(page, { storeAnswer: 'refused' });
  await getButton(page, START_TRIAL).click();
  await expect(page.getByText('Your plan hasn’t changed.')).toBeVisible();
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'Plus trial')).toBeVisible();
});

test('an empty restore is reported', async ({ page }) => {
  await openUpgrade(page);
  await getButton(page, 'Restore').click();
  await expect(page.getByRole('status')).toContainText('No Plus subscription was found');
});

test('a cancelled purchase stays free, with no message', async ({ page }) => {
  await openUpgrade(page, { storeAnswer: 'cancelled' });
  await getButton(page, START_TRIAL).click();
  await expect(page.getByRole('status')).toBeHidden();
  await getButton(page, 'Stay on free').click();
  await expect(getHeading(page, 'Free plan')).toBeVisible();
});

test('a pending purchase starts Plus only when it is approved', async ({ page }) => {
  await openUpgrade(page, { storeAnswer: 'pending' });
  await getButton(page, START_TRIAL).click();
  await expect(page.getByRole('status')).toContainText('waiting for approval');
  await setDevChoice(page, 'tier', 'plus');
  await expect(getHeading(page, 'Plus plan')).toBeVisible();
});

test('offline, Upgrade sells nothing until it has the store’s price', async ({ page }) => {
  await openUpgrade(page, { network: 'offline' });
  await expect(page.getByRole('status')).toContainText('Couldn’t reach the store');
  await expect(getButton(page, START_TRIAL)).toBeHidden();
  await setDevChoice(page, 'network', 'online');
  await expect(page.getByText('£2.99 a month', { exact: true })).toBeVisible();
});

test('Plus holds over a restart while the store is unreachable', async ({ page }) => {
  await openApp(page, { tier: 'plus' });
  await openApp(page, { tier: 'lapsed', storeAnswer: 'unreachable' });
  await openSection(page, 'Settings');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getHeading(page, 'Plus plan')).toBeVisible();
});
