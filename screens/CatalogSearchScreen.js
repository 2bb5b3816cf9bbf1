import { useCallback, useDeferredValue } from 'react';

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
      <SearchBar query={query} onSubmit={rememberQuery} />
      <SearchResults content={content} query={settledQuery} filters={filters} onPick={openSheet} />
    </>
  );
}
