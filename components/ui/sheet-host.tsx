import { PortalHost } from '@rn-primitives/portal';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useRegisterSheet(): void {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
}

/** Draws the open sheets over `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenSheetCount(count => count > 0);
  return (
    <>
      {/* Android ignores `aria-modal`, so TalkBack would reach the screen behind a sheet. */}
      <View
        collapsable={false}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        className='flex-1'
      >
        {children}
      </View>
      <PortalHost />
    </>
  );
}
