import fc from 'fast-check';
import { isWithinOneEdit } from '~/lib/text';
import { createNameIndex } from '../nameIndex';

const generateWord = minLength =>
  fc.string({ unit: fc.constantFrom(...'abc東'), minLength, maxLength: 5 });
const entries = fc.sample(generateWord(1), { seed: 1, numRuns: 2000 }).map(key => ({ key }));
const index = createNameIndex(entries);

function listKeys(matches) {
  return [...new Set(matches.map(({ key }) => key))].sort();
}

test.each([
  ['findByPrefix', 2, (key, text) => key.startsWith(text)],
  ['findSimilar', 4, isWithinOneEdit],
])('%s finds what a full scan finds', (method, minLength, isMatch) => {
  const property = fc.property(generateWord(minLength), text => {
    const expected = entries.filter(({ key }) => isMatch(key, text));
    expect(listKeys(index[method](text))).toEqual(listKeys(expected));
  });
  fc.assert(property, { seed: 2 });
});
