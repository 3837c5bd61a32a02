import { GpxRows, useGpxImport } from '~/features/mark';
import { GpxImportFlow } from './GpxImportFlow';

/** The rows "Import GPX" and "Export GPX", with the sheets that they open. */
export function GpxActions() {
  const gpxImport = useGpxImport();
  return (
    <>
      <GpxRows onImport={gpxImport.start} />
      <GpxImportFlow gpxImport={gpxImport} />
    </>
  );
}
