import { listCheckRecords } from '../db/checkRecords';
import { QUERY_KEYS } from '../stores/queryKeys';
import { usePagedRead } from './useDatabaseAccess';

export const useCheckHistory = () => usePagedRead(QUERY_KEYS.checkRecords, listCheckRecords);
