import { Circle, Group } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import {
  Extrapolation,
  interpolate,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { SEASCAPE_COLORS } from '~/lib/theme/seascapeColors';
import { HOUR_WIDTH } from '../model/layout';
import type { Point } from '../model/shape';

export interface TideDotProps {
  /** At least two. */
  tidePoints: Point[];
  scrolledHours: SharedValue<number>;
}

/** Marks where the tide curve crosses the reading line, as far as the curve extends. */
export function TideDot({ tidePoints, scrolledHours }: TideDotProps) {
  const xValues = useMemo(() => tidePoints.map(point => point.x), [tidePoints]);
  const yValues = useMemo(() => tidePoints.map(point => point.y), [tidePoints]);
  const transform = useDerivedValue(() => {
    const x = scrolledHours.get() * HOUR_WIDTH;
    return [
      { translateX: x },
      { translateY: interpolate(x, xValues, yValues, Extrapolation.CLAMP) },
    ];
  });
  const lastX = xValues.at(-1) ?? 0;
  const opacity = useDerivedValue(() => (scrolledHours.get() * HOUR_WIDTH > lastX ? 0 : 1));

  return (
    <Group transform={transform} opacity={opacity}>
      <Circle cx={0} cy={0} r={6} color={SEASCAPE_COLORS.seaBottom} />
      <Circle cx={0} cy={0} r={4.25} color={SEASCAPE_COLORS.highlight} />
    </Group>
  );
}
