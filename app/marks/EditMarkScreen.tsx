import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { createDraftFromMark, editMark, useSavedMark } from '~/features/mark';
import type { MarksRoutes } from '../navigation/routes';
import { MarkEditorScreen } from './MarkEditorScreen';

export function EditMarkScreen({ route }: NativeStackScreenProps<MarksRoutes, 'EditMark'>) {
  const mark = useSavedMark(route.params.markId);
  if (!mark) return null;
  return (
    <MarkEditorScreen
      title='Edit mark'
      initialDraft={createDraftFromMark(mark)}
      onSave={changes => editMark(mark.id, changes)}
    />
  );
}
