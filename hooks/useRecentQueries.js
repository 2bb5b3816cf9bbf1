import { useQuery } from '@tanstack/react-query';

import { forgetQueries, listRecentQueries, rememberQuery } from '../db/recentQueries';
import { QUERY_KEYS } from '../stores/queryKeys';
import { useSearchStore } from '../stores/searchStore';
import { useDatabaseWrite } from './useDatabaseAccess';

export const useRecentQueries = () =>
  useQuery({ queryKey: QUERY_KEYS.recentQueries, queryFn: listRecentQueries }).data ?? [];

export const useForgetQueries = () => useDatabaseWrite(forgetQueries, [QUERY_KEYS.recentQueries]).mutate;

export function useRememberCurrentQuery() {
  const { mutate } = useDatabaseWrite(rememberQuery, [QUERY_KEYS.recentQueries]);
  return () => {
    const { query, holdsScannedText } = useSearchStore.getState();
    if (query.trim() && !holdsScannedText) mutate(query.trim());
  };
}
