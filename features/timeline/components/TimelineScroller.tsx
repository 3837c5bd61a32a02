import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { getSnapInterval } from '~/services/snapInterval';
import { useCanvasFonts } from '../hooks/useCanvasFonts';
import { useTimelineScroll } from '../hooks/useTimelineScroll';
import { GUTTER_WIDTH, HOUR_WIDTH } from '../model/layout';
import type { Scene } from '../model/scene';
import type { ReadingStore } from '../store/readingStore';
import type { Viewport } from '../util/createViewport';
import { TimelineCanvas } from './TimelineCanvas';

export interface TimelineScrollerProps {
  scene: Scene;
  viewport: Viewport;
  store: ReadingStore;
  /** Shown in the space after the last hour. */
  endContent?: ReactNode;
}

const MAX_TAP_DISTANCE = 8;

/** An empty native scroll view over the canvas supplies the platform's own scrolling. */
export function TimelineScroller({ scene, viewport, store, endContent }: TimelineScrollerProps) {
  const { zoom, sceneWidth, readingX } = viewport;
  const hourWidth = HOUR_WIDTH * zoom;
  const { scale: pixelRatio } = useWindowDimensions();
  const fonts = useCanvasFonts();
  const { scrollRef, scrolledHours, handleScroll, scrollToHour, restoreOffset } = useTimelineScroll(
    store,
    scene.interval,
    hourWidth,
  );

  const tapGesture = useMemo(
    () =>
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(MAX_TAP_DISTANCE)
        .onStart(event => scrollToHour(Math.floor(event.x / hourWidth))),
    [hourWidth, scrollToHour],
  );

  return (
    <>
      <View aria-hidden className='absolute'>
        {fonts && (
          <TimelineCanvas
            scene={scene}
            fonts={fonts}
            viewport={viewport}
            scrolledHours={scrolledHours}
          />
        )}
      </View>
      <Animated.ScrollView
        ref={scrollRef}
        role='group'
        aria-label='Timeline'
        tabIndex={0}
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={getSnapInterval(hourWidth, pixelRatio)}
        scrollEventThrottle={1}
        style={[StyleSheet.absoluteFill, { left: GUTTER_WIDTH * zoom }]}
        onScroll={handleScroll}
        onContentSizeChange={restoreOffset}
      >
        <GestureDetector gesture={tapGesture} touchAction='manipulation'>
          <View
            collapsable={false}
            style={{ marginLeft: readingX * zoom, width: scene.width * zoom }}
          />
        </GestureDetector>
        <View
          className='items-center justify-center gap-3 p-3'
          style={{ width: (sceneWidth - readingX - HOUR_WIDTH) * zoom }}
        >
          {endContent}
        </View>
      </Animated.ScrollView>
    </>
  );
}
