import { useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { ContentContext } from '../context/ContentContext';
import { loadContent } from '../db/content';
import { QUERY_KEYS } from '../stores/queryKeys';

export const useContentQuery = () => useQuery({ queryKey: QUERY_KEYS.content, queryFn: loadContent });

/** One snapshot of the catalog, rules and news, swapped whole by an update. Null before the first download. */
export const useContent = () => use(ContentContext);
