export type Axis = 'lat' | 'lon';

export interface NumberToken {
  type: 'number';
  magnitude: number;
  integerDigitCount: number;
  hasDecimals: boolean;
  sign: 1 | -1 | null;
  /** 0 for °, 1 for ′ and 2 for ″; `null` if the number has no unit. */
  unitIndex: number | null;
}

export type CoordinateToken =
  | NumberToken
  | { type: 'hemisphere'; axis: Axis; sign: 1 | -1 }
  | { type: 'label'; axis: Axis }
  | { type: 'separator' };
