import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '~/components/ui';

export interface FieldFrameProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its visible label and its hint or error. The control names itself. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <View className='gap-1.5'>
      <Text aria-hidden variant='label'>
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role='alert' aria-live='polite' className='text-sm text-destructive'>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <Text variant='detail'>{hint}</Text>}
    </View>
  );
}
