import type { LucideIcon } from 'lucide-react-native';
import { ActionPressable, Icon, Text } from '~/components/ui';
import { mergeClasses } from '~/lib/mergeClasses';

export interface SectionLinkProps {
  label: string;
  icon: LucideIcon;
  isCurrent: boolean;
  onPress: () => void;
}

export function SectionLink({ label, icon, isCurrent, onPress }: SectionLinkProps) {
  return (
    <ActionPressable
      role='button'
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      feedback='background'
      className={mergeClasses(
        'min-h-[52px] flex-row items-center gap-4 rounded-xl px-3',
        isCurrent && 'bg-accent',
      )}
      onPress={onPress}
    >
      <Icon as={icon} size={22} color={isCurrent ? 'primary' : 'foreground'} />
      <Text variant='strong' className={isCurrent ? 'text-primary' : undefined}>
        {label}
      </Text>
    </ActionPressable>
  );
}
