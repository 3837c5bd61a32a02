import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Button, EmptyState, ScreenScroll } from '~/components/ui';
import { PlaceSearch } from '~/features/place';
import { useOpenAddMark } from './useMarksNavigation';

/** The search comes first, so that its results are not under the keyboard. */
export function FirstMarkPrompt({ onImport }: { onImport: () => void }) {
  const openAddMark = useOpenAddMark();
  return (
    <ScreenScroll>
      <PlaceSearch onPick={openAddMark} />
      <EmptyState
        icon={MapPin}
        title='Add your first mark'
        message='Search for a place you fish to see its tide, light and weather on one timeline. Your marks stay on this phone.'
      >
        <Button variant='plain' icon={FileDown} label='Import GPX' onPress={onImport} />
      </EmptyState>
    </ScreenScroll>
  );
}
