import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Input, type InputProps } from './input';

export interface SearchBoxProps extends Omit<InputProps, 'className'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, ...props }: SearchBoxProps) {
  // Deferred, so that the first character does not wait for the Clear button.
  const hasText = useDeferredValue(props.value !== '');
  return (
    <View className='justify-center'>
      <Input
        role='searchbox'
        aria-label={label}
        placeholder={label}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        className={hasText ? 'px-11' : 'pl-11'}
        {...props}
      />
      <View className='pointer-events-none absolute left-3.5'>
        <Icon as={Search} color='muted-foreground' />
      </View>
      {hasText && (
        <IconButton
          icon={X}
          label='Clear search'
          color='muted-foreground'
          className='absolute right-0.5'
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}
