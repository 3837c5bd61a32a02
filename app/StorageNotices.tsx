import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner, showSaveError, type BannerProps } from '~/components/ui';
import { createEvictingStorage, useReplyCache } from '~/features/forecast';
import { useServices } from '~/hooks/useServices';
import { STORED_TABLES, type StoredTable } from './providers/storedTables';

function TableNotice({ table, description }: StoredTable) {
  const storage = createEvictingStorage(useServices().storage, useReplyCache());
  const status = table.useStore(state => state.status);
  const hasUnreadableRows = table.useStore(state => state.hasUnreadableRows);

  function getNotice(): Pick<BannerProps, 'message' | 'action'> | null {
    switch (status) {
      case 'readFailed':
        return {
          message: `Your ${description} couldn’t be opened. Nothing has been changed.`,
          action: { label: 'Retry', onPress: () => void table.load(storage) },
        };
      case 'corrupt':
        return {
          message: `The file that holds your ${description} is damaged. Nothing has been changed.`,
          action: {
            label: 'Recover',
            onPress: () => void table.recover(storage).catch(showSaveError),
          },
        };
      case 'newerVersion':
        return {
          message: `A newer Youngflood saved your ${description}. Update the app to carry on.`,
        };
      default:
        if (!hasUnreadableRows) return null;
        return {
          message: `Part of your ${description} couldn’t be read. It has been kept as it is.`,
        };
    }
  }

  const notice = getNotice();
  return notice && <Banner icon={TriangleAlert} tone='warning' className='mx-4 mb-2' {...notice} />;
}

/** A banner for each table that did not open whole. */
export function StorageNotices() {
  return STORED_TABLES.map(stored => <TableNotice key={stored.table.name} {...stored} />);
}
