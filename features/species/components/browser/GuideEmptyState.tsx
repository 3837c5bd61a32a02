import Funnel from 'lucide-react-native/icons/funnel';
import Globe from 'lucide-react-native/icons/globe';
import Star from 'lucide-react-native/icons/star';
import { Button, EmptyState } from '~/components/ui';
import { NotCoveredState } from '~/features/coverage';
import { isSearchQuery } from '../../api/listSections';
import type { GuideView } from '../../model/guideList';
import { editGuideView } from '../../store/guideViewStore';
import { NoMatchState } from '../NoMatchState';

interface GuideEmptyStateProps {
  view: GuideView;
  /** Whether the list is empty only because of the Shore or Boat filter. */
  isFilteredOut: boolean;
  hasMark: boolean;
  onOpenCoverage: () => void;
}

export function GuideEmptyState({
  view,
  isFilteredOut,
  hasMark,
  onOpenCoverage,
}: GuideEmptyStateProps) {
  if (isFilteredOut) {
    return (
      <EmptyState
        icon={Funnel}
        title='Hidden by your filter'
        message={`None of these fish is usually caught from ${view.access.includes('shore') ? 'the shore' : 'a boat'}.`}
      >
        <Button
          variant='tonal'
          label='Clear filter'
          onPress={() => editGuideView({ access: [] })}
        />
      </EmptyState>
    );
  }
  if (isSearchQuery(view.query)) return <NoMatchState />;
  if (view.tab === 'starred') {
    return (
      <EmptyState
        icon={Star}
        title='No starred fish yet'
        message='Open a fish and tap its star. It will be here, and first in the timeline’s list.'
      />
    );
  }
  if (hasMark) return <NotCoveredState onOpenCoverage={onOpenCoverage} />;
  return (
    <EmptyState
      icon={Globe}
      title='Where are you fishing?'
      message='Choose an area, or add a mark, to see what is in season there.'
    >
      <Button label='Choose an area' onPress={onOpenCoverage} />
    </EmptyState>
  );
}
