import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Button } from '~/components/ui';
import { useSelectedMark } from '../hooks/useSavedMarks';
import { MarkPickerSheet } from './MarkPickerSheet';

/** Names the selected mark and opens the picker. With no marks it renders nothing. */
export function SelectedMarkButton({ className }: { className?: string }) {
  const mark = useSelectedMark();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!mark) return null;
  return (
    <>
      <Button
        variant='outline'
        size='compact'
        icon={MapPin}
        label={mark.name}
        aria-label={`Selected mark: ${mark.name}`}
        numberOfLines={1}
        className={className}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <MarkPickerSheet onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
