import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';

const textClasses = cva('font-normal text-foreground', {
  variants: {
    variant: {
      body: 'text-base',
      strong: 'font-semibold text-base',
      label: 'font-semibold text-sm',
      detail: 'text-sm text-muted-foreground',
      caption: 'text-xs text-muted-foreground',
      figure: 'font-bold text-lg leading-6',
    },
  },
  defaultVariants: { variant: 'body' },
});

const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

export interface TextProps
  extends ComponentProps<typeof NativeText>, VariantProps<typeof textClasses> {
  /** Gives all digits one width, for figures that line up or change in place. */
  isTabular?: boolean;
}

export function Text({
  variant,
  isTabular = variant === 'figure',
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      className={mergeClasses(textClasses({ variant }), className)}
      style={isTabular ? [TABULAR_FIGURES, style] : style}
      // Unlike View, the native Text does not translate `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
    />
  );
}
