import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { Icon, ListRow, openLink, Text } from '~/components/ui';
import { findMarineForecast } from '../model/marineForecasts';

export interface DisclaimerProps {
  /** The mark's ISO 3166-1 alpha-2 code, if it is known. */
  country: string | undefined;
}

export function Disclaimer({ country }: DisclaimerProps) {
  const { issuer, url } = findMarineForecast(country);
  return (
    <View className='gap-2'>
      <Text className='text-sm'>
        Youngflood describes conditions. It is not a safety verdict or a navigation aid. Forecasts
        and tide predictions can be wrong, so check the national marine forecast before you go, and
        judge the sea for yourself when you get there.
      </Text>
      <Text className='text-sm'>
        Check local rules on licences, sizes, bag limits and closed areas. “In season” means that a
        fish is about, not that you may keep it.
      </Text>
      <ListRow
        role='link'
        title='Official marine forecast'
        description={issuer}
        className='mt-1 bg-accent'
        trailing={<Icon as={ExternalLink} color='primary' size={18} />}
        onPress={() => openLink(url)}
      />
    </View>
  );
}
