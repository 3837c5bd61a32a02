import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '~/components/ui';
import { useTheme } from '~/hooks/useTheme';
import { mergeClasses } from '~/lib/mergeClasses';
import type { ColorRole } from '~/lib/theme/palette';
import type { Fill, PlannerDay } from '../model/plannerDay';

export const FILL_RING_SIZE = 38;

/** The most that a label can grow with the system's text size and still fit inside a ring. */
export const RING_LABEL_MAX_SCALE = 1.4;

const STROKE_WIDTH = 3;
const DOTTED_STROKE = [2, 3];
const TRACK_COLORS: Partial<Record<Fill, ColorRole>> = { whole: 'primary', unknown: 'outline' };

export interface FillRingProps extends Pick<PlannerDay, 'fill' | 'fraction'> {
  label?: string;
  size?: number;
}

/** An arc as long as the fraction: a disc when whole, and dotted when data is missing. */
export function FillRing({ fill, fraction, label, size = FILL_RING_SIZE }: FillRingProps) {
  const { palette } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
  };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View aria-hidden className='items-center justify-center'>
      <Svg width={size} height={size}>
        <Circle
          {...circle}
          fill={fill === 'whole' ? palette.primary : 'none'}
          stroke={palette[TRACK_COLORS[fill] ?? 'border']}
          strokeDasharray={fill === 'unknown' ? DOTTED_STROKE : undefined}
        />
        {(fill === 'most' || fill === 'part') && (
          <Circle
            {...circle}
            fill='none'
            stroke={palette.primary}
            strokeDasharray={[fraction * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {label !== undefined && (
        <Text
          maxFontSizeMultiplier={RING_LABEL_MAX_SCALE}
          className={mergeClasses(
            'absolute font-bold text-[15px]',
            fill === 'whole' && 'text-primary-foreground',
          )}
        >
          {label}
        </Text>
      )}
    </View>
  );
}
