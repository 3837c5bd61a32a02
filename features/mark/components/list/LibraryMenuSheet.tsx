import ListChecks from 'lucide-react-native/icons/list-checks';
import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { ListRow, SavedChoiceGroup, Sheet } from '~/components/ui';
import { formatCount } from '~/lib/text';
import { useSavedMarks } from '../../hooks/useSavedMarks';
import { MARK_ORDER_LABELS, MARK_ORDERS } from '../../model/markOrder';
import { setMarkOrder, useMarkOrder } from '../../store/markOrderStore';
import { GpxRows } from '../gpx/GpxRows';

export interface LibraryMenuSheetProps {
  onSelect: () => void;
  onImport: () => void;
  onClose: () => void;
}

const ORDER_CHOICES = MARK_ORDERS.map(value => ({ value, label: MARK_ORDER_LABELS[value] }));

export function LibraryMenuSheet({ onSelect, onImport, onClose }: LibraryMenuSheetProps) {
  const markCount = useSavedMarks().length;
  const order = useMarkOrder();

  function closeAndRun(action: () => void) {
    onClose();
    action();
  }

  return (
    <Sheet title={formatCount(markCount, 'mark')} onClose={onClose}>
      <FieldFrame label='Sort by'>
        <SavedChoiceGroup
          label='Sort by'
          choices={ORDER_CHOICES}
          value={order}
          onSave={setMarkOrder}
        />
      </FieldFrame>
      <View className='-mx-3'>
        <ListRow icon={ListChecks} title='Select marks' onPress={() => closeAndRun(onSelect)} />
        <GpxRows onImport={() => closeAndRun(onImport)} />
      </View>
    </Sheet>
  );
}
