import { findById } from '../domain/catalog';
import { cluesOfSaved } from '../domain/savedVehicle';
import { amendChoice, useCheckStore } from '../stores/checkStore';
import { useCatalogVehicles, useMyVehicle, useUpdateMyVehicle } from './useMyVehicles';

function currentClues(choice, saved, vehicles) {
  if (choice?.myVehicleId) return saved ? cluesOfSaved(saved) : null;
  return choice?.vehicleId && !findById(vehicles, choice.vehicleId) ? null : choice;
}

/**
 * The scooter on Check. `clues` is null while there is none, and once it has been deleted or has left the catalog.
 * `amend(changes, onDone)` replaces its `given`, `label` or `doneSteps`, for good if it is a saved one.
 */
export function useCurrentCheck() {
  const choice = useCheckStore((check) => check.choice);
  const saved = useMyVehicle(choice?.myVehicleId) ?? null;
  const vehicles = useCatalogVehicles();
  const { mutate, isError } = useUpdateMyVehicle();

  function amend(changes, onDone) {
    if (saved) return mutate({ id: saved.id, ...changes }, { onSuccess: onDone });
    amendChoice(changes);
    onDone?.();
  }
  return { clues: currentClues(choice, saved, vehicles), saved, amend, amendFailed: isError };
}
