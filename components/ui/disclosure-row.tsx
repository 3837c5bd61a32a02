import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

/** A row that opens a screen or a sheet. */
export function DisclosureRow(props: Omit<ListRowProps, 'trailing'>) {
  return <ListRow trailing={<Icon as={ChevronRight} color='muted-foreground' />} {...props} />;
}
