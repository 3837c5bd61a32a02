import type { ComponentPropsWithRef, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergeClasses } from '~/lib/mergeClasses';
import { DeferredContent } from './deferred-content';

export interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main action, which stays above the home bar and the keyboard. */
  footer?: ReactNode;
}

/** Keeps a screen clear of the system bars and the keyboard. */
export function Screen({ header, children, footer }: ScreenProps) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior='padding'
      // The keyboard covers the home bar, so its inset is not added again.
      keyboardVerticalOffset={-bottom}
      className='flex-1 bg-background'
    >
      <View
        role='main'
        className='flex-1'
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {header}
        <View className='flex-1'>
          <DeferredContent>{children}</DeferredContent>
        </View>
        {footer && (
          <View className='w-full max-w-2xl gap-2 self-center px-4 pb-4 pt-2'>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling column, at a readable width. */
export function ScreenScroll({
  contentContainerClassName,
  ...props
}: ComponentPropsWithRef<typeof ScrollView>) {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      contentContainerClassName={mergeClasses(
        'w-full max-w-2xl gap-4 self-center px-4 pb-6 pt-1',
        contentContainerClassName,
      )}
      {...props}
    />
  );
}
