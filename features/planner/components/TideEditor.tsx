import { View } from 'react-native';
import { SavedChoiceGroup, Stepper, type Choice } from '~/components/ui';
import { TIDE_STATE_LABELS, TIDE_STATES, type TideState } from '~/features/conditions';
import { applyPrefs } from '../api/applyPrefs';
import { editPrefs } from '../api/editPrefs';
import { CRITERION_LABELS, MAX_HOURS_FROM_TURN, type PlannerPrefs } from '../model/plannerPrefs';
import { usePlannerPrefs } from '../store/prefsStore';

/** `tideMode`, with its `state` value expanded into the three states. */
type TideChoice = Exclude<PlannerPrefs['tideMode'], 'state'> | TideState;

const TIDE_CHOICES: Choice<TideChoice>[] = [
  { value: 'any', label: 'Any' },
  ...TIDE_STATES.map(state => ({ value: state, label: TIDE_STATE_LABELS[state] })),
  { value: 'aroundHW', label: 'Around high water' },
  { value: 'aroundLW', label: 'Around low water' },
];

const HOUR_LIMITS = { min: 0, max: MAX_HOURS_FROM_TURN };

function saveTideChoice(choice: TideChoice): Promise<void> {
  const isMode = choice === 'any' || choice === 'aroundHW' || choice === 'aroundLW';
  return editPrefs(isMode ? { tideMode: choice } : { tideMode: 'state', tideState: choice });
}

export function TideEditor() {
  const { tideMode, tideState, hoursBefore, hoursAfter } = usePlannerPrefs();
  return (
    <View className='gap-3'>
      <SavedChoiceGroup
        label={CRITERION_LABELS.tideMode}
        choices={TIDE_CHOICES}
        value={tideMode === 'state' ? tideState : tideMode}
        onSave={saveTideChoice}
      />
      {(tideMode === 'aroundHW' || tideMode === 'aroundLW') && (
        <>
          <Stepper
            {...HOUR_LIMITS}
            label='Hours before'
            value={hoursBefore}
            onChange={value => applyPrefs({ hoursBefore: value })}
          />
          <Stepper
            {...HOUR_LIMITS}
            label='Hours after'
            value={hoursAfter}
            onChange={value => applyPrefs({ hoursAfter: value })}
          />
        </>
      )}
    </View>
  );
}
