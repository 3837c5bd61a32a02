import releasedStorage from '~/test/fixtures/storage-v1.json';
import { createMemoryStorage } from '~/test/memoryStorage';
import { STORED_TABLES } from '../storedTables';

// The fixture is what version 1.0.0 wrote. Never edit it: a new format gets a fixture of its own.
const RELEASED_TABLES = Object.entries(releasedStorage).flatMap(([key, value]) => {
  const tableName = /^youngflood\.(.+):1$/.exec(key)?.[1];
  return tableName ? [{ tableName, expectedRows: JSON.parse(value) }] : [];
});

test.each(RELEASED_TABLES)(
  'the $tableName table of version 1.0.0 opens whole',
  async ({ tableName, expectedRows }) => {
    const { table } = STORED_TABLES.find(stored => stored.table.name === tableName);
    await table.load(createMemoryStorage(releasedStorage));
    expect(table.useStore.getState()).toMatchObject({
      status: 'ready',
      hasUnreadableRows: false,
      rows: expectedRows,
    });
  },
);
