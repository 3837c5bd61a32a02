import type { Area } from '~/features/coverage';
import { foldText } from '~/lib/text';
import type { GuideView, SpeciesItem, SpeciesSection } from '../model/guideList';
import type { Month, SeasonState } from '../model/season';
import type { Species } from '../model/species';
import { getSeasonState } from '../util/calendar';
import { MATCH_RANKS } from '../util/matchName';
import { listSpecies } from './profiles';
import { searchSpecies } from './searchSpecies';
import { getSeason } from './seasons';

export interface ListContext {
  area: Area | null;
  month: Month;
  starredIds: ReadonlySet<string>;
}

const SEASON_SECTIONS: { state: SeasonState; title: string }[] = [
  { state: 'best', title: 'At their best' },
  { state: 'inSeason', title: 'In season here' },
  { state: 'outOfSeason', title: 'Out of season' },
];

function createItem(
  species: Species,
  context: ListContext,
  matchedName = species.commonName,
): SpeciesItem {
  const season = context.area && getSeason(species, context.area);
  const isAlreadyShown =
    matchedName === species.commonName || matchedName === species.scientificName;
  return {
    species,
    state: season && getSeasonState(season, context.month),
    isStarred: context.starredIds.has(species.id),
    otherName: isAlreadyShown ? season?.localName : matchedName,
  };
}

function listItems(context: ListContext): SpeciesItem[] {
  return listSpecies().map(species => createItem(species, context));
}

/** Good matches from the area come first: "bass" means one fish in Wales and another in Maine. */
function createSearchSection(query: string, context: ListContext): SpeciesSection {
  const localItems: SpeciesItem[] = [];
  const otherItems: SpeciesItem[] = [];
  for (const { species, matchedName, rank } of searchSpecies(query)) {
    const item = createItem(species, context, matchedName);
    if (item.state !== null && rank <= MATCH_RANKS.wordPrefix) localItems.push(item);
    else otherItems.push(item);
  }
  return { title: 'Matches', data: localItems.concat(otherItems) };
}

function createStarredSection(items: SpeciesItem[]): SpeciesSection {
  return { title: 'My species', data: items.filter(item => item.isStarred) };
}

function groupBySeason(items: SpeciesItem[]): SpeciesSection[] {
  return SEASON_SECTIONS.map(({ state, title }) => ({
    title,
    data: items.filter(item => item.state === state),
  }));
}

function hasItems(section: SpeciesSection): boolean {
  return section.data.length > 0;
}

export function isSearchQuery(query: string): boolean {
  return foldText(query) !== '';
}

type ListFilters = Pick<GuideView, 'query' | 'tab' | 'access'>;

function listTabSections({ query, tab }: ListFilters, context: ListContext): SpeciesSection[] {
  if (isSearchQuery(query)) return [createSearchSection(query, context)];
  const items = listItems(context);
  if (tab === 'here') return groupBySeason(items);
  return [tab === 'starred' ? createStarredSection(items) : { title: 'All species', data: items }];
}

/** The guide's list. A search covers every species, whichever tab is chosen. */
export function listGuideSections(filters: ListFilters, context: ListContext): SpeciesSection[] {
  const suitsAccess = ({ species }: SpeciesItem) =>
    filters.access.length === 0 || filters.access.some(access => species[access]);
  return listTabSections(filters, context)
    .map(({ title, data }) => ({ title, data: data.filter(suitsAccess) }))
    .filter(hasItems);
}

/** The timeline's picker: starred species, then the rest of the area's by season. */
export function listPickerSections(query: string, context: ListContext): SpeciesSection[] {
  if (isSearchQuery(query)) return [createSearchSection(query, context)].filter(hasItems);
  const items = listItems(context);
  const unstarredItems = items.filter(item => !item.isStarred);
  return [createStarredSection(items), ...groupBySeason(unstarredItems)].filter(hasItems);
}
