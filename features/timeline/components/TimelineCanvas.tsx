import {
  Canvas,
  Group,
  Picture,
  Rect,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { useNow } from '~/hooks/useNow';
import { useTheme } from '~/hooks/useTheme';
import { HOUR_MS } from '~/lib/time';
import { useTilePictures } from '../hooks/useTilePictures';
import { GUTTER_WIDTH, HOUR_WIDTH, ROW_HEIGHTS, TILE_WIDTH } from '../model/layout';
import type { Scene } from '../model/scene';
import type { Viewport } from '../util/createViewport';
import { recordShapes } from '../util/skia/createShapePainter';
import { TideDot } from './TideDot';
import { TileSlot } from './TileSlot';

export interface TimelineCanvasProps {
  scene: Scene;
  fonts: SkTypefaceFontProvider;
  viewport: Viewport;
  scrolledHours: SharedValue<number>;
}

const ELAPSED_BAR_HEIGHT = 3;

/** The size of the viewport, however many days the scene has. */
export function TimelineCanvas({ scene, fonts, viewport, scrolledHours }: TimelineCanvasProps) {
  const { palette } = useTheme();
  const { zoom, sceneWidth, readingX } = viewport;
  const elapsedWidth = Math.max(0, ((useNow() - scene.interval.start) / HOUR_MS) * HOUR_WIDTH);

  const slotCount = Math.ceil(sceneWidth / TILE_WIDTH) + 1;
  const firstVisibleIndex = useDerivedValue(() =>
    Math.floor((scrolledHours.get() * HOUR_WIDTH - readingX) / TILE_WIDTH),
  );
  const pictures = useTilePictures(scene, fonts, firstVisibleIndex, slotCount);
  const scrollTransform = useDerivedValue(() => [
    { translateX: GUTTER_WIDTH + readingX - scrolledHours.get() * HOUR_WIDTH },
  ]);
  const gutterPicture = useMemo(
    () =>
      recordShapes(fonts, scene.gutterShapes, {
        x: 0,
        y: 0,
        width: GUTTER_WIDTH,
        height: scene.height,
      }),
    [fonts, scene],
  );

  const readingColumn = {
    x: GUTTER_WIDTH + readingX,
    y: 0,
    height: scene.height,
    color: palette.primary,
  };
  const sceneClip = { x: GUTTER_WIDTH, y: 0, width: sceneWidth, height: scene.height };

  return (
    <Canvas style={{ width: (GUTTER_WIDTH + sceneWidth) * zoom, height: scene.height * zoom }}>
      <Group transform={[{ scale: zoom }]}>
        <Picture picture={gutterPicture} />
        <Group clip={sceneClip}>
          <Rect rect={sceneClip} color={palette.muted} />
          <Group transform={scrollTransform}>
            <Rect
              x={0}
              y={0}
              width={scene.width}
              height={scene.height}
              color={palette.background}
            />
            {Array.from({ length: slotCount }, (_, slotIndex) => (
              <TileSlot
                key={slotIndex}
                pictures={pictures}
                firstVisibleIndex={firstVisibleIndex}
                slotIndex={slotIndex}
              />
            ))}
            <Rect
              x={0}
              y={ROW_HEIGHTS.hours - ELAPSED_BAR_HEIGHT}
              width={elapsedWidth}
              height={ELAPSED_BAR_HEIGHT}
              color={palette.primary}
            />
          </Group>
        </Group>
        <Rect {...readingColumn} width={HOUR_WIDTH} opacity={0.14} />
        <Rect {...readingColumn} x={readingColumn.x - 0.75} width={1.5} opacity={0.7} />
        {scene.tidePoints.length > 1 && (
          <Group transform={scrollTransform}>
            <TideDot tidePoints={scene.tidePoints} scrolledHours={scrolledHours} />
          </Group>
        )}
      </Group>
    </Canvas>
  );
}
