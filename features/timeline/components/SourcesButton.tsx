import { useState } from 'react';
import { Pressable } from 'react-native';
import { Heading, Sheet, Text } from '~/components/ui';
import { CreditList, listCredits, type Replies } from '~/features/forecast';
import { useNow } from '~/hooks/useNow';
import { formatAge } from '~/lib/format';

/** The data's age, which opens its credits, the disclaimer and the national marine forecast. */
export function SourcesButton({ replies }: { replies: Partial<Replies> }) {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { forecast, tides, sunMoon } = replies;
  const age = forecast ? `Updated ${formatAge(Date.parse(forecast.fetchedAt), now)} · ` : '';
  return (
    <>
      <Pressable
        role='button'
        className='min-h-11 justify-center active:opacity-60'
        onPress={() => setIsOpen(true)}
      >
        <Text variant='caption'>
          {age}Not a safety verdict ·{' '}
          <Text variant='caption' className='text-primary underline'>
            Marine forecast and sources
          </Text>
        </Text>
      </Pressable>
      {isOpen && (
        <Sheet title='Before you go' onClose={() => setIsOpen(false)}>
          <Heading level={3}>Sources</Heading>
          <CreditList credits={listCredits(replies)} />
        </Sheet>
      )}
    </>
  );
}
