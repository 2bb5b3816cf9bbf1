import { useDeferredValue, useState } from 'react';

import { FilterSheet } from '../components/search/FilterSheet';
import { SearchBar } from '../components/search/SearchBar';
import { SearchResults } from '../components/search/SearchResults';
import { NoCatalog } from '../components/updates/NoCatalog';
import { useContent } from '../hooks/useContent';
import { useRememberCurrentQuery } from '../hooks/useRecentQueries';
import { useSearchStore } from '../stores/searchStore';

export default function CatalogSearchScreen({ navigation }) {
  const content = useContent();
  const { query, filters } = useSearchStore();
  const settledQuery = useDeferredValue(query);
  const rememberQuery = useRememberCurrentQuery();
  const [isFiltering, setIsFiltering] = useState(false);

  function openSheet({ id }) {
    rememberQuery();
    navigation.navigate('VehicleSheet', { id });
  }

  if (!content) return <NoCatalog />;
  return (
    <>
      <SearchBar query={query} onSubmit={rememberQuery} />
      <SearchResults
        content={content}
        query={settledQuery}
        filters={filters}
        onPick={openSheet}
        onAdvanced={() => setIsFiltering(true)}
      />
      {isFiltering && <FilterSheet content={content} onClose={() => setIsFiltering(false)} />}
    </>
  );
}
