import { createDraftFromPlace, markDraftSchema } from '../markDraft';

const DRAFT = {
  ...createDraftFromPlace(),
  coordinates: '51.5, −3.2',
  name: ' Pier ',
  facing: 'SE',
};

it('turns a draft into a mark', () => {
  const expected = { lat: 51.5, lon: -3.2, name: 'Pier', kind: 'shore', facing: 'SE' };
  expect(markDraftSchema.parse(DRAFT)).toEqual(expected);
});

it('drops the facing of a mark that is not on the shore', () => {
  expect(markDraftSchema.parse({ ...DRAFT, kind: 'boat' }).facing).toBeUndefined();
});

it('counts an emoji as one character of the name', () => {
  expect(markDraftSchema.safeParse({ ...DRAFT, name: '🐟'.repeat(60) }).success).toBe(true);
});

it.each([
  ['name', 'Give the mark a name.', ' \n'],
  ['name', 'Keep the name to 60 characters.', 'x'.repeat(61)],
  ['notes', 'Keep the notes to 20,000 characters.', 'x'.repeat(20_001)],
  ['coordinates', 'The longitude is missing.', '51.5'],
])('reports at %s: %s', (field, message, value) => {
  const { error } = markDraftSchema.safeParse({ ...DRAFT, [field]: value });
  expect(error.issues).toMatchObject([{ path: [field], message }]);
});
