import ExternalLink from 'lucide-react-native/icons/external-link';
import { View } from 'react-native';
import { ActionPressable, Icon, openLink, Text } from '~/components/ui';
import type { Credit } from '~/contract';

function CreditRow({ text, url }: Credit) {
  if (url === null)
    return (
      <Text variant='detail' className='py-3'>
        {text}
      </Text>
    );
  return (
    <ActionPressable
      role='link'
      className='min-h-11 flex-row items-center gap-3 py-3'
      onPress={() => openLink(url)}
    >
      <View className='flex-1'>
        <Text variant='detail'>{text}</Text>
      </View>
      <Icon as={ExternalLink} size={18} color='primary' />
    </ActionPressable>
  );
}

export function CreditList({ credits }: { credits: readonly Credit[] }) {
  return (
    <View>
      {credits.map((credit, index) => (
        <View key={credit.text} className={index > 0 ? 'border-t border-border' : undefined}>
          <CreditRow {...credit} />
        </View>
      ))}
    </View>
  );
}
