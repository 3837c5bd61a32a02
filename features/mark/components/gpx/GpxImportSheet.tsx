import { Button, ProgressBar, Sheet, Text } from '~/components/ui';
import type { GpxImport } from '../../hooks/useGpxImport';
import { GPX_MESSAGES } from '../../model/gpxProblem';
import { describeImport, describeSkips } from '../../util/gpx/describeImport';
import { ImportPreviewSheet, type ImportPreviewSheetProps } from './ImportPreviewSheet';

export interface GpxImportSheetProps extends Pick<
  ImportPreviewSheetProps,
  'isHidden' | 'onUpgrade'
> {
  gpxImport: GpxImport;
}

export function GpxImportSheet({ gpxImport, ...previewProps }: GpxImportSheetProps) {
  const { state, start, finish, close } = gpxImport;
  switch (state.step) {
    case 'idle':
      return null;
    case 'reading':
      return (
        <Sheet title='Import marks' onClose={close}>
          <Text>Reading {state.fileName}…</Text>
          <ProgressBar label='Reading the file' fraction={state.fraction} />
        </Sheet>
      );
    case 'preview':
      return (
        <ImportPreviewSheet
          fileName={state.fileName}
          plan={state.plan}
          onImported={finish}
          onClose={close}
          {...previewProps}
        />
      );
    case 'rejected':
      return (
        <Sheet
          title='Nothing was imported'
          onClose={close}
          footer={<Button label='Choose another file' onPress={start} />}
        >
          <Text role='alert'>{GPX_MESSAGES[state.problem]}</Text>
        </Sheet>
      );
    case 'done':
      return (
        <Sheet
          title={describeImport(state.report)}
          onClose={close}
          footer={<Button label='Done' onPress={close} />}
        >
          <Text role='status'>
            {describeSkips(state.report.skipCounts).join('\n') ||
              'Every waypoint in the file is now in your marks.'}
          </Text>
        </Sheet>
      );
  }
}
