import { createTestMark, PIER } from '~/test/marks';
import { searchMarks } from '../searchMarks';

const ISLAND = createTestMark('Île Vierge', 48.6, -4.6, { notes: 'Pollack on the ebb' });

it.each([
  ['', [PIER, ISLAND]],
  ['ILE', [ISLAND]],
  ['ebb vierge', [ISLAND]],
  ['pier ebb', []],
])('searches names and notes for %j', (query, expected) => {
  expect(searchMarks([PIER, ISLAND], query)).toEqual(expected);
});
