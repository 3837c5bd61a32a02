import { z } from 'zod';
import { createValueStore } from '~/lib/persistence';
import { MARK_ORDERS, type MarkOrder } from '../model/markOrder';

const markOrderStore = createValueStore({
  name: 'mark-order',
  version: 1,
  rowSchema: z.object({ order: z.enum(MARK_ORDERS).default('newest') }),
});

export const markOrderTable = markOrderStore.table;

export function useMarkOrder(): MarkOrder {
  return markOrderStore.useValue(value => value.order);
}

export function setMarkOrder(order: MarkOrder): Promise<void> {
  return markOrderStore.editValue({ order });
}
