import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Button, Card, EmptyState, Icon, ScreenScroll, Text } from '~/components/ui';

const BENEFITS = [
  { icon: CalendarDays, text: 'Six months of days, and your ten closest matches' },
  { icon: Columns3, text: 'Your marks side by side for any day' },
  { icon: CalendarRange, text: 'Trips up to a year ahead' },
];

export function PlannerLock({ onUpgrade }: { onUpgrade: () => void }) {
  return (
    <ScreenScroll>
      <EmptyState
        icon={Lock}
        title='The planner is part of Plus'
        message='Say when you’re free and what tide and light you like, and see which days fit.'
      >
        <Button label='Upgrade to Plus' onPress={onUpgrade} />
        <Card className='mt-4 gap-4'>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} className='flex-row items-center gap-3'>
              <Icon as={icon} color='primary' />
              <Text className='flex-1 text-sm'>{text}</Text>
            </View>
          ))}
        </Card>
      </EmptyState>
    </ScreenScroll>
  );
}
