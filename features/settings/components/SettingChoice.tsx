import { ChoiceGroup, showSaveError } from '~/components/ui';
import { SETTING_CHOICES, type ChoiceSettingName } from '../model/settingChoices';
import { editSettings, useSetting } from '../store/settingsStore';

export interface SettingChoiceProps {
  name: ChoiceSettingName;
  /** The group's accessible name. */
  label: string;
}

/** Saves each choice as it is made. */
export function SettingChoice({ name, label }: SettingChoiceProps) {
  return (
    <ChoiceGroup<string>
      label={label}
      choices={SETTING_CHOICES[name]}
      value={useSetting(name)}
      onChange={value => void editSettings({ [name]: value }).catch(showSaveError)}
    />
  );
}
