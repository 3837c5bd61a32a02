import { Card, DisclosureRow, Text } from '~/components/ui';
import type { Area } from '../model/area';
import { getCountryQualifier } from '../util/getCountryQualifier';
import type { CountryGroup } from '../util/groupAreas';

export interface CountryCardProps {
  country: CountryGroup;
  /** The line under an area's name. */
  describeArea: (area: Area) => string;
  onOpenArea: (area: Area) => void;
}

export function CountryCard({ country, describeArea, onOpenArea }: CountryCardProps) {
  return (
    <Card className='mb-2 p-1'>
      {country.areas.some(getCountryQualifier) && (
        <Text role='heading' aria-level={3} variant='label' className='px-3 pt-2 text-primary'>
          {country.countryName}
        </Text>
      )}
      {country.areas.map(area => (
        <DisclosureRow
          key={area.code}
          title={area.name}
          description={describeArea(area)}
          onPress={() => onOpenArea(area)}
        />
      ))}
    </Card>
  );
}
