import * as Dialog from '@rn-primitives/dialog';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '~/hooks/useIsTablet';
import { mergeClasses } from '~/lib/mergeClasses';
import { Heading } from './heading';
import { IconButton } from './icon-button';
import { useRegisterSheet } from './sheet-host';
import { SlideIn } from './slide-in';
import { ThemeScope } from './theme-scope';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /**
   * Rendered in a portal, so it sees the app's root contexts but not the screen's. Props arrive one
   * commit late, so a text input's state must be inside it, or the phone reverts each keystroke.
   */
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** For content that is a virtualised list, which must do its own scrolling. */
  hasOwnScroll?: boolean;
}

const TOP_MARGIN = 24;

/** A bottom sheet on phones and a centred dialog on tablets. It is open while it is mounted. */
export function Sheet({ title, onClose, children, footer, hasOwnScroll }: SheetProps) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const bottomInset = isTablet ? 0 : insets.bottom;
  const sheetId = useId();
  useRegisterSheet();
  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Dialog.Root open onOpenChange={onClose} className='absolute'>
      <Dialog.Portal>
        <Dialog.Content
          // The host renders portals without keys, so a sheet would inherit the last one's back handler.
          key={sheetId}
          aria-label={title}
          className='absolute inset-0'
          // By default it claims every touch, and a responder stops the scroll views inside it.
          onStartShouldSetResponder={undefined}
        >
          <ThemeScope className='flex-1'>
            <Pressable
              aria-hidden
              tabIndex={-1}
              className='absolute inset-0 bg-scrim'
              onPress={onClose}
            />
            <KeyboardAvoidingView
              behavior='padding'
              keyboardVerticalOffset={-bottomInset}
              pointerEvents='box-none'
              className={mergeClasses(
                'flex-1 items-center',
                isTablet ? 'justify-center' : 'justify-end',
              )}
              style={{ paddingTop: insets.top + TOP_MARGIN }}
            >
              <SlideIn>
                <View
                  className={mergeClasses(
                    'shrink border border-border bg-background',
                    isTablet ? 'mb-6 rounded-3xl' : 'rounded-t-3xl border-b-0',
                  )}
                  style={{ paddingBottom: bottomInset }}
                >
                  <View className='flex-row items-center gap-2 py-2 pl-5 pr-2'>
                    {/* The native Title ignores `asChild`, so its child cannot take part in layout. */}
                    <View className='flex-1'>
                      <Dialog.Title asChild>
                        <Heading>{title}</Heading>
                      </Dialog.Title>
                    </View>
                    <IconButton icon={X} label='Close' onPress={onClose} />
                  </View>
                  {hasOwnScroll ? (
                    <View className='shrink gap-3 px-5 pb-5'>{children}</View>
                  ) : (
                    <ScrollView
                      tabIndex={0}
                      keyboardShouldPersistTaps='handled'
                      contentContainerClassName='gap-4 px-5 pb-5'
                    >
                      {children}
                    </ScrollView>
                  )}
                  {footer && <View className='gap-2 px-5 pb-5'>{footer}</View>}
                </View>
              </SlideIn>
            </KeyboardAvoidingView>
          </ThemeScope>
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
