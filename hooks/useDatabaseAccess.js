import { keepPreviousData, useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

const PAGE_SIZE = 30;

const joinPages = (data) => data.pages.flat();

/** Calls `write(value, timestamp)`, and succeeds once the queries named in `affects` show the change. */
export function useDatabaseWrite(write, affects) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (value) => write(value, new Date().toISOString()),
    onSuccess: () => Promise.all(affects.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}

/** Reads a long list a page at a time, through `readPage({ limit, offset })`. */
export function usePagedRead(queryKey, readPage, queryOptions) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage({ limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: joinPages,
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { query, rows: query.data, loadMore };
}
