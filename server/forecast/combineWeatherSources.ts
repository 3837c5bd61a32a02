import type { Position } from '~/lib/geo';
import { takeDistinct } from '~/server/util/takeDistinct';
import type { Weather, WeatherSource } from './weatherSource';

type WeatherSources = Record<'primary' | 'fallback' | 'marine', WeatherSource>;

/** Wind and weather from `primary`, or else `fallback`, with waves from `marine` if it has any. */
export function combineWeatherSources({
  primary,
  fallback,
  marine,
}: WeatherSources): WeatherSource {
  async function getAtmosphere(position: Position): Promise<Weather | null> {
    return (await primary.getWeather(position)) ?? fallback.getWeather(position);
  }

  return {
    async getWeather(position) {
      const [atmosphere, sea] = await Promise.all([
        getAtmosphere(position),
        marine.getWeather(position),
      ]);
      if (!atmosphere) return null;
      if (!sea) return { ...atmosphere, hasWaveOutage: true };
      const credits = [...atmosphere.credits, ...sea.credits];
      return {
        fields: { ...atmosphere.fields, ...sea.fields },
        // The older part sets the age, so that the reply never looks fresher than it is.
        fetchedAt: Math.min(atmosphere.fetchedAt, sea.fetchedAt),
        credits: takeDistinct(credits, Infinity, (first, second) => first.text === second.text),
      };
    },
  };
}
