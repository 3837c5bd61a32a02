import { useWindowDimensions } from 'react-native';
import { ScreenHeader } from '~/components/ui';
import { SelectedMarkButton } from '~/features/mark';
import { MenuButton } from '../navigation/HeaderButtons';

/** Above this, the title and the mark's name do not fit on one line of a phone. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

export function PlannerHeader() {
  const isStacked = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <ScreenHeader
      title='Planner'
      leading={<MenuButton />}
      subtitle={isStacked && <SelectedMarkButton className='max-w-full self-start' />}
    >
      {!isStacked && <SelectedMarkButton className='mr-2 max-w-[45%]' />}
    </ScreenHeader>
  );
}
