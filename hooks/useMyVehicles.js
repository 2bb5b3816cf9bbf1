import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { deleteMyVehicle, listMyVehicles, saveMyVehicle, updateMyVehicles } from '../db/myVehicles';
import { findById } from '../domain/catalog';
import { splitGiven, withEdits, withEntriesSeen } from '../domain/savedVehicle';
import { QUERY_KEYS } from '../stores/queryKeys';
import { useContent } from './useContent';
import { useDatabaseWrite } from './useDatabaseAccess';

const NO_VEHICLES = [];
const SAVED = QUERY_KEYS.myVehicles;

/** The catalog's vehicles. A vehicle can be saved before there are any. */
export const useCatalogVehicles = () => useContent()?.vehicles ?? NO_VEHICLES;

// Unchanged rows keep their identity, so a change to one vehicle redraws only that one.
export const useMyVehicles = () =>
  useQuery({ queryKey: SAVED, queryFn: listMyVehicles, structuralSharing: true });

/** One saved vehicle: undefined while they load, and null if there is no such vehicle. */
export function useMyVehicle(id) {
  const { data } = useMyVehicles();
  return data && findById(data, id);
}

export const useSaveMyVehicle = () => useDatabaseWrite(saveMyVehicle, [SAVED]);

export const useDeleteMyVehicle = () => useDatabaseWrite(deleteMyVehicle, [SAVED, QUERY_KEYS.checkRecords]);

/**
 * `mutate({ id, ...fields })` replaces those fields of a saved vehicle. They show before they are written, so
 * that a second quick tap builds on the first.
 */
export function useUpdateMyVehicle() {
  const queryClient = useQueryClient();
  const vehicles = useCatalogVehicles();
  const edit = (saved, { given, ...fields }) =>
    withEdits(saved, { ...(given && splitGiven(given)), ...fields }, vehicles);

  return useMutation({
    mutationKey: SAVED,
    mutationFn: (edits) =>
      updateMyVehicles([edits.id], (saved) => edit(saved, edits), new Date().toISOString()),
    onMutate(edits) {
      queryClient.cancelQueries({ queryKey: SAVED });
      queryClient.setQueryData(SAVED, (all) =>
        all?.map((saved) => (saved.id === edits.id ? edit(saved, edits) : saved)),
      );
    },
    async onSettled() {
      const isLast = queryClient.isMutating({ mutationKey: SAVED }) === 1;
      if (isLast) await queryClient.invalidateQueries({ queryKey: SAVED });
    },
  });
}

/** `mutate(ids)`: the owner has read what updates changed for those vehicles. */
export function useDismissCatalogChanges() {
  const vehicles = useCatalogVehicles();
  return useDatabaseWrite(
    (ids, savedAt) => updateMyVehicles(ids, (saved) => withEntriesSeen(saved, vehicles), savedAt),
    [SAVED],
  );
}
