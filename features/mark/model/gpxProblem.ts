import { formatCount } from '~/lib/text';

const MAX_FILE_MB = 25;

export const MAX_GPX_BYTES = MAX_FILE_MB * 2 ** 20;
export const MAX_WAYPOINT_COUNT = 20_000;
/** Real files nest fewer than ten elements deep. */
export const MAX_NESTING_DEPTH = 100;

/** Each reason that a file gives no marks, in the words shown to the angler. */
export const GPX_MESSAGES = {
  unreadable: 'The file couldn’t be opened. Save a copy to this phone, then try again.',
  tooLarge: `The file is over ${MAX_FILE_MB} MB. Export only the waypoints, without tracks, then try again.`,
  tooManyWaypoints: `The file holds more than ${formatCount(MAX_WAYPOINT_COUNT, 'waypoint')}. Export them in smaller sets.`,
  tooDeep: `The file is nested more than ${MAX_NESTING_DEPTH} levels deep, which no GPX file needs. Export it again.`,
  definesEntities: 'The file defines its own XML entities, which GPX doesn’t use. Export it again.',
  wrongEncoding:
    'The file’s text isn’t in the encoding that it declares, so names would be garbled. Save it as UTF-8, then try again.',
  notGpx: 'This isn’t a GPX file. Export your waypoints as GPX from the plotter or app.',
  malformed: 'The file is damaged or cut short. Export or copy it again.',
  onlyRoutesOrTracks:
    'The file has no waypoints, only routes or tracks. Export your waypoints, then try again.',
  noWaypoints: 'The file has no waypoints.',
};

export type GpxProblem = keyof typeof GPX_MESSAGES;

export class GpxError extends Error {
  override name = 'GpxError';
  readonly problem: GpxProblem;

  constructor(problem: GpxProblem, options?: ErrorOptions) {
    super(`GPX file rejected: ${problem}`, options);
    this.problem = problem;
  }
}
