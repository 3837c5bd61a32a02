import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ListRow, Sheet, Text } from '~/components/ui';
import { formatNauticalPosition } from '~/features/place';
import { useGpxExport } from '../../hooks/useGpxExport';
import type { Mark } from '../../model/mark';

export interface MarkMenuSheetProps {
  mark: Mark;
  onEdit: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function MarkMenuSheet({ mark, onEdit, onRemove, onClose }: MarkMenuSheetProps) {
  const exportGpx = useGpxExport();

  function exportMark() {
    onClose();
    exportGpx([mark]);
  }

  return (
    <Sheet title={mark.name} onClose={onClose}>
      <Text selectable variant='detail'>
        {formatNauticalPosition(mark)}
      </Text>
      <View className='-mx-3'>
        <ListRow icon={Pencil} title='Edit' onPress={onEdit} />
        <ListRow icon={FileUp} title='Export GPX' onPress={exportMark} />
        <ListRow icon={Trash} title='Remove' onPress={onRemove} />
      </View>
      {mark.notes !== undefined && (
        <Text selectable className='rounded-xl bg-muted p-3'>
          {mark.notes}
        </Text>
      )}
    </Sheet>
  );
}
