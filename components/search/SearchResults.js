import { useTranslation } from 'react-i18next';

import { hasFilters } from '../../domain/search/filters';
import { clearSearch } from '../../stores/searchStore';
import { NextLegalDate } from '../answer/NextLegalDate';
import { PillButton, TextButton } from '../design-system';
import { SavedVehiclesSection } from '../saved/SavedVehiclesSection';
import { UpdateFailureNotice } from '../updates/UpdateFailureNotice';
import { MainBrands } from './MainBrands';
import { RecentQueries } from './RecentQueries';
import { VehicleResults } from './VehicleResults';

const FirstScreen = ({ content }) => (
  <>
    <RecentQueries />
    <NextLegalDate />
    <SavedVehiclesSection />
    <MainBrands content={content} />
  </>
);

export function SearchResults({ content, query, filters, onPick, onAdvanced }) {
  const { t } = useTranslation();
  return (
    <VehicleResults
      query={query}
      filters={filters}
      onPick={onPick}
      header={
        <>
          <UpdateFailureNotice bundle={content.bundle} />
          {query.trim() === '' && !hasFilters(filters) && <FirstScreen content={content} />}
        </>
      }
      countAction={<TextButton label={t('filters.title')} icon="options-outline" onPress={onAdvanced} />}
      emptyAction={<PillButton label={t('search.clearFilters')} variant="outline" onPress={clearSearch} />}
    />
  );
}
