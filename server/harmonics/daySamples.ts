import { createTidePredictor, type HarmonicConstituent } from '@neaps/tide-predictor';
import { LRUCache } from 'lru-cache';
import { clamp, interpolateLinear } from '~/lib/math';
import { DAY_MS, HOUR_MS, MINUTE_MS, type EpochDay } from '~/lib/time';
import { getUtcYear, SECOND_MS } from '~/server/util/time';
import { getDayAstronomy } from './dayAstronomy';
import { STENCIL_RADIUS } from './interpolateSamples';
import { correctPhases, getConvention } from './phaseCorrections';

export const SAMPLE_STEP_MS = 30 * MINUTE_MS;

/** Extra samples either side of a day, for interpolation at its ends. */
export const DAY_MARGIN_MS = STENCIL_RADIUS * SAMPLE_STEP_MS;

const NEW_YEAR_BLEND_MS = 6 * HOUR_MS;

interface HarmonicStation {
  id: string;
  constituents: HarmonicConstituent[];
}

/** About 4 MB. Thousands of subordinate stations share the samples of a few reference stations. */
const sampleCache = new LRUCache<string, number[], [HarmonicStation, EpochDay]>({
  max: 6000,
  memoMethod: (_key, _stale, { context }) => sampleDay(...context),
});

function sumHarmonics(station: HarmonicStation, day: EpochDay, astronomyDay: EpochDay): number[] {
  const astronomy = getDayAstronomy(getConvention(station.id), astronomyDay);
  const corrected = correctPhases(station.id, station.constituents, astronomy.phaseCorrections);
  // The predictor honours `constituentModels`, although its option type omits it.
  const options = {
    nodeCorrections: astronomy.nodeCorrections,
    constituentModels: astronomy.getModels(corrected),
  };
  return createTidePredictor(corrected, options)
    .getTimelinePrediction({
      start: new Date(day * DAY_MS - DAY_MARGIN_MS),
      end: new Date((day + 1) * DAY_MS - SAMPLE_STEP_MS + DAY_MARGIN_MS),
      timeFidelity: SAMPLE_STEP_MS / SECOND_MS,
    })
    .map(({ level }) => level);
}

/** NOAA's yearly node factors would make the curve jump at New Year, so the years are cross-faded. */
function sampleDay(station: HarmonicStation, day: EpochDay): number[] {
  const newYear = Date.UTC(getUtcYear((day + 1) * DAY_MS));
  const newYearDay = newYear / DAY_MS;
  const isAdjacentToNewYear = day === newYearDay - 1 || day === newYearDay;
  if (!isAdjacentToNewYear || getConvention(station.id) !== 'noaa')
    return sumHarmonics(station, day, day);

  const newYearSamples = sumHarmonics(station, day, newYearDay);
  return sumHarmonics(station, day, newYearDay - 1).map((oldYearSample, index) => {
    const time = day * DAY_MS - DAY_MARGIN_MS + index * SAMPLE_STEP_MS;
    const progress = clamp((time - newYear) / NEW_YEAR_BLEND_MS, -0.5, 0.5);
    const weight = (1 + Math.sin(Math.PI * progress)) / 2;
    return interpolateLinear(oldYearSample, newYearSamples[index] ?? NaN, weight);
  });
}

/** The harmonic sum at every step of a UTC day and of its margins. */
export function getDaySamples(station: HarmonicStation, day: EpochDay): readonly number[] {
  return sampleCache.memo(`${station.id} ${day}`, { context: [station, day] });
}
