/**
 * Each source defines some constituents differently from @neaps/tide-predictor 0.11. This module
 * converts their phases, and can be deleted once the predictor and the database agree.
 */
import { astro, constituents, type HarmonicConstituent } from '@neaps/tide-predictor';
import { RADIANS_PER_DEGREE } from '~/lib/geo';

export type Convention = 'noaa' | 'ticon' | 'kartverket' | 'predictor';

/** By constituent name: degrees to add to its phase, and the predictor's name if that differs. */
export type PhaseCorrections = Partial<Record<string, { addDeg: number; name?: string }>>;

/** German and Dutch gauges, which the database has refitted against the predictor. */
const REFITTED_STATION_ID = /^ticon\/.*-(wsv|rws)$/;

/** Stations whose constants were fitted to a record with a clock error. */
const DELAY_HOURS_BY_STATION_ID = new Map([['ticon/hong_kong-329-hkg-uhslc_fd', 1]]);

export function getConvention(stationId: string): Convention {
  if (stationId.startsWith('noaa/')) return 'noaa';
  if (stationId.startsWith('kartverket/')) return 'kartverket';
  return REFITTED_STATION_ID.test(stationId) ? 'predictor' : 'ticon';
}

/** NOAA evaluates node factors once a year, at this instant. */
export function getMidYear(date: Date): Date {
  return new Date(Date.UTC(date.getUTCFullYear(), 6, 2, 12));
}

function getNoaaCorrections(date: Date): PhaseCorrections {
  const perigeeDeg = astro(new Date(Date.UTC(date.getUTCFullYear(), 0, 1))).p.value;
  const hasQuadrantError = Math.cos(astro(getMidYear(date)).P.value * RADIANS_PER_DEGREE) < 0;
  return {
    M3: { addDeg: 180 },
    // The predictor counts the perigee twice, and its Schureman formula has a quadrant error.
    M1: { addDeg: perigeeDeg + (hasQuadrantError ? 180 : 0) },
  };
}

function getTiconCorrections(date: Date): PhaseCorrections {
  const perigeeDeg = astro(date).p.value;
  return {
    M3: { addDeg: 180 },
    S3: { addDeg: 180 },
    T3: { addDeg: 180 },
    SGM: { addDeg: 180 },
    R3: { addDeg: 90 },
    '3L2': { addDeg: 90 },
    '2MK5': { addDeg: 90 },
    '2MO5': { addDeg: -90 },
    // The predictor takes 3N2 for MKS2. It is Doodson 245.555: N2 less the perigee.
    '3N2': { addDeg: perigeeDeg - 90, name: 'N2' },
    M1: { addDeg: perigeeDeg + 90 },
  };
}

/** The predictor does not know these names, and would drop a 12 cm seasonal term silently. */
function getKartverketCorrections(date: Date): PhaseCorrections {
  const solarPerigeeDeg = astro(date).pp.value;
  return {
    M3: { addDeg: 180 },
    SA_KV: { addDeg: solarPerigeeDeg, name: 'SA' },
    S1_KV: { addDeg: 90 - solarPerigeeDeg, name: 'S1' },
  };
}

export function getPhaseCorrections(convention: Convention, date: Date): PhaseCorrections {
  switch (convention) {
    case 'noaa':
      return getNoaaCorrections(date);
    case 'ticon':
      return getTiconCorrections(date);
    case 'kartverket':
      return getKartverketCorrections(date);
    case 'predictor':
      return {};
  }
}

export function correctPhases(
  stationId: string,
  stationConstituents: readonly HarmonicConstituent[],
  corrections: PhaseCorrections,
): HarmonicConstituent[] {
  const delayHours = DELAY_HOURS_BY_STATION_ID.get(stationId);
  return stationConstituents.map(({ name: sourceName, amplitude, phase }) => {
    const correction = corrections[sourceName];
    const name = correction?.name ?? sourceName;
    const delayDeg = delayHours ? delayHours * (constituents[name]?.speed ?? 0) : 0;
    return { name, amplitude, phase: phase + (correction?.addDeg ?? 0) + delayDeg };
  });
}
