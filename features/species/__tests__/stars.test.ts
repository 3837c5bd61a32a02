import { TierLimitError } from '~/features/plus';
import { editSettings, settingsTable } from '~/features/settings';
import { createMemoryStorage } from '~/test/memoryStorage';
import { addStar, removeStar } from '../api/stars';
import { starsTable } from '../store/starsTable';

const NOW = Date.parse('2027-01-08T10:30Z');
let storage;

function listStarredIds() {
  return starsTable.useStore.getState().rows.map(star => star.speciesId);
}

function addStars(...speciesIds) {
  return Promise.allSettled(speciesIds.map(speciesId => addStar(speciesId, NOW)));
}

beforeEach(async () => {
  storage = createMemoryStorage();
  await Promise.all([starsTable.load(storage), settingsTable.load(storage)]);
});

test('a star survives a restart', async () => {
  await addStar('gadus-morhua', NOW);
  await starsTable.load(storage);
  expect(starsTable.useStore.getState().rows).toEqual([
    { speciesId: 'gadus-morhua', starredAt: '2027-01-08T10:30:00.000Z' },
  ]);
});

test('a double tap stars once', async () => {
  await addStars('a', 'a');
  expect(listStarredIds()).toEqual(['a']);
});

test('concurrent writes cannot pass the free limit', async () => {
  await addStars('a', 'b', 'c', 'd');
  expect(listStarredIds()).toEqual(['a', 'b', 'c']);
});

describe('after a downgrade with five stars', () => {
  beforeEach(async () => {
    await editSettings({ plus: true });
    await addStars('a', 'b', 'c', 'd', 'e');
    await editSettings({ plus: false });
  });

  test('removing one keeps the rest', async () => {
    await removeStar('b');
    expect(listStarredIds()).toEqual(['a', 'c', 'd', 'e']);
  });

  test('adding one is refused', async () => {
    await expect(addStar('f', NOW)).rejects.toThrow(TierLimitError);
  });
});
