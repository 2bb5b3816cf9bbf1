import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { forgetQueries, listRecentQueries, rememberQuery } from '../db/recentQueries';
import { useSearchStore } from '../stores/searchStore';
import { useDatabaseWrite } from './useDatabaseAccess';

const QUERY_KEY = ['recentQueries'];

export const useRecentQueries = () =>
  useQuery({ queryKey: QUERY_KEY, queryFn: listRecentQueries }).data ?? [];

export const useForgetQueries = () => useDatabaseWrite(forgetQueries, QUERY_KEY).mutate;

export function useRememberCurrentQuery() {
  const { mutate } = useDatabaseWrite(rememberQuery, QUERY_KEY);
  return useCallback(() => {
    const { query, holdsScannedText } = useSearchStore.getState();
    if (query.trim() && !holdsScannedText) mutate(query.trim());
  }, [mutate]);
}
