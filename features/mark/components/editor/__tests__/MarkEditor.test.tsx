import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '~/hooks/useServices';
import { PIER } from '~/test/marks';
import { useMarkDraftForm } from '../../../hooks/useMarkDraftForm';
import { createDraftFromMark, createDraftFromPlace } from '../../../model/markDraft';
import { MarkEditor } from '../MarkEditor';

const NEWPORT = { name: 'Newport', region: '', country: '', lat: 51.58, lon: -3 };
const PENARTH = { name: 'Penarth', region: '', country: '', lat: 51.44, lon: -3.17 };

const SERVICES = {
  SatelliteMap: null,
  location: { requestPosition: jest.fn() },
  backend: { searchPlaces: async () => ({ credits: [], places: [PENARTH] }) },
};

function DraftEditor({ draft }) {
  return <MarkEditor form={useMarkDraftForm(draft)} />;
}

function renderEditor(draft) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <ServicesContext value={SERVICES}>
      <QueryClientProvider client={client}>
        <DraftEditor draft={draft} />
      </QueryClientProvider>
    </ServicesContext>,
  );
}

async function pickPenarth() {
  fireEvent.changeText(screen.getByLabelText('Search for a place'), 'Penarth');
  fireEvent.press(await screen.findByRole('button', { name: 'Penarth' }));
  await screen.findByDisplayValue('51.44000, −3.17000');
}

beforeEach(() => jest.useFakeTimers());

it('reads typed coordinates in a build with no map', async () => {
  renderEditor(createDraftFromPlace());
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '51.5, -3.2');
  expect(await screen.findByText(/51°30\.000′N 003°12\.000′W/)).toBeOnTheScreen();
  expect(screen.queryByText(/tap the map/i)).toBeNull();
});

it('replaces the name of the initial place when another place is picked', async () => {
  renderEditor(createDraftFromPlace(NEWPORT));
  await pickPenarth();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Penarth');
});

it('keeps the name of a saved mark when a place is picked', async () => {
  renderEditor(createDraftFromMark(PIER));
  await pickPenarth();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pier');
});
