import { Screen, ScreenHeader } from '~/components/ui';
import { MenuButton } from '../navigation/HeaderButtons';
import { StorageNotices } from '../StorageNotices';

export function SpeciesScreen() {
  return (
    <Screen header={<ScreenHeader title='Species' leading={<MenuButton />} />}>
      <StorageNotices />
    </Screen>
  );
}
