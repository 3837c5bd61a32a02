import Undo2 from 'lucide-react-native/icons/undo-2';
import { Button } from '~/components/ui';
import { SelectedMarkButton, useSelectedMark } from '~/features/mark';
import { clearBrowsedArea } from '~/features/species';
import { SectionHeader } from '../navigation/SectionHeader';

function BackToMarkButton() {
  const mark = useSelectedMark();
  if (!mark) return null;

  return (
    <Button
      variant='outline'
      size='compact'
      icon={Undo2}
      label={mark.name}
      aria-label={`Back to ${mark.name}`}
      numberOfLines={1}
      onPress={clearBrowsedArea}
    />
  );
}

/** Names the selected mark, or offers the way back to it while another area is browsed. */
export function GuideHeader({ isAtMark }: { isAtMark: boolean }) {
  const markButton = isAtMark ? <SelectedMarkButton /> : <BackToMarkButton />;
  return <SectionHeader title='Species' markButton={markButton} />;
}
