import { CheckIndicator } from './check-indicator';
import { ListRow, type ListRowProps } from './list-row';

export interface CheckboxRowProps extends Omit<ListRowProps, 'trailing' | 'isSelected'> {
  isChecked: boolean;
}

export function CheckboxRow({ isChecked, ...props }: CheckboxRowProps) {
  return (
    <ListRow
      role='checkbox'
      aria-checked={isChecked}
      trailing={<CheckIndicator isChecked={isChecked} />}
      {...props}
    />
  );
}
