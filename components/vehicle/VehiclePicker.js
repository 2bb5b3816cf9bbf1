import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrepareSearch } from '../../hooks/usePrepareSearch';
import { BottomSheet, PinnedBar, SearchField } from '../design-system';
import { VehicleResults } from '../search/VehicleResults';

/** A sheet that searches for a vehicle. `renderResults(query)` gives its list. */
export function PickerSheet({ fieldLabel, renderResults, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const settledQuery = useDeferredValue(query);
  const prepareSearch = usePrepareSearch();
  return (
    <BottomSheet title={t('saved.chooseVehicle')} onClose={onClose}>
      <PinnedBar>
        <SearchField
          label={fieldLabel ?? t('search.field')}
          value={query}
          onChangeText={setQuery}
          onFocus={prepareSearch}
        />
      </PinnedBar>
      {renderResults(settledQuery)}
    </BottomSheet>
  );
}

export const VehiclePicker = ({ onPick, onClose }) => (
  <PickerSheet
    renderResults={(query) => <VehicleResults query={query} onPick={onPick} offersNotListed={false} />}
    onClose={onClose}
  />
);
