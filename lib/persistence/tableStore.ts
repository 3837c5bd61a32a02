import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createTaskQueue } from '../taskQueue';
import type { KeyValueStorage } from './keyValueStorage';
import { readTable } from './readTable';
import { rebuildManifest } from './rebuildManifest';
import type { TableFormat, TableSnapshot } from './tableFormat';
import { writeTable } from './writeTable';

/** Only a `ready` table accepts writes. */
type TableStatus = 'loading' | 'ready' | 'readFailed' | 'corrupt' | 'newerVersion';

export interface TableState<Row> {
  status: TableStatus;
  rows: readonly Row[];
  /** Whether storage also holds rows that could not be read. They are kept. */
  hasUnreadableRows: boolean;
}

export interface TableStore<Row> {
  name: string;
  useStore: UseBoundStore<StoreApi<TableState<Row>>>;
  /** Never rejects: the outcome is the state's `status`. */
  load(storage: KeyValueStorage): Promise<void>;
  /** Reopens a `corrupt` table from the pages that remain. */
  recover(storage: KeyValueStorage): Promise<void>;
  /**
   * Saves the rows that `change` returns, and only then publishes them. Updates run one at a time,
   * so `change` can enforce a limit by throwing. Unchanged rows must keep their identity.
   */
  update(change: (rows: readonly Row[]) => readonly Row[]): Promise<void>;
}

/** A table of any row type, for code that only loads tables and reports on them. */
export interface TableHandle extends Pick<TableStore<unknown>, 'name' | 'load' | 'recover'> {
  useStore: <Selection>(select: (state: TableState<unknown>) => Selection) => Selection;
}

export class StorageWriteError extends Error {
  override name = 'StorageWriteError';
}

export function createTableStore<Row>(format: TableFormat<Row>): TableStore<Row> {
  const emptyState = { rows: [], hasUnreadableRows: false };
  const useStore = create<TableState<Row>>(() => ({ ...emptyState, status: 'loading' }));
  const enqueueTask = createTaskQueue();
  let connection: { storage: KeyValueStorage; snapshot: TableSnapshot<Row> } | null = null;

  function publishSnapshot(storage: KeyValueStorage, snapshot: TableSnapshot<Row>): void {
    connection = { storage, snapshot };
    useStore.setState({
      status: 'ready',
      rows: snapshot.rows,
      hasUnreadableRows: snapshot.invalidRows.length + snapshot.corruptPageIds.length > 0,
    });
  }

  async function load(storage: KeyValueStorage): Promise<void> {
    connection = null;
    try {
      const result = await readTable(storage, format);
      if (result.status === 'ready') publishSnapshot(storage, result.snapshot);
      else useStore.setState({ ...emptyState, status: result.status });
    } catch {
      useStore.setState({ ...emptyState, status: 'readFailed' });
    }
  }

  async function recover(storage: KeyValueStorage): Promise<void> {
    if (useStore.getState().status === 'corrupt') await rebuildManifest(storage, format);
    await load(storage);
  }

  async function update(change: (rows: readonly Row[]) => readonly Row[]): Promise<void> {
    if (!connection) {
      const { status } = useStore.getState();
      throw new StorageWriteError(`Table "${format.name}" is read-only: status is "${status}"`);
    }
    const { storage, snapshot } = connection;
    const rows = change(snapshot.rows);
    if (rows === snapshot.rows) return;
    try {
      publishSnapshot(storage, await writeTable(storage, format, snapshot, rows));
    } catch (cause) {
      throw new StorageWriteError(`Writing table "${format.name}" failed`, { cause });
    }
  }

  return {
    name: format.name,
    useStore,
    load: storage => enqueueTask(() => load(storage)),
    recover: storage => enqueueTask(() => recover(storage)),
    update: change => enqueueTask(() => update(change)),
  };
}
