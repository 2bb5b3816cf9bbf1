import { useTranslation } from 'react-i18next';

import { EmptyState, ListPage, PendingQuery, PillButton, Stack } from '../components/design-system';
import { SavedVehicleRow } from '../components/saved/SavedVehicleRow';
import { UnlinkedVehiclesNotice } from '../components/updates/UnlinkedVehiclesNotice';
import { useMyVehicles } from '../hooks/useMyVehicles';

export default function MyVehiclesScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyVehicles();
  const openForm = (saved) => navigation.navigate('MyVehicleForm', { saved });
  if (!query.data) return <PendingQuery query={query} />;
  return (
    <ListPage
      data={query.data}
      renderItem={({ item }) => <SavedVehicleRow saved={item} onPress={() => openForm(item)} />}
      ListHeaderComponent={
        <Stack>
          <UnlinkedVehiclesNotice />
          <PillButton label={t('saved.add')} icon="add" onPress={() => openForm({})} />
        </Stack>
      }
      ListEmptyComponent={
        <EmptyState icon="bookmark-outline" title={t('saved.empty')} hint={t('saved.emptyHint')} />
      }
    />
  );
}
