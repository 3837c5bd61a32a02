import { describeOffer } from '../describeOffer';

const OFFER = { displayPrice: '¥480', period: { unit: 'month', count: 1 }, trial: null };

it.each([
  [{ unit: 'week', count: 1 }, 'Start 7-day free trial'],
  [{ unit: 'day', count: 3 }, 'Start 3-day free trial'],
  [{ unit: 'month', count: 1 }, 'Start 1-month free trial'],
])('names the store’s trial of %j', (trial, expected) => {
  expect(describeOffer({ ...OFFER, trial }, 'Google Play').buttonLabel).toBe(expected);
});

it('does not mention a trial to an ineligible account', () => {
  expect(Object.values(describeOffer(OFFER, 'Google Play')).join()).not.toMatch(/trial|free/i);
});

it.each([
  [{ unit: 'year', count: 1 }, '¥480 a year'],
  [{ unit: 'month', count: 3 }, '¥480 every 3 months'],
])('states the price, renewal and where to cancel for a period of %j', (period, expectedPrice) => {
  expect(describeOffer({ ...OFFER, period }, 'Google Play').terms).toContain(
    `renews automatically at ${expectedPrice} until you cancel in Google Play`,
  );
});
