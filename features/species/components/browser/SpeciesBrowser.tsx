import { View } from 'react-native';
import { isSearchQuery } from '../../api/listSections';
import { useGuideSections } from '../../hooks/useGuideSections';
import type { GuideLocation } from '../../model/guideLocation';
import type { OpenUpgrade } from '../../model/upgrade';
import { editGuideView, useGuideView } from '../../store/guideViewStore';
import { GuidanceNote } from '../GuidanceNote';
import { SpeciesList } from '../SpeciesList';
import { SpeciesSearchBox } from '../SpeciesSearchBox';
import { AreaRow } from './AreaRow';
import { GuideEmptyState } from './GuideEmptyState';
import { GuideFilters } from './GuideFilters';
import { MonthButton } from './MonthButton';

export interface SpeciesBrowserProps {
  location: GuideLocation;
  /** The species that is open beside the list. */
  selectedId: string | null;
  onSelect: (speciesId: string) => void;
  onOpenCoverage: () => void;
  onUpgrade: OpenUpgrade;
}

export function SpeciesBrowser({
  location,
  selectedId,
  onSelect,
  onOpenCoverage,
  onUpgrade,
}: SpeciesBrowserProps) {
  const { area, markName, currentMonth } = location;
  const query = useGuideView(state => state.query);
  const { view, month, sections, isFilteredOut } = useGuideSections(location);

  const header = (
    <View className='gap-2 pb-2'>
      <GuideFilters showsTabs={!isSearchQuery(view.query)}>
        {area && <MonthButton month={month} currentMonth={currentMonth} onUpgrade={onUpgrade} />}
      </GuideFilters>
      {area && view.query === '' && <AreaRow area={area} onPress={onOpenCoverage} />}
    </View>
  );

  return (
    <View className='w-full max-w-2xl flex-1 self-center'>
      <View className='px-4 pb-2 pt-1'>
        <SpeciesSearchBox value={query} onChangeText={text => editGuideView({ query: text })} />
      </View>
      <SpeciesList
        sections={sections}
        scrollResetKey={`${area?.code} ${view.query}`}
        selectedId={selectedId}
        header={header}
        footer={<GuidanceNote />}
        emptyState={
          <GuideEmptyState
            view={view}
            isFilteredOut={isFilteredOut}
            hasMark={markName !== null}
            onOpenCoverage={onOpenCoverage}
          />
        }
        contentClassName='px-4 pb-6'
        onSelect={onSelect}
      />
    </View>
  );
}
