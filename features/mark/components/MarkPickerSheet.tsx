import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { ListRow, SearchBox, Sheet, showSaveError, Text } from '~/components/ui';
import { useSavedMarks, useSelectedMark } from '../hooks/useSavedMarks';
import { selectMark } from '../store/selectedMarkStore';
import { searchMarks } from '../util/searchMarks';

/** Up to this many marks fit on screen, and a search field would only be in the way. */
const MAX_MARKS_WITHOUT_SEARCH = 7;

function MarkPicker({ onPicked }: { onPicked: () => void }) {
  const marks = useSavedMarks();
  const selectedId = useSelectedMark()?.id;
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchMarks(marks, query), [marks, query]);

  function pickMark(markId: string) {
    selectMark(markId).catch(showSaveError);
    onPicked();
  }

  return (
    <>
      {marks.length > MAX_MARKS_WITHOUT_SEARCH && (
        <SearchBox label='Search marks' value={query} onChangeText={setQuery} />
      )}
      <FlatList
        role='radiogroup'
        aria-label='Marks'
        data={matches}
        keyboardShouldPersistTaps='handled'
        ListEmptyComponent={<Text variant='detail'>No mark matches that search.</Text>}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            isSelected={item.id === selectedId}
            onPress={() => pickMark(item.id)}
          />
        )}
      />
    </>
  );
}

export function MarkPickerSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title='Choose a mark' onClose={onClose} hasOwnScroll>
      <MarkPicker onPicked={onClose} />
    </Sheet>
  );
}
