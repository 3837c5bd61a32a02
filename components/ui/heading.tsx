import { cva } from 'class-variance-authority';
import { mergeClasses } from '~/lib/mergeClasses';
import { Text, type TextProps } from './text';

const headingClasses = cva('font-bold', {
  variants: { level: { 1: 'text-xl', 2: 'text-lg', 3: 'text-base' } },
});

export interface HeadingProps extends Omit<TextProps, 'variant'> {
  /** Level 1 is the screen's title, which `ScreenHeader` renders. */
  level?: 1 | 2 | 3;
}

export function Heading({ level = 2, className, ...props }: HeadingProps) {
  return (
    <Text
      role='heading'
      aria-level={level}
      className={mergeClasses(headingClasses({ level }), className)}
      {...props}
    />
  );
}
