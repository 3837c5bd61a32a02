import { SwitchRow } from '~/components/ui';
import { applyPrefs } from '../api/applyPrefs';
import { usePlannerPrefs } from '../store/prefsStore';

export function MoonSwitch() {
  return (
    <SwitchRow
      label='Show moon phase'
      description='It never changes a match.'
      isOn={usePlannerPrefs().showMoon}
      onChange={showMoon => applyPrefs({ showMoon })}
    />
  );
}
