import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChoiceGroup, MultiChoiceGroup, TextColumn, type Choice } from '~/components/ui';
import type { GuideTab } from '../../model/guideList';
import type { Access } from '../../model/species';
import { editGuideView, useGuideView } from '../../store/guideViewStore';

const TABS: Choice<GuideTab>[] = [
  { value: 'here', label: 'Here' },
  { value: 'all', label: 'All species' },
  { value: 'starred', label: 'My species' },
];

const ACCESS_CHOICES: Choice<Access>[] = [
  { value: 'shore', label: 'Shore' },
  { value: 'boat', label: 'Boat' },
];

interface GuideFiltersProps {
  showsTabs: boolean;
  /** Further controls, beside the Shore and Boat filters. */
  children: ReactNode;
}

export function GuideFilters({ showsTabs, children }: GuideFiltersProps) {
  const tab = useGuideView(view => view.tab);
  const access = useGuideView(view => view.access);
  return (
    <>
      {showsTabs && (
        <ChoiceGroup
          label='List'
          choices={TABS}
          value={tab}
          onChange={value => editGuideView({ tab: value })}
        />
      )}
      <View className='flex-row flex-wrap items-center gap-2'>
        <TextColumn minWidth={144}>
          <MultiChoiceGroup
            label='Fishing from'
            choices={ACCESS_CHOICES}
            value={access}
            onChange={value => editGuideView({ access: value })}
          />
        </TextColumn>
        {children}
      </View>
    </>
  );
}
