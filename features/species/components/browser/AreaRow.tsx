import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Globe from 'lucide-react-native/icons/globe';
import { Icon, ListRow } from '~/components/ui';
import { getCountryQualifier, type Area } from '~/features/coverage';

interface AreaRowProps {
  area: Area;
  onPress: () => void;
}

export function AreaRow({ area, onPress }: AreaRowProps) {
  return (
    <ListRow
      icon={Globe}
      title={area.name}
      description={getCountryQualifier(area)}
      accessibilityHint='Opens the coverage list, to browse another area'
      trailing={<Icon as={ChevronRight} color='muted-foreground' />}
      className='bg-accent'
      onPress={onPress}
    />
  );
}
