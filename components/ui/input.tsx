import type { ComponentPropsWithRef } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '~/hooks/useTheme';
import { mergeClasses } from '~/lib/mergeClasses';

export interface InputProps extends ComponentPropsWithRef<typeof TextInput> {
  isInvalid?: boolean;
}

export function Input({ isInvalid = false, className, ...props }: InputProps) {
  const { palette } = useTheme();
  return (
    <TextInput
      aria-invalid={isInvalid}
      placeholderTextColor={palette['muted-foreground']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // iOS scrolls the form to the caret only if the input does not scroll its own content.
      scrollEnabled={!props.multiline}
      className={mergeClasses(
        // No line height: iOS misaligns a single-line input that has one.
        'min-h-12 rounded-xl border border-outline bg-card px-3.5 py-2.5 font-normal text-[16px] text-foreground focus:border-primary',
        isInvalid && 'border-destructive focus:border-destructive',
        className,
      )}
      {...props}
    />
  );
}
