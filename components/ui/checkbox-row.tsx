import { View } from 'react-native';
import { CheckIndicator } from './check-indicator';
import { ListRow, type ListRowProps } from './list-row';

export interface CheckboxRowProps extends Omit<ListRowProps, 'trailing' | 'isSelected'> {
  isChecked: boolean;
}

/** Only the box dims when disabled, since the text is still needed to choose between rows. */
export function CheckboxRow({ isChecked, ...props }: CheckboxRowProps) {
  return (
    <ListRow
      role='checkbox'
      aria-checked={isChecked}
      trailing={
        <View className={props.disabled ? 'opacity-30' : undefined}>
          <CheckIndicator isChecked={isChecked} />
        </View>
      }
      {...props}
    />
  );
}
