import Constants from 'expo-constants';
import { Screen, ScreenHeader, ScreenScroll, Text } from '~/components/ui';
import { SubscriptionCard } from '~/features/plus';
import { ComfortSection, DisplaySection } from '~/features/settings';
import { MenuButton } from '../navigation/HeaderButtons';
import { StorageNotices } from '../StorageNotices';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { AboutSection } from './AboutSection';
import { DisclaimerSection } from './DisclaimerSection';

export function SettingsScreen() {
  const openUpgrade = useOpenUpgrade();
  return (
    <Screen header={<ScreenHeader title='Settings' leading={<MenuButton />} />}>
      <StorageNotices />
      <ScreenScroll>
        <SubscriptionCard onUpgrade={() => openUpgrade()} />
        <ComfortSection />
        <DisplaySection />
        <AboutSection />
        <DisclaimerSection />
        <Text variant='caption' className='text-center'>
          Youngflood {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
