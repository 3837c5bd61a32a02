export const MARK_ORDERS = ['newest', 'oldest', 'name', 'kind'] as const;
export type MarkOrder = (typeof MARK_ORDERS)[number];

export const MARK_ORDER_LABELS: Record<MarkOrder, string> = {
  newest: 'Newest',
  oldest: 'Oldest',
  name: 'A to Z',
  kind: 'Kind',
};
