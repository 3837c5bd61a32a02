import type { SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { TILE_WIDTH } from '../model/layout';
import type { Scene } from '../model/scene';
import { createShapePainter } from '../util/skia/createShapePainter';
import { splitIntoTiles } from '../util/splitIntoTiles';

export type TilePictures = SharedValue<(SkPicture | null)[]>;

/**
 * Records every tile ahead of time, so that a scroll never needs JavaScript: those in view at
 * once, and the rest one a task. Pictures are left to the garbage collector, because the UI thread
 * may still be drawing one that has been replaced.
 */
export function useTilePictures(
  scene: Scene,
  fonts: SkTypefaceFontProvider,
  firstVisibleIndex: DerivedValue<number>,
  visibleCount: number,
): TilePictures {
  const pictures = useSharedValue<(SkPicture | null)[]>([]);

  useEffect(() => {
    const painter = createShapePainter(fonts);
    const centerIndex = firstVisibleIndex.get() + (visibleCount - 1) / 2;
    const pendingTiles = splitIntoTiles(scene)
      .map((shapes, index) => ({ shapes, index }))
      .sort((a, b) => Math.abs(a.index - centerIndex) - Math.abs(b.index - centerIndex));
    const recorded: (SkPicture | null)[] = pendingTiles.map(() => null);
    let timer: ReturnType<typeof setTimeout> | undefined;

    function recordTiles(count: number): void {
      for (const { shapes, index } of pendingTiles.splice(0, count)) {
        const bounds = { x: index * TILE_WIDTH, y: 0, width: TILE_WIDTH, height: scene.height };
        recorded[index] = painter.recordPicture(shapes, bounds);
      }
      pictures.set([...recorded]);
      if (pendingTiles.length > 0) timer = setTimeout(() => recordTiles(1));
      // Each of the painter's paragraphs counts as 1 MB of Hermes's heap until it is disposed.
      else painter.dispose();
    }

    recordTiles(visibleCount);
    return () => {
      clearTimeout(timer);
      if (pendingTiles.length > 0) painter.dispose();
    };
  }, [scene, fonts, firstVisibleIndex, visibleCount, pictures]);

  return pictures;
}
