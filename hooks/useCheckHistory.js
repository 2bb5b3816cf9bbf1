import { listCheckRecords } from '../db/checkRecords';
import { usePagedRead } from './useDatabaseAccess';

export const useCheckHistory = () => usePagedRead(['checkRecords'], listCheckRecords);
