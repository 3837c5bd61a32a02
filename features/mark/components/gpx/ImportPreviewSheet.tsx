import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { Banner, Button, ChoiceGroup, Sheet } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { formatCount } from '~/lib/text';
import { addImportedMarks } from '../../api/addMarks';
import { useWaypointChoice } from '../../hooks/useWaypointChoice';
import type { ImportPlan, ImportReport } from '../../model/importPlan';
import type { MarkKind, UnsavedMark } from '../../model/mark';
import { MARK_KIND_CHOICES } from '../../model/markKindChoices';
import { ImportPlanSummary } from './ImportPlanSummary';
import { WaypointRow } from './WaypointRow';

export interface ImportPreviewSheetProps {
  fileName: string;
  plan: ImportPlan;
  /** Hides the sheet but keeps its choices, while Upgrade is open. */
  isHidden: boolean;
  onUpgrade: () => void;
  onImported: (report: ImportReport) => void;
  onClose: () => void;
}

const SAVE_ERROR = 'Nothing was imported. Check that your phone has free space, then try again.';

function describeLimit(remainingCount: number): string {
  return remainingCount === 0
    ? 'You’ve used your free marks. Plus has room for all of these.'
    : `Free has room for ${formatCount(remainingCount, 'more mark')}. Choose below, or keep them all with Plus.`;
}

export function ImportPreviewSheet({
  fileName,
  plan,
  isHidden,
  onUpgrade,
  onImported,
  onClose,
}: ImportPreviewSheetProps) {
  const services = useServices();
  const [kind, setKind] = useState<MarkKind>('shore');
  const { waypoints, skipCounts } = plan;
  const { chosenWaypoints, mustChoose, remainingCount, getChoice } = useWaypointChoice(waypoints);
  const save = useMutation({
    mutationFn: (marks: UnsavedMark[]) => addImportedMarks(services, marks),
    onSuccess: (_, { length: addedCount }) =>
      onImported({
        addedCount,
        skipCounts: { ...skipCounts, notChosen: waypoints.length - addedCount },
      }),
  });
  if (isHidden) return null;

  const header = (
    <View className='gap-3 pb-3'>
      <ImportPlanSummary fileName={fileName} plan={plan} />
      {waypoints.some(waypoint => waypoint.kind === undefined) && (
        <FieldFrame label='Kind'>
          <ChoiceGroup label='Kind' choices={MARK_KIND_CHOICES} value={kind} onChange={setKind} />
        </FieldFrame>
      )}
      {mustChoose && (
        <Banner
          icon={Lock}
          message={describeLimit(remainingCount)}
          action={{ label: 'Upgrade', onPress: onUpgrade }}
        />
      )}
    </View>
  );
  const footer = (
    <>
      {save.isError && <Banner icon={TriangleAlert} tone='warning' message={SAVE_ERROR} />}
      <Button
        label='Import'
        disabled={chosenWaypoints.length === 0}
        isBusy={save.isPending}
        onPress={() => save.mutate(chosenWaypoints.map(waypoint => ({ kind, ...waypoint })))}
      />
    </>
  );
  return (
    <Sheet title='Import marks' onClose={onClose} footer={footer} hasOwnScroll>
      <FlatList
        tabIndex={0}
        data={waypoints}
        ListHeaderComponent={header}
        renderItem={({ item }) => <WaypointRow waypoint={item} choice={getChoice(item)} />}
      />
    </Sheet>
  );
}
