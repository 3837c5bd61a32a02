import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '~/components/ui';

export function NoMatchState() {
  return (
    <EmptyState
      icon={SearchX}
      title='No fish by that name'
      message='Try part of its common, scientific or local name.'
    />
  );
}
