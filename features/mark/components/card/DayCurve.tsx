import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { MarkDay } from '~/features/conditions';
import { useLayoutSize } from '~/hooks/useLayoutSize';
import { useNow } from '~/hooks/useNow';
import { useTheme } from '~/hooks/useTheme';
import type { TideCurve } from '~/lib/tideCurve';
import { buildDayChart } from '../../util/buildDayChart';

export interface DayCurveProps {
  day: MarkDay;
  curve: TideCurve;
}

/** The day's tide over its daylight, with a dot for now. SVG, so that a card needs no GPU surface. */
export function DayCurve({ day, curve }: DayCurveProps) {
  const { palette } = useTheme();
  const now = useNow();
  const [size, handleLayout] = useLayoutSize();
  const chart = size && buildDayChart(day, curve, now, size);
  return (
    <View aria-hidden className='h-14 overflow-hidden rounded-lg bg-muted' onLayout={handleLayout}>
      {chart && (
        <Svg {...size}>
          {day.sky && <Rect {...size} fill={palette.night} />}
          {chart.daylightBands.map((band, index) => (
            <Rect key={index} {...band} height={size.height} fill={palette.day} />
          ))}
          <Path d={chart.areaPath} fill={palette.primary} fillOpacity={0.2} />
          <Path
            d={chart.linePath}
            fill='none'
            stroke={palette.primary}
            strokeWidth={2}
            strokeLinejoin='round'
          />
          {chart.nowPoint && (
            <Circle
              cx={chart.nowPoint.x}
              cy={chart.nowPoint.y}
              r={5}
              fill={palette.primary}
              stroke={palette.card}
              strokeWidth={2}
            />
          )}
        </Svg>
      )}
    </View>
  );
}
