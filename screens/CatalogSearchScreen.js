import { useCallback, useDeferredValue, useState } from 'react';

import { FilterSheet } from '../components/search/FilterSheet';
import { SearchBar } from '../components/search/SearchBar';
import { SearchResults } from '../components/search/SearchResults';
import { NoCatalog } from '../components/updates/NoCatalog';
import { searchIndex } from '../domain/search/searchVehicles';
import { useContent } from '../hooks/useContent';
import { useRememberCurrentQuery } from '../hooks/useRecentQueries';
import { useSearchStore } from '../stores/searchStore';

export default function CatalogSearchScreen({ navigation }) {
  const content = useContent();
  const { query, filters } = useSearchStore();
  const settledQuery = useDeferredValue(query);
  const rememberQuery = useRememberCurrentQuery();
  const [isFiltering, setIsFiltering] = useState(false);
  const openFilters = useCallback(() => setIsFiltering(true), []);
  const openSheet = useCallback(
    ({ id }) => {
      rememberQuery();
      navigation.navigate('VehicleSheet', { id });
    },
    [navigation, rememberQuery],
  );

  if (!content) return <NoCatalog />;
  return (
    <>
      {/* The index is built while the keyboard opens, ahead of the first keystroke. */}
      <SearchBar query={query} onFocus={() => searchIndex(content.vehicles)} onSubmit={rememberQuery} />
      <SearchResults
        content={content}
        query={settledQuery}
        filters={filters}
        onPick={openSheet}
        onAdvanced={openFilters}
      />
      {isFiltering && <FilterSheet vehicles={content.vehicles} onClose={() => setIsFiltering(false)} />}
    </>
  );
}
