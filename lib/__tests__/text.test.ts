import { foldText, formatCount, isWithinOneEdit } from '../text';

test.each([
  ['Cádiz', 'cadiz'],
  ['Tromsø', 'tromso'],
  ['Þorskur', 'thorskur'],
  ['ʻŌʻio', 'oio'],
  ['İstavrit', 'istavrit'],
  [' St. Mary’s-Bay ', 'st marys bay'],
  ['¿“Lubina”?', 'lubina'],
  ['ブリ', 'ブリ'],
  ['ﾌﾞﾘ', 'ブリ'],
  ['참돔', '참돔'],
])('foldText(%p) is %p', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test.each([
  ['mackerel', true],
  ['mackrel', true],
  ['mackerell', true],
  ['mackeral', true],
  ['makcerel', true],
  ['makrel', false],
  ['muckeral', false],
])('isWithinOneEdit("mackerel", %p) is %p', (typed, expected) => {
  expect(isWithinOneEdit('mackerel', typed)).toBe(expected);
});

test.each([
  [0, '0 marks'],
  [1, '1 mark'],
  [1200, '1,200 marks'],
])('formatCount(%i) is %p', (count, expected) => {
  expect(formatCount(count, 'mark')).toBe(expected);
});
