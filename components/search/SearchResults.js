import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countFilters, vehicleFilter } from '../../domain/search/filters';
import { searchVehicles } from '../../domain/search/searchVehicles';
import { clearFilters } from '../../stores/searchStore';
import { AppText, EmptyState, PillButton, TextButton, Wrap } from '../design-system';
import { UnlinkedVehiclesNotice } from '../updates/UnlinkedVehiclesNotice';
import { UpdateFailureNotice } from '../updates/UpdateFailureNotice';
import { VehicleList } from '../vehicle/VehicleList';
import { RecentQueries } from './RecentQueries';

export const SearchResults = memo(function SearchResults({ content, query, filters, onPick, onAdvanced }) {
  const { t } = useTranslation();
  const { vehicles, bundle } = content;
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
        <TextButton label={t('filters.title')} icon="options-outline" onPress={onAdvanced} />
      </Wrap>
    </View>
  );
  const noMatch = (
    <EmptyState icon="search-outline" title={t('search.noMatch')} hint={t('search.noMatchHint')}>
      <PillButton label={t('search.clearFilters')} variant="outline" onPress={clearFilters} />
    </EmptyState>
  );

  return (
    <VehicleList
      vehicles={results}
      onPick={onPick}
      ListHeaderComponent={header}
      ListEmptyComponent={noMatch}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: 10 },
  summary: { marginVertical: -10 },
  count: { flexGrow: 1 },
});
