import { editSettings, getSettings, settingsTable } from '~/features/settings';
import { DAY_MS, HOUR_MS } from '~/lib/time';
import { FREE_STATUS, PENDING_STATUS } from '~/services/billing';
import { createMemoryStorage } from '~/test/memoryStorage';
import { serializeTables } from '~/test/serializeTables';
import { useBillingStatusStore } from '../../store/billingStatusStore';
import { purchasePlus, refreshSubscription, restorePlus } from '../subscription';

const NOW = Date.parse('2027-01-08T10:30:00Z');
const TRIAL_END = NOW + 7 * DAY_MS;
const PAID_STATUS = { ...FREE_STATUS, plus: true, willRenew: true };
const TRIAL_STATUS = { ...PAID_STATUS, trialEndsAt: TRIAL_END };

let services;
let reminderTimesById;

function listReminderTimes() {
  return [...reminderTimesById.values()];
}

function refreshWithStatus(status) {
  services.billing.getStatus.mockResolvedValue(status);
  return refreshSubscription(services);
}

function purchaseWithStatus(status) {
  services.billing.purchase.mockResolvedValue(status);
  return purchasePlus(services);
}

beforeEach(async () => {
  useBillingStatusStore.setState(useBillingStatusStore.getInitialState());
  reminderTimesById = new Map();
  services = {
    billing: { getStatus: jest.fn(), purchase: jest.fn(), restore: jest.fn() },
    clock: { getNow: jest.fn(() => NOW) },
    reminders: {
      requestPermission: jest.fn(async () => {}),
      scheduleReminder: jest.fn(async ({ id, time }) => reminderTimesById.set(id, time)),
      cancelReminder: async id => reminderTimesById.delete(id),
    },
  };
  await settingsTable.load(createMemoryStorage());
});

afterEach(() => jest.restoreAllMocks());

describe('the tier', () => {
  it('is saved with the trial’s end after a purchase', async () => {
    await purchaseWithStatus(TRIAL_STATUS);
    expect(getSettings()).toMatchObject({ plus: true, trialEndsAt: '2027-01-15T10:30:00.000Z' });
  });

  it.each([
    ['cancelled', null],
    ['pending', PENDING_STATUS],
  ])('stays free after a %s purchase', async (_, status) => {
    await purchaseWithStatus(status);
    expect(getSettings().plus).toBe(false);
  });

  it('is Plus after a restore', async () => {
    services.billing.restore.mockResolvedValue(PAID_STATUS);
    await restorePlus(services);
    expect(getSettings().plus).toBe(true);
  });

  it('returns to free on expiry, and other settings are kept', async () => {
    await editSettings({ comfort: 'hardy' });
    await refreshWithStatus(TRIAL_STATUS);
    await refreshWithStatus(FREE_STATUS);
    expect(getSettings()).toMatchObject({ plus: false, trialEndsAt: null, comfort: 'hardy' });
  });

  it('is unchanged by a failed refresh, which is flagged', async () => {
    await refreshWithStatus(PAID_STATUS);
    services.billing.getStatus.mockRejectedValue(new Error('unreachable'));
    await refreshSubscription(services);
    expect(getSettings().plus).toBe(true);
    expect(useBillingStatusStore.getState().hasRefreshFailed).toBe(true);
  });

  it('is unchanged by a failed restore', async () => {
    await refreshWithStatus(PAID_STATUS);
    services.billing.restore.mockRejectedValue(new Error('unreachable'));
    await expect(restorePlus(services)).rejects.toThrow('unreachable');
    expect(getSettings().plus).toBe(true);
  });

  it('is not overwritten by a slow refresh that began before a purchase', async () => {
    const slowStatus = new Promise(resolve => setImmediate(resolve, FREE_STATUS));
    await Promise.all([refreshWithStatus(slowStatus), purchaseWithStatus(PAID_STATUS)]);
    expect(getSettings().plus).toBe(true);
  });

  it('does not replace saved settings when it arrives before storage is read', async () => {
    const storage = createMemoryStorage(
      await serializeTables({ settings: [{ comfort: 'hardy' }] }),
    );
    const getItem = key => new Promise(resolve => setImmediate(resolve, storage.getItem(key)));
    await Promise.all([
      settingsTable.load({ ...storage, getItem }),
      refreshWithStatus(PAID_STATUS),
    ]);
    await settingsTable.load(storage);
    expect(getSettings()).toMatchObject({ comfort: 'hardy', plus: true });
  });
});

describe('trial reminders', () => {
  it('are due 48 and 24 hours before the end', async () => {
    await purchaseWithStatus(TRIAL_STATUS);
    expect(listReminderTimes()).toEqual([TRIAL_END - 48 * HOUR_MS, TRIAL_END - 24 * HOUR_MS]);
  });

  it('are not doubled by refreshes', async () => {
    await purchaseWithStatus(TRIAL_STATUS);
    await Promise.all([refreshWithStatus(TRIAL_STATUS), refreshWithStatus(TRIAL_STATUS)]);
    expect(listReminderTimes()).toHaveLength(2);
  });

  it('are not scheduled in the past', async () => {
    services.clock.getNow.mockReturnValue(TRIAL_END - 30 * HOUR_MS);
    await refreshWithStatus(TRIAL_STATUS);
    expect(listReminderTimes()).toEqual([TRIAL_END - 24 * HOUR_MS]);
  });

  it.each([
    ['is cancelled', { ...TRIAL_STATUS, willRenew: false }],
    ['turns paid', PAID_STATUS],
    ['is revoked', FREE_STATUS],
  ])('are removed when the trial %s', async (_, status) => {
    await purchaseWithStatus(TRIAL_STATUS);
    await refreshWithStatus(status);
    expect(listReminderTimes()).toEqual([]);
  });

  it('do not return when the store cannot report on a cancelled trial', async () => {
    await refreshWithStatus({ ...TRIAL_STATUS, willRenew: false });
    await refreshWithStatus({ ...TRIAL_STATUS, willRenew: null });
    expect(listReminderTimes()).toEqual([]);
  });

  it('do not fail the purchase when notifications fail', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    services.reminders.requestPermission.mockRejectedValue(new Error('not allowed'));
    services.reminders.scheduleReminder.mockRejectedValue(new Error('not allowed'));
    await purchaseWithStatus(TRIAL_STATUS);
    expect(getSettings().plus).toBe(true);
  });
});

describe('notification permission', () => {
  it('is requested when a trial starts', async () => {
    await purchaseWithStatus(TRIAL_STATUS);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested when a pending purchase becomes a trial', async () => {
    await purchaseWithStatus(PENDING_STATUS);
    await refreshWithStatus(TRIAL_STATUS);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested again by a refresh during the trial', async () => {
    await purchaseWithStatus(TRIAL_STATUS);
    await refreshWithStatus(TRIAL_STATUS);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested once if the trial cannot be saved', async () => {
    await settingsTable.load(createMemoryStorage({}, { maxTotalBytes: 0 }));
    await refreshWithStatus(TRIAL_STATUS);
    await refreshWithStatus(TRIAL_STATUS);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is requested when a cancelled trial is resumed', async () => {
    await refreshWithStatus({ ...TRIAL_STATUS, willRenew: false });
    await refreshWithStatus(TRIAL_STATUS);
    expect(services.reminders.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('is not requested by a paid purchase', async () => {
    await purchaseWithStatus(PAID_STATUS);
    expect(services.reminders.requestPermission).not.toHaveBeenCalled();
  });
});

it('schedules the reminders of a trial that was bought but could not be saved', async () => {
  await settingsTable.load(createMemoryStorage({}, { maxTotalBytes: 0 }));
  await expect(purchaseWithStatus(TRIAL_STATUS)).rejects.toThrow('Writing table');
  expect(listReminderTimes()).toEqual([TRIAL_END - 48 * HOUR_MS, TRIAL_END - 24 * HOUR_MS]);
});
