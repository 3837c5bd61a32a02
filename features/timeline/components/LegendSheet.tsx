import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Circle from 'lucide-react-native/icons/circle';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Spline from 'lucide-react-native/icons/spline';
import Star from 'lucide-react-native/icons/star';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { View } from 'react-native';
import { Heading, Icon, LegendRow, Sheet, Text } from '~/components/ui';
import { WindAgainstTideBadge } from '~/features/conditions';
import { ComfortLimits } from '~/features/settings';

const CHART_KEYS = [
  {
    icon: CloudMoon,
    text: 'The sky follows the sun. Cloud grows and darkens with the forecast cover, and hides the stars.',
  },
  {
    icon: Spline,
    text: 'The curve is the tide, on one scale for all days. HW is high water and LW is low water.',
  },
  { icon: Navigation, text: 'Arrows point the way the wind or the tide is going.' },
  {
    icon: Waves,
    text: 'Swell is the sea that you meet: swell and wind waves together. Its period is underneath.',
  },
  { icon: Minus, text: 'A dash means no forecast for that hour. It never means calm.' },
  {
    icon: Star,
    text: 'A pale band marks the prime time of the species you picked, or a match from the planner.',
  },
  {
    icon: ChartColumn,
    text: 'The bars under a date are the worst hour of its night, morning, afternoon and evening. Taller is rougher.',
  },
];

const SLACK_KEY = { icon: Circle, text: 'A ring in the tide flow row is slack water.' };

export interface LegendSheetProps {
  hasFlow: boolean;
  onClose: () => void;
}

export function LegendSheet({ hasFlow, onClose }: LegendSheetProps) {
  const chartKeys = hasFlow ? [...CHART_KEYS, SLACK_KEY] : CHART_KEYS;
  return (
    <Sheet title='Legend' onClose={onClose}>
      <Heading level={3}>Comfort</Heading>
      <ComfortLimits />
      {hasFlow && (
        <>
          <Heading level={3}>Wind against tide</Heading>
          <LegendRow
            badge={<WindAgainstTideBadge rating='lumpy' />}
            text='A dashed box: the wind opposes the tide enough to raise a chop.'
          />
          <LegendRow
            badge={<WindAgainstTideBadge rating='steep' />}
            text='A solid box: strong wind or tide, opposed. A Settled hour can still be steep.'
          />
        </>
      )}
      <Heading level={3}>The timeline</Heading>
      {chartKeys.map(({ icon, text }) => (
        <View key={text} className='flex-row items-center gap-3'>
          <Icon as={icon} color='primary' />
          <Text className='flex-1 text-sm'>{text}</Text>
        </View>
      ))}
    </Sheet>
  );
}
