import { useTranslation } from 'react-i18next';

import { useMyVehicles } from '../../hooks/useMyVehicles';
import { useOpenSaved } from '../../hooks/useOpenSaved';
import { SectionHeader, Stack, TextButton } from '../design-system';
import { DataAgeNotice } from '../updates/DataAgeNotice';
import { CatalogChangeNotices } from './CatalogChangeNotices';
import { SavedVehicleRow } from './SavedVehicleRow';

const MOST_SHOWN = 3;

/** The first few saved vehicles with their answers, under any notice about them. Nothing if there are none. */
export function SavedVehiclesSection() {
  const { t } = useTranslation();
  const myVehicles = useMyVehicles().data;
  const open = useOpenSaved();
  if (!myVehicles?.length) return null;
  return (
    <Stack>
      <CatalogChangeNotices />
      <SectionHeader title={t('titles.MyVehicles')} />
      <DataAgeNotice />
      {myVehicles.slice(0, MOST_SHOWN).map((saved) => (
        <SavedVehicleRow key={saved.id} saved={saved} onPick={open.check} onEdit={open.form} />
      ))}
      {myVehicles.length > MOST_SHOWN && (
        <TextButton
          label={t('saved.seeAll', { total: myVehicles.length })}
          icon="bookmark-outline"
          onPress={open.list}
        />
      )}
    </Stack>
  );
}
