import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { ListRow } from '~/components/ui';
import { useGpxExport } from '../../hooks/useGpxExport';
import { useSavedMarks } from '../../hooks/useSavedMarks';

export function GpxRows({ onImport }: { onImport: () => void }) {
  const marks = useSavedMarks();
  const exportGpx = useGpxExport();
  return (
    <>
      <ListRow icon={FileDown} title='Import GPX' onPress={onImport} />
      <ListRow
        icon={FileUp}
        title='Export GPX'
        disabled={marks.length === 0}
        onPress={() => exportGpx(marks)}
      />
    </>
  );
}
