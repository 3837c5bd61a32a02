import type { Month, SeasonState } from './season';
import type { Access, Species } from './species';

export type GuideTab = 'here' | 'all' | 'starred';

/** What the angler has chosen to see in the guide. */
export interface GuideView {
  query: string;
  tab: GuideTab;
  /** A species must suit one of these. Empty allows all. */
  access: Access[];
  /** `null` follows the current month. */
  month: Month | null;
  /** An area picked from the coverage list, in place of the selected mark's. */
  browsedAreaCode: string | null;
}

export interface SpeciesItem {
  species: Species;
  /** `null` if the area does not list the species. */
  state: SeasonState | null;
  isStarred: boolean;
  /** The local name that a search matched, or else the area's own name for it. */
  otherName?: string;
}

export interface SpeciesSection {
  title: string;
  data: SpeciesItem[];
}
