import type { Mark } from '~/features/mark';

export function createTestMark(name: string, lat: number, lon: number, rest?: Partial<Mark>): Mark {
  return {
    id: `id-${name}`,
    name,
    lat,
    lon,
    kind: 'shore',
    createdAt: '2027-01-01T00:00:00.000Z',
    ...rest,
  };
}

export const PIER = createTestMark('Pier', 51.5, -3.2);
export const GOLDEN_GATE = createTestMark('Golden Gate', 37.82, -122.478, { kind: 'kayak' });
export const SYDNEY_HEADS = createTestMark('Sydney Heads', -33.86, 151.28, { kind: 'boat' });
