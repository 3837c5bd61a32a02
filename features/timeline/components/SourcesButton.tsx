import { useState } from 'react';
import { ActionPressable, Heading, Sheet, Text } from '~/components/ui';
import { CreditList, decodeCountry, listCredits, type Replies } from '~/features/forecast';
import { Disclaimer } from '~/features/settings';
import { useNow } from '~/hooks/useNow';
import { formatAge } from '~/lib/format';
import { joinDetails } from '~/lib/text';

/** The data's age, which opens its credits, the disclaimer and the national marine forecast. */
export function SourcesButton({ replies }: { replies: Partial<Replies> }) {
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const { forecast } = replies;
  const provenance = forecast && [
    `Updated ${formatAge(Date.parse(forecast.fetchedAt), now)}`,
    forecast.credits[0]?.text,
  ];
  return (
    <>
      <ActionPressable
        role='button'
        className='min-h-11 justify-center'
        onPress={() => setIsOpen(true)}
      >
        {provenance && <Text variant='caption'>{joinDetails(provenance)}</Text>}
        <Text variant='caption'>
          Not a safety verdict ·{' '}
          <Text variant='caption' className='text-primary underline'>
            Marine forecast and sources
          </Text>
        </Text>
      </ActionPressable>
      {isOpen && (
        <Sheet title='Before you go' onClose={() => setIsOpen(false)}>
          <Disclaimer country={decodeCountry(replies)} />
          <Heading level={3}>Sources</Heading>
          <CreditList credits={listCredits(replies)} />
        </Sheet>
      )}
    </>
  );
}
