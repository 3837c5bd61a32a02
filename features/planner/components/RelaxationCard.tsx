import { View } from 'react-native';
import { Button, Card, Heading, Text, TextColumn } from '~/components/ui';
import { formatCount } from '~/lib/text';
import { applyPrefs } from '../api/applyPrefs';
import type { MarkPlan } from '../hooks/useMarkPlan';
import { CRITERION_LABELS, type Criterion } from '../model/plannerPrefs';
import { describeCause, describeRelaxation, listCauses } from '../util/describeRelaxations';
import { relaxCriteria } from '../util/listRelaxations';

export interface RelaxationCardProps {
  plan: MarkPlan;
  onEditCriterion: (criterion: Criterion) => void;
}

/** Says which preferences rule the days out, and what dropping each would give. */
export function RelaxationCard({ plan, onEditCriterion }: RelaxationCardProps) {
  const { prefs } = plan;
  return (
    <Card className='gap-3 border-accent bg-accent'>
      <Heading className='text-base'>{describeCause(plan, prefs)}</Heading>
      {plan.relaxations.map(relaxation => (
        <View key={relaxation.criteria.join()} className='flex-row flex-wrap items-center gap-2'>
          <TextColumn minWidth={128}>
            <Text className='text-sm'>
              {`With ${describeRelaxation(relaxation)}, ${formatCount(relaxation.matchCount, 'day')} would match.`}
            </Text>
          </TextColumn>
          <Button
            size='compact'
            label={`Allow ${describeRelaxation(relaxation)}`}
            className='max-w-full'
            onPress={() => applyPrefs(relaxCriteria(relaxation.criteria))}
          />
        </View>
      ))}
      <View className='flex-row flex-wrap gap-2'>
        {listCauses(plan).map(criterion => (
          <Button
            key={criterion}
            variant='outline'
            size='compact'
            label={`Change ${CRITERION_LABELS[criterion].toLowerCase()}`}
            className='max-w-full grow'
            onPress={() => onEditCriterion(criterion)}
          />
        ))}
      </View>
    </Card>
  );
}
