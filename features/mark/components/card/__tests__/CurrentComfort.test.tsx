import { render, screen } from '@testing-library/react-native';
import { ServicesContext } from '~/hooks/useServices';
import { parseIsoDate } from '~/lib/time';
import { createTestConditions } from '~/test/conditions';
import { createForecastReply } from '~/test/replies';
import { CurrentComfort } from '../CurrentComfort';

/** Renders a calm forecast that was fetched at midnight. */
function renderComfortAt(clockTime, swellM = 0.2) {
  const options = {
    firstDay: parseIsoDate('2027-01-08'),
    dayCount: 1,
    getWeather: () => ({ windMs: 2, gustMs: 2, swellM }),
  };
  const summary = {
    conditions: createTestConditions(options),
    forecast: createForecastReply(options),
  };
  const clock = { getNow: () => Date.parse(`2027-01-08T${clockTime}Z`), subscribe: () => () => {} };
  render(
    <ServicesContext value={{ clock }}>
      <CurrentComfort summary={summary} />
    </ServicesContext>,
  );
}

it('shows only the rating of a fresh forecast', () => {
  renderComfortAt('02:59');
  expect(screen.root).toHaveTextContent('— Settled');
});

it('gives the age of a stale forecast', () => {
  renderComfortAt('03:00');
  expect(screen.getByText('updated 3 hours ago')).toBeOnTheScreen();
});

it('says that an hour with no swell is rated on wind alone', () => {
  renderComfortAt('01:00', null);
  expect(screen.getByText('on wind alone')).toBeOnTheScreen();
});
