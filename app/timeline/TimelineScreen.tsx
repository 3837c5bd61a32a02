import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { showSaveError } from '~/components/ui';
import { selectMark, useSavedMark } from '~/features/mark';
import { MissingMarkScreen } from '../MissingMarkScreen';
import type { TimelineParams } from '../navigation/routes';
import { MarkTimeline } from './MarkTimeline';

export function TimelineScreen({
  route,
  navigation,
}: NativeStackScreenProps<{ Timeline: TimelineParams }, 'Timeline'>) {
  const { markId, session } = route.params;
  const mark = useSavedMark(markId);

  useEffect(() => void selectMark(markId).catch(showSaveError), [markId]);

  if (!mark) return <MissingMarkScreen />;
  return (
    <MarkTimeline
      key={mark.id}
      mark={mark}
      session={session}
      onLeaveSession={() => navigation.setParams({ session: undefined })}
    />
  );
}
