import type { Credit } from '~/contract/common';
import { MAX_PLACE_COUNT, type PlaceSource } from '~/server/geocode/placeSource';
import { createUpstreamClient, type SourceContext } from '~/server/sources/upstream/upstreamClient';
import { parsePhoton } from './parsePhoton';

/** Short, because the user is typing and the built-in results are already waiting. */
const TIMEOUT_MS = 1500;

const CREDITS: Credit[] = [
  { text: '© OpenStreetMap contributors, ODbL', url: 'https://www.openstreetmap.org/copyright' },
];

/** `url` is the whole endpoint, such as `http://photon.internal:2322/api`. */
export function createPhotonSource(context: SourceContext, url: string): PlaceSource {
  const client = createUpstreamClient(context, {
    name: 'photon',
    url,
    timeoutMs: TIMEOUT_MS,
    maxInFlight: 16,
  });

  return {
    searchPlaces: text =>
      client.fetchJson({
        query: { q: text, limit: MAX_PLACE_COUNT, lang: 'en' },
        parseReply: body => ({ credits: CREDITS, places: parsePhoton(body) }),
      }),
  };
}
