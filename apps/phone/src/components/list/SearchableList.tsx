import {
  useDeferredValue,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { strings } from '../../../../../src/localization/strings';
import type { PageLink } from '../../../../../src/store/recordFields';
import { searchRecords } from '../../../../../src/store/searchRecords';
import { EmptyState } from '../EmptyState';
import { SearchField } from './SearchField';

export interface MatchListProps<Value> {
  /** The records that match `searchQuery`. Never empty. */
  records: Value[];
  searchQuery: string;
}

interface SearchableListProps<Value> {
  label: string;
  records: Value[];
  List: ComponentType<MatchListProps<Value>>;
}

export function SearchableList<Value extends PageLink>({
  label,
  records,
  List,
}: SearchableListProps<Value>): ReactElement {
  const [text, setText] = useState('');
  // Deferred, so that a long list never delays the typed character.
  const searchQuery = useDeferredValue(text.trim());
  const matches = useMemo(
    () => searchRecords(records, searchQuery),
    [records, searchQuery],
  );

  return (
    <>
      <SearchField label={label} query={text} onQueryChange={setText} />
      {matches.length > 0 ? (
        <List records={matches} searchQuery={searchQuery} />
      ) : (
        <EmptyState
          icon="magnify"
          color="accent"
          title={strings.phone.search.noResultsTitle}
          message={strings.phone.search.describeNoResults(searchQuery)}
        />
      )}
    </>
  );
}
