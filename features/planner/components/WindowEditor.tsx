import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { TimeField } from '~/components/form';
import { Button, TextColumn } from '~/components/ui';
import { useFormatter } from '~/features/settings';
import { WINDOW_PRESETS, type WindowDraft } from '../model/fishingWindow';
import { WeekdaysField } from './WeekdaysField';

export function WindowEditor({ form: { control, reset } }: { form: UseFormReturn<WindowDraft> }) {
  const { formatClock } = useFormatter();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  return (
    <View className='gap-4'>
      <View role='group' aria-label='Presets' className='flex-row flex-wrap gap-2'>
        {WINDOW_PRESETS.map(({ label, draft }) => (
          <Button
            key={label}
            variant='tonal'
            size='compact'
            label={label}
            className='max-w-full'
            onPress={() => reset(draft)}
          />
        ))}
      </View>
      <WeekdaysField control={control} />
      <View className='flex-row flex-wrap gap-3'>
        <TextColumn minWidth={128}>
          <TimeField control={control} name='start' label='From' formatClock={formatClock} />
        </TextColumn>
        <TextColumn minWidth={128}>
          <TimeField
            control={control}
            name='end'
            label='Until'
            hint={end <= start ? 'The next day' : undefined}
            formatClock={formatClock}
          />
        </TextColumn>
      </View>
    </View>
  );
}
