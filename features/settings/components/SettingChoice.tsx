import { SavedChoiceGroup } from '~/components/ui';
import { SETTING_CHOICES, type ChoiceSettingName } from '../model/settingChoices';
import { editSettings, useSetting } from '../store/settingsStore';

export interface SettingChoiceProps {
  name: ChoiceSettingName;
  /** The group's accessible name. */
  label: string;
}

export function SettingChoice({ name, label }: SettingChoiceProps) {
  return (
    <SavedChoiceGroup<string>
      label={label}
      choices={SETTING_CHOICES[name]}
      value={useSetting(name)}
      onSave={value => editSettings({ [name]: value })}
    />
  );
}
