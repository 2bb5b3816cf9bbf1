import { useTranslation } from 'react-i18next';

import { searchVehicles } from '../../domain/search/searchVehicles';
import { useContent } from '../../hooks/useContent';
import { EmptyState } from '../design-system';
import { VehicleList } from '../vehicle/VehicleList';

/** The catalog's answer to a query. `notListed` is the button for a scooter that the catalog lacks. */
export function VehicleResults({ query, onPick, header, notListed }) {
  const { t } = useTranslation();
  const { vehicles } = useContent();
  return (
    <VehicleList
      vehicles={searchVehicles(vehicles, query)}
      onPick={onPick}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState icon="search-outline" title={t('search.noMatch')} hint={t('search.noMatchHint')}>
          {notListed}
        </EmptyState>
      }
    />
  );
}
