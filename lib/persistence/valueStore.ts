import { shallow } from 'zustand/shallow';
import type { TableFormat } from './tableFormat';
import { createTableStore, type TableState, type TableStore } from './tableStore';

export interface ValueStore<Value> {
  table: TableStore<Value>;
  getValue: () => Value;
  useValue: <Selection>(select: (value: Value) => Selection) => Selection;
  /** Saves the changed members, and only then publishes them. */
  editValue: (changes: Partial<Value>) => Promise<void>;
}

/** A table of one row. `format.rowSchema` must give every member a default. */
export function createValueStore<Value extends object>(
  format: TableFormat<Value>,
): ValueStore<Value> {
  const table = createTableStore(format);
  const defaultValue = format.rowSchema.parse({});

  function selectValue({ rows }: Pick<TableState<Value>, 'rows'>): Value {
    return rows.at(-1) ?? defaultValue;
  }

  function useValue<Selection>(select: (value: Value) => Selection): Selection {
    return table.useStore(state => select(selectValue(state)));
  }

  function editValue(changes: Partial<Value>): Promise<void> {
    return table.update(rows => {
      const value = selectValue({ rows });
      const editedValue = { ...value, ...changes };
      return shallow(value, editedValue) ? rows : [format.rowSchema.parse(editedValue)];
    });
  }

  return { table, getValue: () => selectValue(table.useStore.getState()), useValue, editValue };
}
