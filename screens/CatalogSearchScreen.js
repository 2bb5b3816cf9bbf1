import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  EmptyState,
  IconButton,
  PillButton,
  PinnedBar,
  SearchField,
  TextButton,
  Wrap,
} from '../components/design-system';
import { FilterSheet } from '../components/search/FilterSheet';
import { RecentQueries } from '../components/search/RecentQueries';
import { NoCatalog } from '../components/updates/NoCatalog';
import { UnlinkedVehiclesNotice } from '../components/updates/UnlinkedVehiclesNotice';
import { UpdateFailureNotice } from '../components/updates/UpdateFailureNotice';
import { VehicleList } from '../components/vehicle/VehicleList';
import { useColors } from '../context/AppearanceContext';
import { countFilters, vehicleFilter } from '../domain/search/filters';
import { searchVehicles } from '../domain/search/searchVehicles';
import { useContent } from '../hooks/useContent';
import { useOpenTab } from '../hooks/useOpenTab';
import { useRememberCurrentQuery } from '../hooks/useRecentQueries';
import { clearFilters, setSearchQuery, useSearchStore } from '../stores/searchStore';
import { CONTROL_HEIGHT, radii, spacing } from '../theme';

export default function CatalogSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const colors = useColors();
  const content = useContent();
  const openTab = useOpenTab();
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
      <PinnedBar>
        <View style={styles.searchRow}>
          <SearchField
            label={t('search.field')}
            value={query}
            onChangeText={setSearchQuery}
            onSubmitEditing={rememberQuery}
            style={styles.grow}
          />
          <IconButton
            icon="camera"
            tone="onPrimary"
            label={t('search.scanPlate')}
            onPress={() => openTab('Scan')}
            style={[styles.scan, { backgroundColor: colors.primary }]}
          />
        </View>
      </PinnedBar>
      <SearchResults content={content} query={settledQuery} filters={filters} onPick={openSheet} />
    </>
  );
}

const SearchResults = memo(function SearchResults({ content, query, filters, onPick }) {
  const { t } = useTranslation();
  const { vehicles, bundle } = content;
  const [isFiltering, setIsFiltering] = useState(false);
  const results = useMemo(
    () => searchVehicles(vehicles, query).filter(vehicleFilter(vehicles, filters)),
    [vehicles, query, filters],
  );
  const filterCount = countFilters(filters);

  const header = (
    <View style={styles.header}>
      <UpdateFailureNotice bundle={bundle} />
      <UnlinkedVehiclesNotice />
      {query === '' && <RecentQueries />}
      <Wrap style={styles.summary}>
        <AppText variant="secondary" tone="muted" aria-live="polite" style={styles.count}>
          {t('search.results', { count: results.length })}
          {filterCount > 0 && ` · ${t('search.filters', { count: filterCount })}`}
        </AppText>
        <TextButton label={t('filters.title')} icon="options-outline" onPress={() => setIsFiltering(true)} />
      </Wrap>
    </View>
  );
  const noMatch = (
    <EmptyState icon="search-outline" title={t('search.noMatch')} hint={t('search.noMatchHint')}>
      <PillButton label={t('search.clearFilters')} variant="outline" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <>
      <VehicleList
        vehicles={results}
        onPick={onPick}
        ListHeaderComponent={header}
        ListEmptyComponent={noMatch}
      />
      {isFiltering && <FilterSheet vehicles={vehicles} onClose={() => setIsFiltering(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  grow: { flex: 1 },
  scan: { borderRadius: radii.field, width: CONTROL_HEIGHT },
  header: { gap: 10 },
  summary: { marginVertical: -10 },
  count: { flexGrow: 1 },
});
