import { Screen, ScreenHeader } from '~/components/ui';
import { MenuButton } from '../navigation/HeaderButtons';
import { StorageNotices } from '../StorageNotices';

export function MarksScreen() {
  return (
    <Screen header={<ScreenHeader title='Marks' leading={<MenuButton />} />}>
      <StorageNotices />
    </Screen>
  );
}
