import { UTCDateMini } from '@date-fns/utc/date/mini';
import { add } from 'date-fns/add';
import { z } from 'zod';
import { parseJson } from '~/lib/parseJson';
import type { KeyValueStorage } from '~/lib/persistence';
import type { BillingPeriod } from '.';

const STORAGE_KEY = 'billing.playTrial';

const trialRecordSchema = z.object({
  trial: z.object({ unit: z.enum(['day', 'week', 'month', 'year']), count: z.number() }),
  /** Identifies the purchase that used the trial; `null` until Play reports one. */
  purchaseTime: z.number().nullable(),
});

/** A Play purchase does not say which offer it used, so the trial is saved before the purchase. */
export function saveOfferedTrial(storage: KeyValueStorage, trial: BillingPeriod): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify({ trial, purchaseTime: null }));
}

async function readTrialRecord(storage: KeyValueStorage) {
  return parseJson(await storage.getItem(STORAGE_KEY), trialRecordSchema);
}

/** Forgets a trial that was offered but never bought. */
export async function removeOfferedTrial(storage: KeyValueStorage): Promise<void> {
  if ((await readTrialRecord(storage))?.purchaseTime === null)
    await storage.removeItem(STORAGE_KEY);
}

/** Binds the saved trial to the first purchase seen; `null` for any other purchase. */
export async function resolveTrialEnd(
  storage: KeyValueStorage,
  purchaseTime: number,
): Promise<number | null> {
  const record = await readTrialRecord(storage);
  if (!record) return null;
  if (record.purchaseTime === null) {
    await storage.setItem(STORAGE_KEY, JSON.stringify({ ...record, purchaseTime }));
  } else if (record.purchaseTime !== purchaseTime) {
    return null;
  }
  const { unit, count } = record.trial;
  return add(new UTCDateMini(purchaseTime), { [`${unit}s`]: count }).getTime();
}
