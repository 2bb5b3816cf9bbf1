import { useQuery } from '@tanstack/react-query';

import { deleteMyVehicle, dismissUnlinkNotices, listMyVehicles, saveMyVehicle } from '../db/myVehicles';
import { QUERY_KEYS } from '../stores/queryKeys';
import { useDatabaseWrite } from './useDatabaseAccess';

const AFFECTED = [QUERY_KEYS.myVehicles, QUERY_KEYS.checkRecords];

export const useMyVehicles = () => useQuery({ queryKey: QUERY_KEYS.myVehicles, queryFn: listMyVehicles });
export const useSaveMyVehicle = () => useDatabaseWrite(saveMyVehicle, AFFECTED);
export const useDeleteMyVehicle = () => useDatabaseWrite(deleteMyVehicle, AFFECTED);
export const useDismissUnlinkNotices = () => useDatabaseWrite(dismissUnlinkNotices, AFFECTED);
