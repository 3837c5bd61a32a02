import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, showSaveError, Text } from '~/components/ui';
import { MarkRowList, SelectedMarkButton, selectMark, type Mark } from '~/features/mark';
import { SectionLink } from './SectionLink';
import { SECTIONS } from './sections';

export interface SidebarProps extends DrawerContentComponentProps {
  isPermanent: boolean;
}

/** Any larger, and the app's name is wider than the sidebar. */
const MAX_WORDMARK_SCALE = 1.4;

export function Sidebar({ navigation, state, isPermanent }: SidebarProps) {
  const insets = useSafeAreaInsets();
  const isVisible = useDrawerStatus() === 'open' || isPermanent;
  const currentSection = state.routeNames[state.index];
  const sectionShowsWeather = currentSection === 'Marks' || currentSection === 'Planner';

  /** Another section opens where it was left; the current one returns to its first screen. */
  function openSection({ name, homeRoute }: (typeof SECTIONS)[number]) {
    navigation.navigate(
      name,
      name === currentSection ? { screen: homeRoute, pop: true } : undefined,
    );
    navigation.closeDrawer();
  }

  /** The planner and the guide stay open and follow the selected mark. */
  function openMark({ id: markId }: Mark) {
    const sectionRoute = state.routes[state.index];
    const isOnTimeline = sectionRoute && getFocusedRouteNameFromRoute(sectionRoute) === 'Timeline';
    if ((currentSection === 'Planner' || currentSection === 'Species') && !isOnTimeline) {
      selectMark(markId).catch(showSaveError);
    } else {
      navigation.navigate('Marks', { screen: 'Timeline', params: { markId }, pop: true });
    }
  }

  return (
    <View
      role='navigation'
      aria-hidden={!isVisible}
      className='flex-1'
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView
        className={isPermanent ? 'max-h-[60%] grow-0' : undefined}
        contentContainerClassName='gap-1 p-4'
      >
        <View className='mb-2 flex-row items-center gap-3 px-2'>
          <Icon as={Waves} color='primary' size={28} />
          <Text maxFontSizeMultiplier={MAX_WORDMARK_SCALE} className='shrink font-bold text-2xl'>
            Youngflood
          </Text>
        </View>
        {!isPermanent && <SelectedMarkButton className='mb-3' />}
        {SECTIONS.map(section => (
          <SectionLink
            key={section.name}
            label={section.name}
            icon={section.icon}
            isCurrent={section.name === currentSection}
            onPress={() => openSection(section)}
          />
        ))}
      </ScrollView>
      {isPermanent && <MarkRowList showsNotice={!sectionShowsWeather} onPress={openMark} />}
    </View>
  );
}
