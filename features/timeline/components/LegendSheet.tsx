import Circle from 'lucide-react-native/icons/circle';
import CloudMoon from 'lucide-react-native/icons/cloud-moon';
import Minus from 'lucide-react-native/icons/minus';
import Navigation from 'lucide-react-native/icons/navigation';
import Spline from 'lucide-react-native/icons/spline';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Heading, Icon, Sheet, Text } from '~/components/ui';
import {
  COMFORT_LIMITS,
  ComfortBadge,
  formatRatedSwell,
  formatRatedWind,
  WindAgainstTideBadge,
  type ComfortLimit,
} from '~/features/conditions';
import { useFormatter, useSetting } from '~/features/settings';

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
];

function LegendRow({ symbol, text }: { symbol: ReactNode; text: string }) {
  return (
    <View className='flex-row flex-wrap items-center gap-x-3 gap-y-1'>
      {symbol}
      <Text className='min-w-[50%] flex-1 text-sm'>{text}</Text>
    </View>
  );
}

function BadgeRow({ children, text }: { children: ReactNode; text: string }) {
  return (
    <LegendRow symbol={<View className='min-w-24 items-start'>{children}</View>} text={text} />
  );
}

export interface LegendSheetProps {
  hasFlow: boolean;
  onClose: () => void;
}

export function LegendSheet({ hasFlow, onClose }: LegendSheetProps) {
  const formatter = useFormatter();
  const limits = COMFORT_LIMITS[useSetting('comfort')];

  function describeLimit({ windKn, swellM }: ComfortLimit): string {
    return `Wind up to ${formatRatedWind(windKn, formatter)} and swell up to ${formatRatedSwell(swellM, formatter)}.`;
  }

  return (
    <Sheet title='Legend' onClose={onClose}>
      <Heading level={3}>Comfort</Heading>
      <BadgeRow text={describeLimit(limits.settled)}>
        <ComfortBadge rating='settled' windAgainstTide={null} />
      </BadgeRow>
      <BadgeRow text={describeLimit(limits.mixed)}>
        <ComfortBadge rating='mixed' windAgainstTide={null} />
      </BadgeRow>
      <BadgeRow text='More wind or swell than that.'>
        <ComfortBadge rating='rough' windAgainstTide={null} />
      </BadgeRow>
      <Text variant='detail'>
        Gusts count at four fifths of their speed. Each day’s chip shows the worst hour of its
        night, morning, afternoon and evening.
      </Text>
      {hasFlow && (
        <>
          <Heading level={3}>Wind against tide</Heading>
          <BadgeRow text='A dashed box: the wind opposes the tide enough to raise a chop.'>
            <WindAgainstTideBadge rating='lumpy' />
          </BadgeRow>
          <BadgeRow text='A solid box: strong wind or tide, opposed. A Settled hour can still be steep.'>
            <WindAgainstTideBadge rating='steep' />
          </BadgeRow>
          <LegendRow
            symbol={<Icon as={Circle} color='primary' />}
            text='A ring in the flow row is slack water.'
          />
        </>
      )}
      <Heading level={3}>The timeline</Heading>
      {CHART_KEYS.map(({ icon, text }) => (
        <LegendRow key={text} symbol={<Icon as={icon} color='primary' />} text={text} />
      ))}
    </Sheet>
  );
}
