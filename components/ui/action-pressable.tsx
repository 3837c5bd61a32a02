import { useEffect, useRef, useTransition } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { waitForNextFrame } from '~/lib/waitForNextFrame';

const FEEDBACK_CLASSES = {
  opacity: { idle: 'active:opacity-70', pending: 'opacity-70 active:opacity-70' },
  background: { idle: 'active:bg-muted', pending: 'bg-muted active:bg-muted' },
};

export interface ActionPressableProps extends Omit<PressableProps, 'onPress'> {
  /** The style that shows a press. */
  feedback?: keyof typeof FEEDBACK_CLASSES;
  onPress: () => void;
}

/** Looks pressed, and ignores further presses, until the result of `onPress` has rendered. */
export function ActionPressable({
  feedback = 'opacity',
  className,
  onPress,
  ...props
}: ActionPressableProps) {
  const [isPending, startTransition] = useTransition();
  const feedbackClasses = FEEDBACK_CLASSES[feedback][isPending ? 'pending' : 'idle'];

  // Not `isPending`: on a phone, NativeWind calls the handler of renders that have not committed.
  const isRunningRef = useRef(false);
  useEffect(() => {
    isRunningRef.current = isPending;
  }, [isPending]);

  function handlePress() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    startTransition(async () => {
      // Navigation and store updates render synchronously, which would delay the pending style.
      await waitForNextFrame();
      // An `await` ends a transition's scope. A returned promise would block every transition.
      startTransition(() => void onPress());
    });
  }

  return (
    <Pressable
      className={mergeClasses(className, feedbackClasses)}
      onPress={handlePress}
      {...props}
    />
  );
}
