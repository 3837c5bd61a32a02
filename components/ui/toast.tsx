import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { ActionPressable } from './action-pressable';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const VISIBLE_MS = 5000;
const VISIBLE_WITH_ACTION_MS = 12_000;
/** Clears a screen's main button. */
const BOTTOM_MARGIN = 84;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    dismissToast();
    toast?.action?.onPress();
  }

  if (!toast) return null;
  return (
    <View
      role='alert'
      className='absolute w-11/12 max-w-lg flex-row items-center self-center rounded-2xl bg-foreground py-1 pl-4 pr-1'
      style={{ bottom: insets.bottom + BOTTOM_MARGIN }}
    >
      <Text className='flex-1 py-2 text-sm text-background'>{toast.message}</Text>
      {toast.action && (
        <ActionPressable
          role='button'
          className='min-h-11 justify-center px-3'
          onPress={handleAction}
        >
          <Text variant='label' className='text-background underline'>
            {toast.action.label}
          </Text>
        </ActionPressable>
      )}
      <IconButton icon={X} label='Dismiss' color='background' onPress={dismissToast} />
    </View>
  );
}
