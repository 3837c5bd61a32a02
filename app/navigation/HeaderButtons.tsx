import { DrawerActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Menu from 'lucide-react-native/icons/menu';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '~/components/ui';
import { useIsTablet } from '~/hooks/useIsTablet';

/** On a tablet the sidebar is always open, so this only aligns the title with the content. */
export function MenuButton() {
  const navigation = useNavigation();
  if (useIsTablet()) return <View className='w-1' />;
  return (
    <IconButton
      icon={Menu}
      label='Open menu'
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={ChevronLeft} label='Back' onPress={() => navigation.goBack()} />;
}

export function CloseButton() {
  const navigation = useNavigation();
  return <IconButton icon={X} label='Close' onPress={() => navigation.goBack()} />;
}
