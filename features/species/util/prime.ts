import { TIDE_STATE_LABELS, type TideWish, type Wish } from '~/features/conditions';
import { joinList } from '~/lib/text';
import type { Prime, PrimeTide } from '../model/prime';
import { capitalizeName } from './names';

/** Anglers fish "over high water" from about two hours before it to two hours after. */
const TURN_SPAN = { hoursBefore: 2, hoursAfter: 2 };

const TIDE_WISHES: Record<PrimeTide, TideWish> = {
  flood: { kind: 'state', state: 'flood' },
  ebb: { kind: 'state', state: 'ebb' },
  slack: { kind: 'state', state: 'slack' },
  high: { kind: 'aroundTurn', turnType: 'HW', ...TURN_SPAN },
  low: { kind: 'aroundTurn', turnType: 'LW', ...TURN_SPAN },
};

const TIDE_LABELS: Record<PrimeTide, string> = {
  ...TIDE_STATE_LABELS,
  high: 'High water',
  low: 'Low water',
};

export function toWish({ tide, light }: Prime): Wish {
  return { tide: tide && TIDE_WISHES[tide], lights: light };
}

/** A headline, and the rest if there is more: `['Flood', 'dawn or dusk']`, `['Dark']`. */
export function describePrime({ tide, light }: Prime): string[] {
  const lightText = joinList(light ?? [], 'or');
  if (!tide) return [capitalizeName(lightText)];
  return light ? [TIDE_LABELS[tide], lightText] : [TIDE_LABELS[tide]];
}
