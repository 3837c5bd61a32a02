import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { mergeClasses } from '~/lib/mergeClasses';
import { Icon } from './icon';

/** The box of a checkbox. The row or card around it is the control. */
export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-md border-2',
        isChecked ? 'border-primary bg-primary' : 'border-outline bg-card',
      )}
    >
      {isChecked && <Icon as={Check} color='primary-foreground' size={16} />}
    </View>
  );
}
