import { SavedChoiceGroup, type Choice } from '~/components/ui';
import { LIGHT_LABELS, LIGHTS, TIDE_SIZE_LABELS, TIDE_SIZES } from '~/features/conditions';
import { editPrefs } from '../api/editPrefs';
import { CRITERION_LABELS, type Criterion } from '../model/plannerPrefs';
import { usePlannerPrefs } from '../store/prefsStore';
import { TideEditor } from './TideEditor';

const ANY_CHOICE = { value: 'any', label: 'Any' };

const CHOICES: Record<Exclude<Criterion, 'tideMode'>, Choice<string>[]> = {
  light: [ANY_CHOICE, ...LIGHTS.map(value => ({ value, label: LIGHT_LABELS[value] }))],
  tideSize: [ANY_CHOICE, ...TIDE_SIZES.map(value => ({ value, label: TIDE_SIZE_LABELS[value] }))],
};

/** Saves each change at once, so the results follow it. */
export function CriterionEditor({ criterion }: { criterion: Criterion }) {
  const prefs = usePlannerPrefs();
  if (criterion === 'tideMode') return <TideEditor />;
  return (
    <SavedChoiceGroup
      label={CRITERION_LABELS[criterion]}
      choices={CHOICES[criterion]}
      value={prefs[criterion]}
      onSave={value => editPrefs({ [criterion]: value })}
    />
  );
}
