import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MapIcon from 'lucide-react-native/icons/map';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton, ScreenHeader } from '~/components/ui';
import { LibraryMenuSheet, type LibraryMenuSheetProps } from '~/features/mark';
import { useServices } from '~/hooks/useServices';
import { MenuButton } from '../navigation/HeaderButtons';
import { useMarksNavigation } from './useMarksNavigation';

export interface MarksHeaderProps extends Omit<LibraryMenuSheetProps, 'onClose'> {
  hasMarks: boolean;
  isSearching: boolean;
  onToggleSearch: () => void;
}

export function MarksHeader({
  hasMarks,
  isSearching,
  onToggleSearch,
  ...menuActions
}: MarksHeaderProps) {
  const navigation = useMarksNavigation();
  const hasMap = useServices().SatelliteMap !== null;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!hasMarks) return <ScreenHeader title='Marks' leading={<MenuButton />} />;
  return (
    <ScreenHeader title='Marks' leading={<MenuButton />}>
      <View className='-mr-1 flex-row'>
        <IconButton
          icon={isSearching ? SearchX : Search}
          label={isSearching ? 'Close search' : 'Search marks'}
          onPress={onToggleSearch}
        />
        {hasMap && (
          <IconButton
            icon={MapIcon}
            label='Map of marks'
            onPress={() => navigation.navigate('MarksOnMap')}
          />
        )}
        <IconButton
          icon={EllipsisVertical}
          label='Sort and more'
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && <LibraryMenuSheet onClose={() => setIsMenuOpen(false)} {...menuActions} />}
    </ScreenHeader>
  );
}
