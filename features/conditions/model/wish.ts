import type { Light } from './light';
import type { TideSize, TideState, TurnType } from './tide';

export type TideWish =
  | { kind: 'state'; state: TideState }
  | { kind: 'aroundTurn'; turnType: TurnType; hoursBefore: number; hoursAfter: number };

/** The tide and light that an angler, or a species, prefers. An absent member matches any hour. */
export interface Wish {
  tide?: TideWish;
  /** Any one of these matches. */
  lights?: readonly Light[];
  tideSize?: TideSize;
}
