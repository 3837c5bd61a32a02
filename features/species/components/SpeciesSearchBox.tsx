import { SearchBox, type SearchBoxProps } from '~/components/ui';
import { MAX_SEARCH_LENGTH } from '~/contract';
import { waitForNextFrame } from '~/lib/waitForNextFrame';
import { loadSearchIndex } from '../api/searchIndex';

/** Builds the search index while the keyboard opens, so that the first keystroke does not wait. */
export function SpeciesSearchBox(props: Pick<SearchBoxProps, 'value' | 'onChangeText'>) {
  return (
    <SearchBox
      label='Search species'
      maxLength={MAX_SEARCH_LENGTH}
      onFocus={() => void waitForNextFrame().then(loadSearchIndex)}
      {...props}
    />
  );
}
