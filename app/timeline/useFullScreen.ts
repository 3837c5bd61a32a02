import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { setFullScreen } from '../navigation/fullScreenStore';

/** Full screen for the calling screen. Going back leaves it before leaving the screen. */
export function useFullScreen(): [boolean, (isFullScreen: boolean) => void] {
  const [isFullScreen, setIsFullScreen] = useState(false);

  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  useFocusEffect(
    useCallback(() => {
      setFullScreen(isFullScreen);
      return () => setFullScreen(false);
    }, [isFullScreen]),
  );

  return [isFullScreen, setIsFullScreen];
}
