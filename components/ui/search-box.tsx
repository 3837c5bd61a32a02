import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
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
  return (
    <View className='justify-center'>
      <Input
        role='searchbox'
        aria-label={label}
        placeholder={label}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        className={props.value === '' ? 'pl-11' : 'px-11'}
        {...props}
      />
      <View className='pointer-events-none absolute left-3.5'>
        <Icon as={Search} color='muted-foreground' />
      </View>
      {props.value !== '' && (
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
