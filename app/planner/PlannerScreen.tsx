import { Screen, ScreenHeader } from '~/components/ui';
import { MenuButton } from '../navigation/HeaderButtons';
import { StorageNotices } from '../StorageNotices';

export function PlannerScreen() {
  return (
    <Screen header={<ScreenHeader title='Planner' leading={<MenuButton />} />}>
      <StorageNotices />
    </Screen>
  );
}
