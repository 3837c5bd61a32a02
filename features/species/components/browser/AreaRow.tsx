import Globe from 'lucide-react-native/icons/globe';
import { DisclosureRow } from '~/components/ui';
import { getCountryQualifier, type Area } from '~/features/coverage';

interface AreaRowProps {
  area: Area;
  onPress: () => void;
}

export function AreaRow({ area, onPress }: AreaRowProps) {
  return (
    <DisclosureRow
      icon={Globe}
      title={area.name}
      description={getCountryQualifier(area)}
      accessibilityHint='Opens the coverage list, to browse another area'
      className='bg-accent'
      onPress={onPress}
    />
  );
}
