import { useTranslation } from 'react-i18next';

import { activeFilters, NO_FILTERS, RANGE_FIELDS } from '../../domain/search/filters';
import { applyFilters, clearSearch } from '../../stores/searchStore';
import { Chip, TextButton, Wrap } from '../design-system';
import { figureText } from '../vehicle/vehicleWording';

function filterText(t, field, wanted) {
  if (field === 'brand') return wanted;
  if (!RANGE_FIELDS.includes(field))
    return wanted.map((option) => t(`vehicle.${field}.${option}`)).join(', ');
  const [min, max] = [wanted.min, wanted.max].map((bound) => figureText(t, field, bound));
  if (wanted.min === null) return t('filters.upTo', { max });
  if (wanted.max === null) return t('filters.from', { min });
  return t('filters.between', { min: wanted.min, max });
}

/** A chip for each filter in force, which a tap removes. `offersClear` adds the button that clears everything. */
export function ActiveFilters({ filters, offersClear }) {
  const { t } = useTranslation();
  return (
    <Wrap role="group" aria-label={t('filters.active')}>
      {activeFilters(filters).map(([field, wanted]) => (
        <Chip
          key={field}
          icon="close"
          label={filterText(t, field, wanted)}
          aria-label={t('filters.remove', { filter: filterText(t, field, wanted) })}
          onPress={() => applyFilters({ ...filters, [field]: NO_FILTERS[field] })}
        />
      ))}
      {offersClear && <TextButton label={t('search.clearFilters')} onPress={clearSearch} />}
    </Wrap>
  );
}
