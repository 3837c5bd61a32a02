import type { Credit } from '~/contract';
import type { Replies } from '../model/endpoint';
import { removeDuplicateCredits } from './removeDuplicateCredits';

/** The credits of all the replies, each once. */
export function listCredits({ forecast, tides, flow }: Partial<Replies>): Credit[] {
  return removeDuplicateCredits([forecast, tides, flow].flatMap(reply => reply?.credits ?? []));
}
