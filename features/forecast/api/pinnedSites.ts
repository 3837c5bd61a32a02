import { z } from 'zod';
import { parseJson } from '~/lib/parseJson';
import type { KeyValueStorage } from '~/lib/persistence';
import type { SiteRequests } from '../model/replyRequest';
import { getSource } from '../util/createSiteRequests';

const STORAGE_KEY = 'youngflood.cache-pins';
const MAX_PINNED_SITES = 10;

const pinsSchema = z.array(z.object({ position: z.string(), sources: z.array(z.string()) }));

/** Remembers the sites opened last, most recent first. */
export function createPinnedSites(storage: KeyValueStorage) {
  let pins: z.infer<typeof pinsSchema> = [];

  async function loadPins(): Promise<void> {
    pins = parseJson(await storage.getItem(STORAGE_KEY).catch(() => null), pinsSchema) ?? [];
  }

  async function pinSite(requests: SiteRequests): Promise<void> {
    const position = `${requests.tides.lat} ${requests.tides.lon}`;
    const otherPins = pins.filter(pin => pin.position !== position);
    const sources = Object.values(requests).map(getSource);
    pins = [{ position, sources }, ...otherPins].slice(0, MAX_PINNED_SITES);
    // If this fails the pins still hold in memory, and the next pin saves them.
    await storage.setItem(STORAGE_KEY, JSON.stringify(pins)).catch(() => undefined);
  }

  function getSources(): Set<string> {
    return new Set(pins.flatMap(pin => pin.sources));
  }

  return { loadPins, pinSite, getSources };
}
