import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen, ScreenHeader } from '~/components/ui';
import { useSavedMark, type Mark } from '~/features/mark';
import { PictureEditor } from '~/features/share';
import { TimelinePlaceholder, useTimelineForecast } from '~/features/timeline';
import { MissingMarkScreen } from '../MissingMarkScreen';
import { CloseButton } from '../navigation/HeaderButtons';
import type { RootRoutes } from '../navigation/routes';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';

function MarkPicture({ mark, day, plannedDay }: RootRoutes['Share'] & { mark: Mark }) {
  const openUpgrade = useOpenUpgrade();
  const forecast = useTimelineForecast(mark, plannedDay);
  const { conditions, replies, today } = forecast;
  const header = <ScreenHeader title='Share' leading={<CloseButton />} />;

  if (!conditions || today === null) {
    return (
      <Screen header={header}>
        <TimelinePlaceholder forecast={forecast} />
      </Screen>
    );
  }
  return (
    <PictureEditor
      header={header}
      mark={mark}
      replies={replies}
      conditions={conditions}
      today={today}
      initialDay={day}
      onLockedDayCount={onUnlocked => openUpgrade('forecastDays', onUnlocked)}
    />
  );
}

export function ShareScreen({ route }: NativeStackScreenProps<RootRoutes, 'Share'>) {
  const mark = useSavedMark(route.params.markId);
  return mark ? <MarkPicture mark={mark} {...route.params} /> : <MissingMarkScreen />;
}
