import { startTransition, useOptimistic } from 'react';
import { waitForNextFrame } from '~/lib/waitForNextFrame';
import { ChoiceGroup, type ChoiceGroupProps } from './choice-group';
import { showSaveError } from './save-error';

export interface SavedChoiceGroupProps<Value extends string> extends Omit<
  ChoiceGroupProps<Value>,
  'onChange'
> {
  onSave: (value: Value) => Promise<void>;
}

/** Shows each choice at once, then saves it. A failed save reverts to `value` and shows a toast. */
export function SavedChoiceGroup<Value extends string>({
  value,
  onSave,
  ...props
}: SavedChoiceGroupProps<Value>) {
  const [optimisticValue, setOptimisticValue] = useOptimistic(value);

  function handleChange(nextValue: Value) {
    startTransition(async () => {
      setOptimisticValue(nextValue);
      await waitForNextFrame();
      await onSave(nextValue).catch(showSaveError);
    });
  }

  return <ChoiceGroup value={optimisticValue} onChange={handleChange} {...props} />;
}
