import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '~/hooks/useServices';
import { useMarkDraftForm } from '../../../hooks/useMarkDraftForm';
import { createDraftFromPlace } from '../../../model/markDraft';
import { MarkEditor } from '../MarkEditor';

function EmptyEditor() {
  return <MarkEditor form={useMarkDraftForm(createDraftFromPlace())} />;
}

it('reads typed coordinates in a build with no map', async () => {
  render(
    <ServicesContext value={{ SatelliteMap: null, location: { requestPosition: jest.fn() } }}>
      <QueryClientProvider client={new QueryClient()}>
        <EmptyEditor />
      </QueryClientProvider>
    </ServicesContext>,
  );
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '51.5, -3.2');
  expect(await screen.findByText(/51°30\.000′N 003°12\.000′W/)).toBeOnTheScreen();
  expect(screen.queryByText(/tap the map/i)).toBeNull();
});
