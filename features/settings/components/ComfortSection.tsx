import { ComfortLimits } from './ComfortLimits';
import { SettingChoice } from './SettingChoice';
import { SettingsSection } from './SettingsSection';

export function ComfortSection() {
  return (
    <SettingsSection title='Comfort level'>
      <SettingChoice name='comfort' label='Comfort level' />
      <ComfortLimits />
    </SettingsSection>
  );
}
