import { Pressable, View } from 'react-native';
import { openLink, Text } from '~/components/ui';
import type { Credit } from '~/contract';

function CreditRow({ text, url }: Credit) {
  if (url === null) {
    return (
      <Text variant='detail' className='py-1'>
        {text}
      </Text>
    );
  }
  return (
    <Pressable
      role='link'
      className='min-h-11 justify-center py-1 active:opacity-70'
      onPress={() => openLink(url)}
    >
      <Text className='text-sm text-primary underline'>{text}</Text>
    </Pressable>
  );
}

export function CreditList({ credits }: { credits: readonly Credit[] }) {
  return (
    <View>
      {credits.map(credit => (
        <CreditRow key={credit.text} {...credit} />
      ))}
    </View>
  );
}
