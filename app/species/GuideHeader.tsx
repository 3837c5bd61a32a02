import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button, ScreenHeader } from '~/components/ui';
import { SelectedMarkButton, useSelectedMark } from '~/features/mark';
import { clearBrowsedArea } from '~/features/species';
import { MenuButton } from '../navigation/HeaderButtons';

const MARK_BUTTON_CLASSES = 'mr-2 max-w-[40%]';

/** Names the selected mark, or offers the way back to it while another area is browsed. */
export function GuideHeader({ isAtMark }: { isAtMark: boolean }) {
  const mark = useSelectedMark();
  return (
    <ScreenHeader title='Species' leading={<MenuButton />}>
      {isAtMark && <SelectedMarkButton className={MARK_BUTTON_CLASSES} />}
      {!isAtMark && mark && (
        <Button
          variant='outline'
          size='compact'
          icon={Undo2}
          label={mark.name}
          aria-label={`Back to ${mark.name}`}
          numberOfLines={1}
          className={MARK_BUTTON_CLASSES}
          onPress={clearBrowsedArea}
        />
      )}
    </ScreenHeader>
  );
}
