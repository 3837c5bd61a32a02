import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';

const WIDTH = 640;
const HEIGHT = 96;
const TIDE_WAVELENGTH = 36;
const SPRINGS_WAVELENGTH = 400;

function getCurveY(x: number): number {
  const phase = 2 * Math.PI * (x - WIDTH / 2);
  const amplitude = 20 + 12 * Math.cos(phase / SPRINGS_WAVELENGTH);
  return HEIGHT / 2 - amplitude * Math.cos(phase / TIDE_WAVELENGTH);
}

function buildCurvePath(): string {
  const points = Array.from({ length: WIDTH + 1 }, (_, x) => `${x} ${getCurveY(x).toFixed(1)}`);
  return `M${points.join('L')}`;
}

/** Tides building from neaps to springs and back. It is decoration, not data. */
export function TideIllustration() {
  const { palette } = useTheme();
  const curvePath = buildCurvePath();
  return (
    <View aria-hidden className='items-center overflow-hidden rounded-2xl bg-accent'>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d={`${curvePath}V${HEIGHT}H0Z`} fill={palette.primary} fillOpacity={0.3} />
        <Path d={curvePath} fill='none' stroke={palette.primary} strokeWidth={2} />
      </Svg>
    </View>
  );
}
