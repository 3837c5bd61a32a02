import { useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { Button, CheckboxRow, SearchBox, Sheet, Text } from '~/components/ui';
import { searchMarks, type Mark } from '~/features/mark';
import { useFormatter } from '~/features/settings';
import { getDistanceKm } from '~/lib/geo';
import { formatCount } from '~/lib/text';
import type { ComparedMarks } from '../hooks/useComparedMarks';
import { MAX_COMPARED_MARKS } from '../model/comparison';
import { clearChosenMarks, toggleChosenMark } from '../store/chosenMarksStore';

function MarkChecklist({ origin, sortedMarks, chosenIds }: ComparedMarks) {
  const { describeDistance } = useFormatter();
  const [query, setQuery] = useState('');
  // Earlier choices go first. The order is then fixed, so that no row moves as it is ticked.
  const [listedMarks] = useState(() => [
    ...sortedMarks.filter(mark => chosenIds.includes(mark.id)),
    ...sortedMarks.filter(mark => !chosenIds.includes(mark.id)),
  ]);
  const matches = useMemo(() => searchMarks(listedMarks, query), [listedMarks, query]);
  const isFull = chosenIds.length >= MAX_COMPARED_MARKS;

  function renderMark({ item: mark }: { item: Mark }) {
    const isChosen = chosenIds.includes(mark.id);
    const distance = describeDistance(getDistanceKm(origin, mark));
    return (
      <CheckboxRow
        isChecked={isChosen}
        title={mark.name}
        description={mark.id === origin.id ? undefined : `${distance} from ${origin.name}`}
        disabled={isFull && !isChosen}
        onPress={() => toggleChosenMark(mark.id)}
      />
    );
  }

  return (
    <>
      <SearchBox label='Search marks' value={query} onChangeText={setQuery} />
      {isFull && (
        <Text variant='detail'>{`You can compare ${MAX_COMPARED_MARKS} marks at once.`}</Text>
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps='handled'
        ListEmptyComponent={<Text variant='detail'>No mark matches that search.</Text>}
        renderItem={renderMark}
      />
    </>
  );
}

export interface ComparedMarksSheetProps {
  comparedMarks: ComparedMarks;
  onClose: () => void;
}

export function ComparedMarksSheet({ comparedMarks, onClose }: ComparedMarksSheetProps) {
  const chosenCount = comparedMarks.chosenIds.length;

  function compareNearest() {
    clearChosenMarks();
    onClose();
  }

  const footer = (
    <>
      {chosenCount > 0 && (
        <Button label={`Compare ${formatCount(chosenCount, 'mark')}`} onPress={onClose} />
      )}
      <Button
        variant='plain'
        size='compact'
        label='Compare the nearest marks'
        onPress={compareNearest}
      />
    </>
  );
  return (
    <Sheet hasOwnScroll title='Choose marks' footer={footer} onClose={onClose}>
      <MarkChecklist {...comparedMarks} />
    </Sheet>
  );
}
