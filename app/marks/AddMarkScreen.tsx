import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { addMarks, createDraftFromPlace } from '~/features/mark';
import { useServices } from '~/hooks/useServices';
import type { MarksRoutes } from '../navigation/routes';
import { MarkEditorScreen } from './MarkEditorScreen';

export function AddMarkScreen({ route }: NativeStackScreenProps<MarksRoutes, 'AddMark'>) {
  const services = useServices();
  return (
    <MarkEditorScreen
      title='Add mark'
      initialDraft={createDraftFromPlace(route.params?.place)}
      onSave={mark => addMarks(services, [mark])}
    />
  );
}
