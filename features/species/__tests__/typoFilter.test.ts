import fc from 'fast-check';
import { isWithinOneEdit } from '~/lib/text';
import { createSearchKey } from '../util/matchName';
import { createTypoFilter } from '../util/matchTypo';

// A small alphabet makes near misses common, and the last two are special in a pattern.
const character = fc.constantFrom('a', '[', '\\');

test('the typo filter passes every text within one edit of the query', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: character, minLength: 4, maxLength: 5 }),
      fc.string({ unit: character, minLength: 3, maxLength: 6 }),
      (query, text) => {
        fc.pre(isWithinOneEdit(query, text));
        expect(createTypoFilter(createSearchKey(query))(text)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
