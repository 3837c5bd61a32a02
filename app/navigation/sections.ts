import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Fish from 'lucide-react-native/icons/fish';
import MapPin from 'lucide-react-native/icons/map-pin';
import Settings from 'lucide-react-native/icons/settings';

export const SECTIONS = [
  { name: 'Marks', icon: MapPin, homeRoute: 'MarkList' },
  { name: 'Planner', icon: CalendarDays, homeRoute: 'PlannerHome' },
  { name: 'Species', icon: Fish, homeRoute: 'SpeciesList' },
  { name: 'Settings', icon: Settings, homeRoute: 'SettingsHome' },
] as const;
