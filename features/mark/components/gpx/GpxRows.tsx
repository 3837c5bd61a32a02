import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import { ListRow } from '~/components/ui';
import { useGpxExport } from '../../hooks/useGpxExport';
import { useSavedMarks } from '../../hooks/useSavedMarks';

export function GpxRows({ onImport }: { onImport: () => void }) {
  const marks = useSavedMarks();
  const exportGpx = useGpxExport();
  const hasMarks = marks.length > 0;
  return (
    <>
      <ListRow icon={FileDown} title='Import GPX' onPress={onImport} />
      <ListRow
        icon={FileUp}
        title='Export GPX'
        disabled={!hasMarks}
        className={hasMarks ? undefined : 'opacity-50'}
        onPress={() => exportGpx(marks)}
      />
    </>
  );
}
