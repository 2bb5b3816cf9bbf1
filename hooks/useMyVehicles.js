import { useQuery } from '@tanstack/react-query';

import { deleteMyVehicle, dismissUnlinkNotices, listMyVehicles, saveMyVehicle } from '../db/myVehicles';
import { useDatabaseWrite } from './useDatabaseAccess';

const AFFECTED = ['myVehicles', 'checkRecords'];

export const useMyVehicles = () => useQuery({ queryKey: ['myVehicles'], queryFn: listMyVehicles });
export const useSaveMyVehicle = () => useDatabaseWrite(saveMyVehicle, AFFECTED);
export const useDeleteMyVehicle = () => useDatabaseWrite(deleteMyVehicle, AFFECTED);
export const useDismissUnlinkNotices = () => useDatabaseWrite(dismissUnlinkNotices, AFFECTED);
