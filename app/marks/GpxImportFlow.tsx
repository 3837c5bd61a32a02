import { useIsFocused } from '@react-navigation/native';
import { GpxImportSheet, type GpxImport } from '~/features/mark';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

/** Sheets are drawn above every screen, so the preview is hidden while Upgrade is open. */
export function GpxImportFlow({ gpxImport }: { gpxImport: GpxImport }) {
  const openUpgrade = useOpenUpgrade();
  return (
    <GpxImportSheet
      gpxImport={gpxImport}
      isHidden={!useIsFocused()}
      onUpgrade={() => openUpgrade('maxMarks')}
    />
  );
}
