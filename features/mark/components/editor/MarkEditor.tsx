import { useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField, TextField } from '~/components/form';
import { ScreenScroll } from '~/components/ui';
import type { MarkDraftForm } from '../../hooks/useMarkDraftForm';
import { MARK_KIND_CHOICES } from '../../model/markKindChoices';
import { FacingField } from './FacingField';
import { PositionFields } from './PositionFields';

export function MarkEditor({ form }: { form: MarkDraftForm }) {
  const { control } = form;
  const kind = useDeferredValue(useWatch({ control, name: 'kind' }));
  return (
    <ScreenScroll contentContainerClassName='lg:max-w-5xl lg:flex-row lg:gap-6'>
      <View className='gap-3 lg:flex-1'>
        <PositionFields form={form} />
      </View>
      <View className='gap-4 lg:flex-1'>
        <TextField control={control} name='name' label='Name' autoCapitalize='words' />
        <ChoiceField control={control} name='kind' label='Kind' choices={MARK_KIND_CHOICES} />
        {kind === 'shore' && <FacingField control={control} />}
        <TextField
          control={control}
          name='notes'
          label='Notes'
          placeholder='Ground, access, parking, what works here'
          multiline
          className='min-h-28'
        />
      </View>
    </ScreenScroll>
  );
}
