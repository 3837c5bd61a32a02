import { View, type ViewProps } from 'react-native';
import { useTextScale } from '~/hooks/useTextScale';
import { mergeClasses } from '~/lib/mergeClasses';

export interface TextColumnProps extends Omit<ViewProps, 'style'> {
  /** At the default text size. */
  minWidth: number;
}

/** Fills the rest of a wrapping row, and wraps once large text would leave it too narrow. */
export function TextColumn({ minWidth, className, ...props }: TextColumnProps) {
  const flexBasis = minWidth * useTextScale();
  return (
    <View className={mergeClasses('max-w-full grow', className)} style={{ flexBasis }} {...props} />
  );
}
