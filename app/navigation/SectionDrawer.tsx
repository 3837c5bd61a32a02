import { createDrawerNavigator } from '@react-navigation/drawer';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useIsTablet } from '~/hooks/useIsTablet';
import { useTheme } from '~/hooks/useTheme';
import { MarksStack } from '../marks/MarksStack';
import { PlannerStack } from '../planner/PlannerStack';
import { SettingsStack } from '../settings/SettingsStack';
import { SpeciesStack } from '../species/SpeciesStack';
import { useIsFullScreen } from './fullScreenStore';
import type { SectionRoutes } from './routes';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';

const Drawer = createDrawerNavigator<SectionRoutes>();

const SIDEBAR_WIDTH = 300;
/** The strip beside an open drawer that closes it. */
const MIN_OVERLAY_WIDTH = 56;

function isAtSectionHome(sectionRoute: Route<string>): boolean {
  const routeName = getFocusedRouteNameFromRoute(sectionRoute);
  return routeName === undefined || SECTIONS.some(section => section.homeRoute === routeName);
}

export function SectionDrawer() {
  const { palette } = useTheme();
  const { width } = useWindowDimensions();
  const isTablet = useIsTablet();
  const isFullScreen = useIsFullScreen();
  return (
    <Drawer.Navigator
      drawerContent={props => <Sidebar {...props} isPermanent={isTablet && !isFullScreen} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        drawerType: isTablet && !isFullScreen ? 'permanent' : 'front',
        drawerStyle: { width: Math.min(SIDEBAR_WIDTH, width - MIN_OVERLAY_WIDTH) },
        overlayColor: palette.scrim,
        overlayAccessibilityLabel: 'Close menu',
        // Deeper in a stack, the same swipe goes back or scrolls the timeline.
        swipeEnabled: isAtSectionHome(route),
      })}
    >
      <Drawer.Screen name='Marks' component={MarksStack} />
      <Drawer.Screen name='Planner' component={PlannerStack} />
      <Drawer.Screen name='Species' component={SpeciesStack} />
      <Drawer.Screen name='Settings' component={SettingsStack} />
    </Drawer.Navigator>
  );
}
