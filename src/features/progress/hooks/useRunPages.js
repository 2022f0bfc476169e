import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/shared/hooks/useServices';

const QUERY_KEY = ['getRunPage'];

function listRuns({ pages }) {
  return pages.flatMap((page) => page.runs);
}

/**
 * react-query reloads an infinite query with one read per page. Merged into one page, the loaded
 * runs reload with a single read, and the list keeps its length and scroll offset.
 */
function mergeLoadedPages(queryClient) {
  const data = queryClient.getQueryData(QUERY_KEY);
  if (!data || data.pages.length === 1) return;
  const runs = listRuns(data);
  queryClient.setQueryData(QUERY_KEY, {
    pages: [{ runs, nextCursor: data.pages.at(-1).nextCursor }],
    pageParams: [{ cursor: null, pageSize: runs.length }],
  });
}

/** Returns an infinite query whose data is the runs loaded so far, newest first. */
export function useRunPages() {
  const { history, subscribeToChanges } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => subscribeToChanges(() => mergeLoadedPages(queryClient)),
    [subscribeToChanges, queryClient],
  );

  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam }) => history.getRunPage(pageParam.cursor, pageParam.pageSize),
    initialPageParam: { cursor: null },
    getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
    select: listRuns,
  });
}
