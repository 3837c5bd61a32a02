import { View } from 'react-native';
import { Card, Heading, Text, TextColumn } from '~/components/ui';
import { LANGUAGE_NAMES, LANGUAGES } from '../../model/language';
import type { Species } from '../../model/species';
import { capitalizeName } from '../../util/names';

export function OtherNamesCard({ names }: Pick<Species, 'names'>) {
  const languages = LANGUAGES.filter(language => names[language]);
  if (languages.length === 0) return null;
  return (
    <Card className='gap-2'>
      <Heading>Other names</Heading>
      {languages.map(language => (
        <View key={language} accessible className='flex-row flex-wrap gap-x-3'>
          <Text variant='detail' className='min-w-24'>
            {LANGUAGE_NAMES[language]}
          </Text>
          <TextColumn minWidth={128}>
            <Text selectable className='text-left text-sm'>
              {names[language]?.map(capitalizeName).join(', ')}
            </Text>
          </TextColumn>
        </View>
      ))}
    </Card>
  );
}
