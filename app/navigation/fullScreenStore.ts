import { create } from 'zustand';

/** While a screen is full screen, the tablet's sidebar gives up its space. */
export const useIsFullScreen = create(() => false);

export function setFullScreen(isFullScreen: boolean): void {
  useIsFullScreen.setState(isFullScreen);
}
