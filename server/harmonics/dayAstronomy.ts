import {
  astro,
  constituents,
  type Constituent,
  type NodalCorrection,
  type TidePredictionOptions,
} from '@neaps/tide-predictor';
import { LRUCache } from 'lru-cache';
import { DAY_MS, type EpochDay } from '~/lib/time';
import {
  getMidYear,
  getPhaseCorrections,
  type Convention,
  type PhaseCorrections,
} from './phaseCorrections';

/** What the predictions of all stations of one convention share on one UTC day. */
export interface DayAstronomy {
  phaseCorrections: PhaseCorrections;
  nodeCorrections: TidePredictionOptions['nodeCorrections'];
  /** The predictor's models of these constituents, with node factors fixed for the day. */
  getModels(stationConstituents: readonly { name: string }[]): Record<string, Constituent>;
}

const astronomyCache = new LRUCache<string, DayAstronomy, [Convention, EpochDay]>({
  max: 1000,
  memoMethod: (_key, _stale, { context }) => createDayAstronomy(...context),
});

function createDayAstronomy(convention: Convention, day: EpochDay): DayAstronomy {
  const noon = new Date((day + 0.5) * DAY_MS);
  const nodeAstro = astro(convention === 'noaa' ? getMidYear(noon) : noon);
  const models: Record<string, Constituent> = {};

  function fixNodeFactors(model: Constituent): Constituent {
    let factors: NodalCorrection | undefined;
    return {
      ...model,
      correction: (_astro, fundamentals) => (factors ??= model.correction(nodeAstro, fundamentals)),
    };
  }

  return {
    phaseCorrections: getPhaseCorrections(convention, noon),
    nodeCorrections: convention === 'noaa' ? 'schureman' : 'iho',
    getModels(stationConstituents) {
      for (const { name } of stationConstituents) {
        const model = constituents[name];
        if (model) models[name] ??= fixNodeFactors(model);
      }
      return models;
    },
  };
}

export function getDayAstronomy(convention: Convention, day: EpochDay): DayAstronomy {
  return astronomyCache.memo(`${convention} ${day}`, { context: [convention, day] });
}
