import { View } from 'react-native';
import { Heading, Sheet, Text } from '~/components/ui';
import { CreditList, listCredits, useSiteForecast } from '~/features/forecast';
import { useSelectedMark, type Mark } from '~/features/mark';
import { BUNDLED_CREDITS } from '~/features/settings';

function MarkCredits({ mark }: { mark: Mark }) {
  const credits = listCredits(useSiteForecast(mark, { dayCount: 1 }).replies);
  if (credits.length === 0) return null;
  return (
    <View>
      <Heading level={3}>Tides and weather at {mark.name}</Heading>
      <CreditList credits={credits} />
    </View>
  );
}

export function CreditsSheet({ onClose }: { onClose: () => void }) {
  const mark = useSelectedMark();
  return (
    <Sheet title='Data credits' onClose={onClose}>
      <Text variant='detail'>
        Sources differ from coast to coast. Each mark’s timeline and each place search names its
        own.
      </Text>
      {mark && <MarkCredits mark={mark} />}
      <View>
        <Heading level={3}>Built into the app</Heading>
        <CreditList credits={BUNDLED_CREDITS} />
      </View>
    </Sheet>
  );
}
