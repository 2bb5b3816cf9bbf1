import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { searchVehicles } from '../../domain/search/searchVehicles';
import { BottomSheet, EmptyState, PinnedBar, SearchField } from '../design-system';
import { VehicleList } from './VehicleList';

/** `shortcuts` are shown above the catalog until the user types. */
export function VehiclePicker({ vehicles, shortcuts, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const results = useMemo(() => searchVehicles(vehicles, query), [vehicles, query]);
  return (
    <BottomSheet title={t('check.chooseVehicle')} onClose={onClose}>
      <PinnedBar>
        <SearchField label={t('search.field')} value={query} onChangeText={setQuery} />
      </PinnedBar>
      <VehicleList
        vehicles={results}
        onPick={onPick}
        ListHeaderComponent={query === '' ? shortcuts : null}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={t('search.noMatch')} hint={t('search.noMatchHint')} />
        }
      />
    </BottomSheet>
  );
}
