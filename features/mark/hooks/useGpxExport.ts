import { showToast } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import type { Mark } from '../model/mark';
import { createGpxFiles } from '../util/gpx/createGpxFiles';

function showExportError(): void {
  showToast({
    message:
      'The GPX file couldn’t be shared. Check that your phone has free space, then try again.',
  });
}

/** Returns a function that opens the share sheet on the marks as GPX. */
export function useGpxExport(): (marks: readonly Mark[]) => void {
  const { clock, files } = useServices();

  async function shareGpx(marks: readonly Mark[]) {
    for (const file of createGpxFiles(marks, clock.getNow())) await files.shareFile(file);
  }

  return marks => void shareGpx(marks).catch(showExportError);
}
