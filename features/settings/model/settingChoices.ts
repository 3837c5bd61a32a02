import type { Choice } from '~/components/ui';
import type { Settings } from './settings';

export type ChoiceSettingName = 'comfort' | 'units' | 'windUnit' | 'theme';

export const SETTING_CHOICES: { [Name in ChoiceSettingName]: Choice<Settings[Name]>[] } = {
  comfort: [
    { value: 'cautious', label: 'Cautious' },
    { value: 'standard', label: 'Standard' },
    { value: 'hardy', label: 'Hardy' },
  ],
  units: [
    { value: 'metric', label: 'Metric' },
    { value: 'imperial', label: 'Imperial' },
  ],
  windUnit: [
    { value: 'kn', label: 'Knots' },
    { value: 'mph', label: 'mph' },
    { value: 'km/h', label: 'km/h' },
    { value: 'm/s', label: 'm/s' },
  ],
  theme: [
    { value: 'system', label: 'System' },
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ],
};
