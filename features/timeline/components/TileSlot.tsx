import { createPicture, Picture } from '@shopify/react-native-skia';
import { useState } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { TilePictures } from '../hooks/useTilePictures';

export interface TileSlotProps {
  pictures: TilePictures;
  firstVisibleIndex: DerivedValue<number>;
  slotIndex: number;
}

/** Draws whichever tile is in this slot of the viewport. The UI thread swaps it as time scrolls. */
export function TileSlot({ pictures, firstVisibleIndex, slotIndex }: TileSlotProps) {
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const picture = useDerivedValue(
    () => pictures.get()[firstVisibleIndex.get() + slotIndex] ?? emptyPicture,
  );
  return <Picture picture={picture} />;
}
