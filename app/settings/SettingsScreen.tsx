import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { Screen, ScreenHeader, ScreenScroll, Text } from '~/components/ui';
import { SubscriptionCard } from '~/features/plus';
import { ComfortSection, DisplaySection, SettingsSection } from '~/features/settings';
import { GpxActions } from '../marks/GpxActions';
import { MenuButton } from '../navigation/HeaderButtons';
import type { SettingsRoutes } from '../navigation/routes';
import { StorageNotices } from '../StorageNotices';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { AboutSection } from './AboutSection';
import { DisclaimerSection } from './DisclaimerSection';

export function SettingsScreen({
  navigation,
}: NativeStackScreenProps<SettingsRoutes, 'SettingsHome'>) {
  const openUpgrade = useOpenUpgrade();
  return (
    <Screen header={<ScreenHeader title='Settings' leading={<MenuButton />} />}>
      <StorageNotices />
      <ScreenScroll>
        <SubscriptionCard onUpgrade={() => openUpgrade()} />
        <ComfortSection />
        <DisplaySection />
        <SettingsSection title='Your marks' isList>
          <GpxActions />
        </SettingsSection>
        <AboutSection onOpenCoverage={() => navigation.navigate('Coverage')} />
        <DisclaimerSection />
        <Text variant='caption' className='text-center'>
          Youngflood {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
