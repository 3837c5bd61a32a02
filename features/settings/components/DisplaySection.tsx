import { FieldFrame } from '~/components/form';
import { UNITS_BY_SYSTEM } from '~/lib/units';
import { useSetting } from '../store/settingsStore';
import { SettingChoice } from './SettingChoice';
import { SettingsSection } from './SettingsSection';

export function DisplaySection() {
  const { height, distance, temperature, weight } = UNITS_BY_SYSTEM[useSetting('units')];
  const unitSymbols = [height, distance, temperature, weight].map(unit => unit.symbol);
  return (
    <SettingsSection title='Display'>
      <FieldFrame label='Units' hint={unitSymbols.join(' · ')}>
        <SettingChoice name='units' label='Units' />
      </FieldFrame>
      <FieldFrame label='Wind'>
        <SettingChoice name='windUnit' label='Wind' />
      </FieldFrame>
      <FieldFrame label='Theme'>
        <SettingChoice name='theme' label='Theme' />
      </FieldFrame>
    </SettingsSection>
  );
}
