import { Button, Sheet, Text } from '~/components/ui';
import { formatCount } from '~/lib/text';
import { CRITERION_LABELS, type Criterion } from '../model/plannerPrefs';
import type { Plan } from '../util/buildPlan';
import { CriterionEditor } from './CriterionEditor';

const HINTS: Record<Criterion, string> = {
  tideMode: 'Flood is the water rising and ebb the water falling. Slack is the turn.',
  light: 'Dawn runs from before first light to an hour after sunrise. Dusk mirrors it.',
  tideSize: 'Springs are the biggest tides at this mark’s station, and neaps the smallest.',
};

export interface CriterionSheetProps {
  criterion: Criterion;
  plan: Plan;
  onClose: () => void;
}

export function CriterionSheet({ criterion, plan, onClose }: CriterionSheetProps) {
  const footer = (
    <>
      {plan.knownDayCount > 0 && (
        <Text variant='label' aria-live='polite' className='text-center'>
          {`Matches on ${plan.matchCount} of ${formatCount(plan.knownDayCount, 'day')}`}
        </Text>
      )}
      <Button label='Done' onPress={onClose} />
    </>
  );
  return (
    <Sheet title={CRITERION_LABELS[criterion]} footer={footer} onClose={onClose}>
      <CriterionEditor criterion={criterion} />
      <Text variant='detail'>{HINTS[criterion]}</Text>
    </Sheet>
  );
}
