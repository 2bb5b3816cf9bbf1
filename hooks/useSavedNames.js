import { useTranslation } from 'react-i18next';

import { modelOfSaved, numberOfSaved } from '../domain/savedVehicle';
import { useCatalogVehicles } from './useMyVehicles';
import { useVehicleNames } from './useVehicleNames';

/** Gives a saved vehicle's `model` and `number` as text, either of which may be null, and both in one `line`. */
export function useSavedNames() {
  const { t } = useTranslation();
  const vehicles = useCatalogVehicles();
  const namesOf = useVehicleNames();
  return (saved) => {
    const { model: entry, isRemoved } = modelOfSaved(saved, vehicles);
    const model = entry ? namesOf(entry).title : (saved.label?.name ?? null);
    const number = numberOfSaved(saved) ?? (saved.given.plateNumber ? null : (entry?.certificateNo ?? null));
    const line = [model, number, isRemoved && t('saved.modelRemoved')].filter(Boolean).join(' · ');
    return { model, number, line: line || t('saved.notLinked'), photoUrl: entry?.photoUrl };
  };
}
