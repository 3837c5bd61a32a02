import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Heading } from '~/components/ui';

export interface SettingsSectionProps {
  title: string;
  /** For `ListRow` children, which bring their own padding. */
  isList?: boolean;
  children: ReactNode;
}

export function SettingsSection({ title, isList, children }: SettingsSectionProps) {
  return (
    <View className='mt-1 gap-2'>
      <Heading>{title}</Heading>
      <Card className={isList ? 'p-1' : 'gap-4 p-3'}>{children}</Card>
    </View>
  );
}
