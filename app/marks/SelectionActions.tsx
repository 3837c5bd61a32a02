import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui';
import { useGpxExport, type MarkSelection } from '~/features/mark';
import { RemoveMarksSheet } from './RemoveMarksSheet';

export function SelectionActions({ selection }: { selection: MarkSelection }) {
  const { checkedMarks, endSelection } = selection;
  const exportGpx = useGpxExport();
  const [isRemoving, setIsRemoving] = useState(false);
  const isEmpty = checkedMarks.length === 0;
  return (
    <View className='flex-row flex-wrap gap-2'>
      <Button
        variant='outline'
        icon={FileUp}
        label='Export'
        disabled={isEmpty}
        className='grow'
        onPress={() => exportGpx(checkedMarks)}
      />
      <Button
        variant='destructive'
        icon={Trash}
        label='Remove'
        disabled={isEmpty}
        className='grow'
        onPress={() => setIsRemoving(true)}
      />
      {isRemoving && (
        <RemoveMarksSheet
          marks={checkedMarks}
          onRemoved={endSelection}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </View>
  );
}
