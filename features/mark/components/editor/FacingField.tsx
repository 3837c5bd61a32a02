import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '~/components/form';
import { Button } from '~/components/ui';
import type { MarkDraftForm } from '../../hooks/useMarkDraftForm';
import { NO_FACING, type MarkDraft } from '../../model/markDraft';

/** Laid out as a compass. */
const FACING_ROWS: { value: MarkDraft['facing']; name: string }[][] = [
  [
    { value: 'NW', name: 'North-west' },
    { value: 'N', name: 'North' },
    { value: 'NE', name: 'North-east' },
  ],
  [
    { value: 'W', name: 'West' },
    { value: NO_FACING, name: 'Not set' },
    { value: 'E', name: 'East' },
  ],
  [
    { value: 'SW', name: 'South-west' },
    { value: 'S', name: 'South' },
    { value: 'SE', name: 'South-east' },
  ],
];

export function FacingField({ control }: Pick<MarkDraftForm, 'control'>) {
  const { field } = useController({ control, name: 'facing' });
  return (
    <FieldFrame
      label='Facing'
      hint='The way you look out to sea. It tells an onshore wind from an offshore one.'
    >
      <View role='radiogroup' aria-label='Facing' className='gap-1.5'>
        {FACING_ROWS.map((row, rowIndex) => (
          <View key={rowIndex} className='flex-row gap-1.5'>
            {row.map(({ value, name }) => (
              <Button
                key={value}
                role='radio'
                aria-checked={value === field.value}
                aria-label={name}
                label={value === NO_FACING ? name : value}
                variant={value === field.value ? 'primary' : 'outline'}
                size='compact'
                className='flex-1 rounded-xl px-1'
                onPress={() => field.onChange(value)}
              />
            ))}
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}
