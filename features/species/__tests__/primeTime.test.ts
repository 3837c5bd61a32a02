import { act, renderHook } from '@testing-library/react-native';
import { getArea } from '~/features/coverage';
import { parseIsoDate } from '~/lib/time';
import { PIER } from '~/test/marks';
import { createMemoryStorage } from '~/test/memoryStorage';
import { getPrimeStatus } from '../api/getPrimeStatus';
import { getSpecies } from '../api/profiles';
import { usePrimeTime } from '../hooks/usePrimeTime';
import { setTargetSpecies, targetSpeciesTable } from '../store/targetSpeciesStore';
import { getShortName } from '../util/names';
import { describePrime, toWish } from '../util/prime';

test.each([
  ['dicentrarchus-labrax', 'gb-bristol', 7, 'prime'],
  ['scomber-scombrus', 'gb-bristol', 1, 'outOfSeason'],
  ['lates-calcarifer', 'gb-bristol', 7, 'unrecorded'],
  ['othos-dentex', 'au-wa-south', 7, 'unrecorded'],
  ['dicentrarchus-labrax', null, 7, 'notCovered'],
])('%s in %s in month %d has the status %p', (speciesId, areaCode, month, expected) => {
  expect(getPrimeStatus(getSpecies(speciesId), getArea(areaCode), month).kind).toBe(expected);
});

test('high water is a wish for two hours either side of it', () => {
  expect(toWish({ tide: 'high' })).toEqual({
    tide: { kind: 'aroundTurn', turnType: 'HW', hoursBefore: 2, hoursAfter: 2 },
  });
});

test.each([
  [{ tide: 'flood', light: ['dawn', 'dusk'] }, ['Flood', 'dawn or dusk']],
  [{ light: ['dawn', 'dusk', 'dark'] }, ['Dawn, dusk or dark']],
  [{ tide: 'low' }, ['Low water']],
])('describePrime(%j) is %j', (prime, expected) => {
  expect(describePrime(prime)).toEqual(expected);
});

test.each([
  ['European sea bass', 'Bass'],
  ['John Dory', 'John Dory'],
  ['Kahawai (eastern Australian salmon)', 'Kahawai'],
])('the short name of %s is %s', (commonName, expected) => {
  expect(getShortName({ commonName })).toBe(expected);
});

describe('usePrimeTime', () => {
  const firstOfJuly = parseIsoDate('2027-07-01');

  function renderPrimeTime() {
    return renderHook(() => usePrimeTime({ ...PIER }));
  }

  beforeEach(async () => {
    await targetSpeciesTable.load(createMemoryStorage());
    await setTargetSpecies('dicentrarchus-labrax');
  });

  test("returns the picked species' label and wish", () => {
    const { label, getWish } = renderPrimeTime().result.current;
    expect(label).toBe('Bass prime');
    expect(getWish(firstOfJuly)).toEqual({
      tide: { kind: 'state', state: 'flood' },
      lights: ['dawn', 'dusk'],
    });
  });

  test('has no wish from the day that the season ends', () => {
    const { getWish } = renderPrimeTime().result.current;
    expect(getWish(parseIsoDate('2027-01-31'))).not.toBeNull();
    expect(getWish(parseIsoDate('2027-02-01'))).toBeNull();
  });

  test('keeps its identity between renders', () => {
    const { result, rerender } = renderPrimeTime();
    const firstResult = result.current;
    rerender();
    expect(result.current).toBe(firstResult);
  });

  test.each([null, 'an-id-from-a-later-release'])(
    'is null for the species id %p',
    async speciesId => {
      const { result } = renderPrimeTime();
      await act(() => setTargetSpecies(speciesId));
      expect(result.current).toBeNull();
    },
  );
});
