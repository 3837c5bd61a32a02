import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '~/hooks/useTheme';
import type { BodyForm } from '../model/bodyForm';
import { SILHOUETTE_HEIGHT, SILHOUETTE_WIDTH, SILHOUETTES } from '../model/silhouettes';

export interface SpeciesSilhouetteProps {
  form: BodyForm;
  /** Sets the width. The height follows. */
  className: string;
}

const FRAME_STYLE = { aspectRatio: SILHOUETTE_WIDTH / SILHOUETTE_HEIGHT };

export function SpeciesSilhouette({ form, className }: SpeciesSilhouetteProps) {
  const { primary, accent } = useTheme().palette;
  const { fins, body, patches, lines, spots, eyes } = SILHOUETTES[form];
  return (
    <View aria-hidden className={className} style={FRAME_STYLE}>
      <Svg width='100%' height='100%' viewBox={`0 0 ${SILHOUETTE_WIDTH} ${SILHOUETTE_HEIGHT}`}>
        <Path d={fins} fill={primary} fillOpacity={0.55} />
        <Path d={body} fill={primary} />
        {patches && <Path d={patches} fill={accent} fillOpacity={0.35} />}
        <G fill='none' stroke={accent} strokeLinecap='round' strokeLinejoin='round'>
          <Path d={lines} strokeWidth={1.2} strokeOpacity={0.7} />
          {spots && <Path d={spots} strokeWidth={3.2} strokeOpacity={0.55} />}
        </G>
        {eyes.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={2.5}
            fill={primary}
            stroke={accent}
            strokeWidth={1.7}
          />
        ))}
      </Svg>
    </View>
  );
}
