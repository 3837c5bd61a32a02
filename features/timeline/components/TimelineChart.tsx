import { useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SiteConditions } from '~/features/forecast';
import { useFormatter } from '~/features/settings';
import { useIsTablet } from '~/hooks/useIsTablet';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useTheme } from '~/hooks/useTheme';
import { clamp } from '~/lib/math';
import { HOUR_WIDTH } from '../model/layout';
import type { Highlight } from '../model/scene';
import type { ReadingStore } from '../store/readingStore';
import { buildScene } from '../util/buildScene';
import { createLayout, getMinLayoutHeight, listDataRows } from '../util/createLayout';
import { createViewport } from '../util/createViewport';
import { TimelineScroller } from './TimelineScroller';

export interface TimelineChartProps {
  conditions: SiteConditions;
  store: ReadingStore;
  latitude: number;
  highlights: readonly Highlight[];
  isWithinForecast: boolean;
  isFullScreen: boolean;
  endContent?: ReactNode;
}

/** A window this tall has room to draw the chart larger. */
const TALL_WINDOW_HEIGHT = 1000;
const TALL_WINDOW_ZOOM = 1.25;
const MAX_ZOOM = 2;

/** The whole chart follows the system's text size. */
function useZoom(): number {
  const { fontScale, height, scale: pixelRatio } = useWindowDimensions();
  const zoom = clamp(fontScale, height >= TALL_WINDOW_HEIGHT ? TALL_WINDOW_ZOOM : 1, MAX_ZOOM);
  // Android snaps to whole pixels, so a fractional hour would drift off the line over 16 days.
  return Math.round(HOUR_WIDTH * zoom * pixelRatio) / pixelRatio / HOUR_WIDTH;
}

/** Fills the height that its parent leaves, and is never shorter than its rows need. */
export function TimelineChart({
  conditions,
  store,
  latitude,
  highlights,
  isWithinForecast,
  isFullScreen,
  endContent,
}: TimelineChartProps) {
  const [size, handleLayout] = useLayoutSize();
  const { palette } = useTheme();
  const formatter = useFormatter();
  const zoom = useZoom();
  const showsMoon = useIsTablet() || isFullScreen;
  const rowNames = useMemo(
    () => listDataRows(isWithinForecast, conditions.hasFlow),
    [isWithinForecast, conditions.hasFlow],
  );

  const height = size?.height;
  const scene = useMemo(() => {
    if (height === undefined) return null;
    const layout = createLayout(rowNames, height / zoom);
    return buildScene({ conditions, layout, formatter, palette, latitude, showsMoon, highlights });
  }, [height, rowNames, zoom, conditions, formatter, palette, latitude, showsMoon, highlights]);

  return (
    <View
      className='grow overflow-hidden'
      style={{ minHeight: getMinLayoutHeight(rowNames) * zoom }}
      onLayout={handleLayout}
    >
      {scene && size && (
        <TimelineScroller
          scene={scene}
          viewport={createViewport(size.width, zoom)}
          store={store}
          endContent={endContent}
        />
      )}
    </View>
  );
}
