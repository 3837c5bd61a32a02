import { render, screen } from '@testing-library/react-native';
import { PIER } from '~/test/marks';
import { PrimeTimeChip } from '..';

function mockUnreadableFile() {
  throw new Error('A data file was evaluated before it was needed');
}

jest.mock('~/data/coverage/areas.json', () => mockUnreadableFile());
jest.mock('~/data/coverage/coast.json', () => mockUnreadableFile());
jest.mock('~/data/guide/species/bass.json', () => mockUnreadableFile());
jest.mock('~/data/guide/seasons/channel-celtic.json', () => mockUnreadableFile());

test('with no species picked, the chip renders without loading the guide or the coast', () => {
  render(<PrimeTimeChip position={PIER} day={20_000} onOpenCoverage={jest.fn()} />);
  expect(screen.getByText('Pick a species')).toBeTruthy();
});
