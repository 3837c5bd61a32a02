import { Screen, ScreenHeader } from '~/components/ui';
import { MenuButton } from '../navigation/HeaderButtons';
import { StorageNotices } from '../StorageNotices';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title='Settings' leading={<MenuButton />} />}>
      <StorageNotices />
    </Screen>
  );
}
