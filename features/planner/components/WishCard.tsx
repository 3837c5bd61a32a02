import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Card, IconButton, showToast, Text, type ButtonProps } from '~/components/ui';
import { useFormatter } from '~/features/settings';
import type { EpochDay } from '~/lib/time';
import { useFirstWeekday } from '../hooks/useFirstWeekday';
import { MAX_WINDOW_COUNT, type FishingWindow } from '../model/fishingWindow';
import { CRITERIA, CRITERION_LABELS, type Criterion } from '../model/plannerPrefs';
import { usePlannerPrefs } from '../store/prefsStore';
import { useFishingWindows } from '../store/windowsTable';
import { describeCriterion, describeTrip } from '../util/describePrefs';
import { describeWindow } from '../util/describeWindow';
import { getRemainingTrip } from '../util/planSpan';
import { TripSheet } from './TripSheet';
import { WindowSheet } from './WindowSheet';

function Clause({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View className='flex-row flex-wrap items-center gap-1.5'>
      <Text className='px-0.5'>{text}</Text>
      {children}
    </View>
  );
}

interface WishChipProps extends Pick<ButtonProps, 'label' | 'icon' | 'onPress'> {
  /** What the chip edits, for screen readers. */
  subject: string;
  isSet: boolean;
}

function WishChip({ subject, isSet, ...props }: WishChipProps) {
  return (
    <Button
      variant={isSet ? 'tonal' : 'outline'}
      size='compact'
      aria-label={`${subject}: ${props.label}`}
      className='max-w-full px-3'
      {...props}
    />
  );
}

export interface WishCardProps {
  today: EpochDay;
  onEditCriterion: (criterion: Criterion) => void;
}

/** The windows and preferences as a sentence of chips, each of which opens its editor. */
export function WishCard({ today, onEditCriterion }: WishCardProps) {
  const windows = useFishingWindows();
  const prefs = useDeferredValue(usePlannerPrefs());
  const formatter = useFormatter();
  const firstWeekday = useFirstWeekday();
  const [windowSheet, setWindowSheet] = useState<{ savedWindow?: FishingWindow } | null>(null);
  const [isTripSheetOpen, setIsTripSheetOpen] = useState(false);
  const trip = getRemainingTrip(prefs.trip, today);

  function openNewWindow() {
    if (windows.length < MAX_WINDOW_COUNT) setWindowSheet({});
    else
      showToast({ message: `You can keep ${MAX_WINDOW_COUNT} windows. Remove one to add more.` });
  }

  return (
    <View>
      <Card className='gap-1.5 p-3'>
        <Clause text='I fish'>
          {windows.map(savedWindow => (
            <WishChip
              key={savedWindow.id}
              isSet
              subject='Fishing window'
              label={describeWindow(savedWindow, formatter, firstWeekday)}
              onPress={() => setWindowSheet({ savedWindow })}
            />
          ))}
          <IconButton isOutlined icon={Plus} label='Add window' onPress={openNewWindow} />
        </Clause>
        <Clause text='and want'>
          {CRITERIA.map(criterion => (
            <WishChip
              key={criterion}
              isSet={prefs[criterion] !== 'any'}
              subject={CRITERION_LABELS[criterion]}
              label={describeCriterion(criterion, prefs)}
              onPress={() => onEditCriterion(criterion)}
            />
          ))}
        </Clause>
        <Clause text='during'>
          <WishChip
            isSet={trip !== null}
            subject='Trip dates'
            icon={CalendarRange}
            label={trip ? describeTrip(trip) : 'The next six months'}
            onPress={() => setIsTripSheetOpen(true)}
          />
        </Clause>
      </Card>
      {windowSheet && <WindowSheet {...windowSheet} onClose={() => setWindowSheet(null)} />}
      {isTripSheetOpen && (
        <TripSheet trip={trip} today={today} onClose={() => setIsTripSheetOpen(false)} />
      )}
    </View>
  );
}
