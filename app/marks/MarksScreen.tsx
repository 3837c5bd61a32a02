import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, Screen } from '~/components/ui';
import { marksTable, useGpxImport, useMarkSelection, useSortedMarks } from '~/features/mark';
import { TrialNotice } from '~/features/plus';
import { StorageNotices } from '../StorageNotices';
import { FirstMarkPrompt } from './FirstMarkPrompt';
import { GpxImportFlow } from './GpxImportFlow';
import { MarkLibrary } from './MarkLibrary';
import { MarkSearchBox } from './MarkSearchBox';
import { MarksHeader } from './MarksHeader';
import { SelectionActions } from './SelectionActions';
import { SelectionHeader } from './SelectionHeader';
import { useOpenAddMark } from './useMarksNavigation';

export function MarksScreen() {
  const isWritable = marksTable.useStore(state => state.status === 'ready');
  const hasMarks = marksTable.useStore(state => state.rows.length > 0);
  /** `null` while the search box is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const listedMarks = useSortedMarks(query ?? '');
  const selection = useMarkSelection();
  const gpxImport = useGpxImport();
  const openAddMark = useOpenAddMark();

  /** A search that stayed open could hide the marks that `action` adds. */
  function closeSearchAndRun(action: () => void) {
    setQuery(null);
    action();
  }

  const header = selection.checkedIds ? (
    <SelectionHeader selection={selection} listedMarks={listedMarks} />
  ) : (
    <MarksHeader
      hasMarks={hasMarks}
      isSearching={query !== null}
      onToggleSearch={() => setQuery(query === null ? '' : null)}
      onSelect={() => selection.checkMarks([])}
      onImport={() => closeSearchAndRun(gpxImport.start)}
    />
  );
  const footer = selection.checkedIds ? (
    <SelectionActions selection={selection} />
  ) : (
    <Button
      icon={Plus}
      label='Add mark'
      disabled={!isWritable}
      onPress={() => closeSearchAndRun(openAddMark)}
    />
  );

  if (!hasMarks && query !== null) setQuery(null);
  return (
    <Screen header={header} footer={footer}>
      <StorageNotices />
      <TrialNotice />
      {query !== null && <MarkSearchBox onQueryChange={setQuery} />}
      {hasMarks && <MarkLibrary listedMarks={listedMarks} selection={selection} />}
      {!hasMarks && isWritable && <FirstMarkPrompt onImport={gpxImport.start} />}
      <GpxImportFlow gpxImport={gpxImport} />
    </Screen>
  );
}
