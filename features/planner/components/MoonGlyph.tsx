import Svg, { Circle, Path } from 'react-native-svg';
import { getLitMoonPath } from '~/features/conditions';
import { useTheme } from '~/hooks/useTheme';
import { PALETTES } from '~/lib/theme/palette';

const SIZE = 14;
const RADIUS = 6;
const VIEW_BOX = `${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`;

/** The lit part is the lighter one in both themes. */
const LIT_COLOR = PALETTES.light.day;
const UNLIT_COLOR = PALETTES.dark.border;

export function MoonGlyph({ phase, latitude }: { phase: number; latitude: number }) {
  const { palette } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
      <Circle r={RADIUS} fill={UNLIT_COLOR} />
      <Path d={getLitMoonPath(phase, latitude, RADIUS)} fill={LIT_COLOR} />
      <Circle r={RADIUS} fill='none' stroke={palette.outline} />
    </Svg>
  );
}
