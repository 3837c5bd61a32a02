export type TurnType = 'HW' | 'LW';

/** A high or low water. */
export interface TideTurn {
  time: number;
  type: TurnType;
  heightM: number;
}

export const TIDE_STATES = ['flood', 'ebb', 'slack'] as const;
export type TideState = (typeof TIDE_STATES)[number];

export const TIDE_SIZES = ['springs', 'mid', 'neaps'] as const;
export type TideSize = (typeof TIDE_SIZES)[number];

export interface HourTide {
  /** At the start of the hour. */
  heightM: number;
  /** Whether the water is rising or falling at the middle of the hour. */
  direction: 'flood' | 'ebb';
  /** `null` when it depends on a flow reply that is missing or too short. */
  isSlack: boolean | null;
  /** The day's size; `null` where there is very little tide. */
  size: TideSize | null;
  /** Up to three turns either side of the middle of the hour, in order. */
  nearbyTurns: readonly TideTurn[];
}

export interface HourFlow {
  /** Positive is flood. */
  speedKn: number;
  /** The direction that the water flows to. */
  towardDeg: number;
}
