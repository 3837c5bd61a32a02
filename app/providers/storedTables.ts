import { markOrderTable, marksTable, selectedMarkTable } from '~/features/mark';
import { plannerPrefsTable, windowsTable } from '~/features/planner';
import { settingsTable } from '~/features/settings';
import { starsTable, targetSpeciesTable } from '~/features/species';
import type { TableHandle } from '~/lib/persistence';

export interface StoredTable {
  table: TableHandle;
  /** Completes "Your …" in a message about the table. */
  description: string;
}

/** Every table of the angler's own data. All are read before the first screen. */
export const STORED_TABLES: StoredTable[] = [
  { table: marksTable, description: 'marks' },
  { table: selectedMarkTable, description: 'choice of mark' },
  { table: markOrderTable, description: 'order of marks' },
  { table: windowsTable, description: 'fishing windows' },
  { table: plannerPrefsTable, description: 'planner preferences' },
  { table: settingsTable, description: 'settings' },
  { table: starsTable, description: 'starred species' },
  { table: targetSpeciesTable, description: 'choice of species' },
];
