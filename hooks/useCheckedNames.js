import { draftFromClues } from '../domain/savedVehicle';
import { useCatalogVehicles, useMyVehicle } from './useMyVehicles';
import { useSavedNames } from './useSavedNames';

/** The names of the vehicle being checked, saved or not, or null while there is none. */
export function useCheckedNames(clues) {
  const vehicles = useCatalogVehicles();
  const namesOf = useSavedNames();
  const saved = useMyVehicle(clues?.myVehicleId);
  if (!clues) return null;
  return { ...namesOf(saved ?? draftFromClues(clues, vehicles)), nickname: saved?.nickname ?? null };
}
