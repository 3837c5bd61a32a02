import type { GeocodeReply } from '~/contract/geocode';

export const MAX_PLACE_COUNT = 10;

export interface PlaceSource {
  /** Resolves to `null` when the provider fails. */
  searchPlaces(text: string): Promise<GeocodeReply | null>;
}
