import { startTransition, useState } from 'react';
import { View } from 'react-native';
import { SearchBox } from '~/components/ui';

/** Holds its own text, so that a keystroke does not wait for the screen and its list. */
export function MarkSearchBox({ onQueryChange }: { onQueryChange: (query: string) => void }) {
  const [text, setText] = useState('');

  function handleChangeText(nextText: string) {
    setText(nextText);
    startTransition(() => onQueryChange(nextText));
  }

  return (
    <View className='px-4 pb-1.5'>
      <SearchBox
        autoFocus
        label='Search names and notes'
        value={text}
        onChangeText={handleChangeText}
      />
    </View>
  );
}
