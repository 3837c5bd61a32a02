import type { Credit } from '~/contract';
import type { Replies } from '../model/endpoint';

/** The credits of all the replies, each once. */
export function listCredits({ forecast, tides, flow }: Partial<Replies>): Credit[] {
  const credits = [forecast, tides, flow].flatMap(reply => reply?.credits ?? []);
  return [...new Map(credits.map(credit => [credit.text, credit])).values()];
}
