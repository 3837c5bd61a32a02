import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's size, `null` until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const { width, height } = event.nativeEvent.layout;
    // A screen covered by another can report a zero size; its content should stay mounted.
    if (width === 0) return;
    setSize(last => (last?.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, handleLayout];
}
