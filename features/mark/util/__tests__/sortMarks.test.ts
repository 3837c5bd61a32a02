import { createTestMark } from '~/test/marks';
import { sortMarks } from '../sortMarks';

const MARKS = [
  createTestMark('Wreck 10', 0, 0, { createdAt: '2027-01-02T00:00:00Z' }),
  createTestMark('wreck 2', 0, 0, { createdAt: '2027-01-02T00:00:00Z' }),
  createTestMark('Île Vierge', 0, 0, { createdAt: '2027-01-03T00:00:00Z', kind: 'boat' }),
];

it.each([
  ['newest', ['Île Vierge', 'Wreck 10', 'wreck 2']],
  ['oldest', ['Wreck 10', 'wreck 2', 'Île Vierge']],
  ['name', ['Île Vierge', 'wreck 2', 'Wreck 10']],
  ['kind', ['wreck 2', 'Wreck 10', 'Île Vierge']],
])('sorts by %s', (order, expected) => {
  expect(sortMarks(MARKS, order).map(mark => mark.name)).toEqual(expected);
});
