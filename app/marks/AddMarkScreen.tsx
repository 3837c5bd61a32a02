import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { addMark, createDraftFromPlace, type UnsavedMark } from '~/features/mark';
import { useServices } from '~/hooks/useServices';
import type { MarksRoutes } from '../navigation/routes';
import { MarkEditorScreen } from './MarkEditorScreen';

export function AddMarkScreen({ route }: NativeStackScreenProps<MarksRoutes, 'AddMark'>) {
  const services = useServices();

  async function saveMark(mark: UnsavedMark) {
    await addMark(services, mark);
  }

  return (
    <MarkEditorScreen
      title='Add mark'
      initialDraft={createDraftFromPlace(route.params?.place)}
      onSave={saveMark}
    />
  );
}
