import type { Credit } from '~/contract';

export function removeDuplicateCredits(credits: readonly Credit[]): Credit[] {
  return [...new Map(credits.map(credit => [credit.text, credit])).values()];
}
