import { useTranslation } from 'react-i18next';

import { EmptyState, ListPage, PendingQuery, PillButton, Stack } from '../components/design-system';
import { CatalogChangeNotices } from '../components/saved/CatalogChangeNotices';
import { SavedVehicleRow } from '../components/saved/SavedVehicleRow';
import { DataAgeNotice } from '../components/updates/DataAgeNotice';
import { useMyVehicles } from '../hooks/useMyVehicles';
import { useOpenSaved } from '../hooks/useOpenSaved';

export default function MyVehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyVehicles();
  const open = useOpenSaved();
  if (!query.data) return <PendingQuery query={query} />;
  return (
    <ListPage
      data={query.data}
      renderItem={({ item }) => (
        <SavedVehicleRow showsNotes saved={item} onPick={open.check} onEdit={open.form} />
      )}
      ListHeaderComponent={
        <Stack>
          <CatalogChangeNotices />
          <PillButton
            label={t('saved.add')}
            icon="add"
            onPress={() => navigation.navigate('MyVehicleForm', { clues: {} })}
          />
          {query.data.length > 0 && <DataAgeNotice />}
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState icon="bookmark-outline" title={t('saved.empty')} hint={t('saved.emptyHint')} />
      }
    />
  );
}
