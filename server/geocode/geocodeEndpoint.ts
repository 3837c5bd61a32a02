import { z } from 'zod';
import { geocodeReplySchema, type Place } from '~/contract/geocode';
import { MAX_SEARCH_LENGTH } from '~/contract/query';
import { MINUTE_MS } from '~/lib/time';
import { isCoastal, loadCoastCells } from '~/server/gazetteer/coast';
import { GAZETTEER_CREDIT } from '~/server/gazetteer/towns';
import { defineEndpoint, type Endpoint } from '~/server/http/endpoint';
import { STATION_NAMES_CREDIT } from '~/server/station/stationCredits';
import { takeDistinct } from '~/server/util/takeDistinct';
import { MAX_PLACE_COUNT, type PlaceSource } from './placeSource';
import { isSamePlace, searchGazetteer } from './searchGazetteer';

const CREDITS = [GAZETTEER_CREDIT, STATION_NAMES_CREDIT];

const geocodeQuerySchema = z.object({
  q: z
    .string(`must be 1 to ${MAX_SEARCH_LENGTH} characters`)
    .trim()
    .min(1)
    .max(MAX_SEARCH_LENGTH)
    .describe('A place name, optionally followed by its region or country.'),
});

/** The two rankings are not comparable, so coastal extras alternate with ours and the rest follow. */
async function mergePlaces(ownPlaces: Place[], extraPlaces: Place[]): Promise<Place[]> {
  const coastCells = await loadCoastCells();
  const coastalExtras = extraPlaces.filter(place => isCoastal(coastCells, place));
  const alternating = ownPlaces.flatMap((place, index) => [
    place,
    ...coastalExtras.slice(index, index + 1),
  ]);
  const candidates = [...alternating, ...coastalExtras, ...extraPlaces];
  return takeDistinct<Place>(candidates, MAX_PLACE_COUNT, isSamePlace);
}

export function createGeocodeEndpoint(extraSource?: PlaceSource): Endpoint {
  return defineEndpoint({
    path: '/geocode',
    summary: 'Towns and tide stations by name, coastal ones first',
    querySchema: geocodeQuerySchema,
    replySchema: geocodeReplySchema,
    usesProvider: extraSource !== undefined,
    async handleQuery({ q }) {
      const [ownPlaces, extra] = await Promise.all([
        searchGazetteer(q),
        extraSource?.searchPlaces(q),
      ]);
      const reply = {
        credits: [...CREDITS, ...(extra?.credits ?? [])],
        places: await mergePlaces(ownPlaces, extra?.places ?? []),
      };
      const hasExtraSourceFailed = extra === null;
      return { reply, validForMs: hasExtraSourceFailed ? MINUTE_MS : Infinity };
    },
  });
}
