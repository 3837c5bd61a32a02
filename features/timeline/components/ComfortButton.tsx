import { useState } from 'react';
import { View } from 'react-native';
import { ActionPressable, Badge, Sheet, Text } from '~/components/ui';
import { ComfortBadge, explainComfort, explainWindAgainstTide } from '~/features/conditions';
import type { Reading } from '../hooks/useReading';

/** The hour's comfort badge, which gives its reason when pressed. */
export function ComfortButton({ reading }: { reading: Reading }) {
  const { hour, description, formatter } = reading;
  const [isExplaining, setIsExplaining] = useState(false);
  const { comfort, windAgainstTide } = hour;
  if (!comfort) return <Badge label='Not rated' color='muted-foreground' className='bg-muted' />;

  const badge = <ComfortBadge rating={comfort.rating} windAgainstTide={windAgainstTide} />;
  return (
    <>
      <ActionPressable
        role='button'
        accessibilityHint='Explains this rating'
        className='min-h-11 max-w-full justify-center'
        onPress={() => setIsExplaining(true)}
      >
        {badge}
      </ActionPressable>
      {isExplaining && (
        <Sheet title={description.title} onClose={() => setIsExplaining(false)}>
          <View className='items-start'>{badge}</View>
          <Text>{explainComfort(comfort, formatter)}</Text>
          {windAgainstTide && <Text>{explainWindAgainstTide(hour, formatter)}</Text>}
          <Text variant='detail'>
            The limits come from your comfort level in Settings. A rating describes the forecast; it
            is not a safety verdict.
          </Text>
        </Sheet>
      )}
    </>
  );
}
