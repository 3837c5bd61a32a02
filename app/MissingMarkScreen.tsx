import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { EmptyState, Screen, ScreenHeader } from '~/components/ui';
import { BackButton } from './navigation/HeaderButtons';

/** For a screen left open in one section while its mark was removed in another. */
export function MissingMarkScreen() {
  return (
    <Screen header={<ScreenHeader title='Mark removed' leading={<BackButton />} />}>
      <EmptyState
        icon={MapPinOff}
        title='This mark has been removed'
        message='Go back to pick another.'
      />
    </Screen>
  );
}
