import type {UseInfiniteQueryResult} from '@tanstack/react-query';

/**
 * The returned function appends a page without cancelling a refetch, which would keep the rows
 * from before a write. The fields are read during render, so that the query tracks them.
 */
export function useNextPageLoader({
  hasNextPage,
  isRefetching,
  fetchNextPage,
}: UseInfiniteQueryResult): () => Promise<void> {
  return async () => {
    if (!hasNextPage) return;
    // During a refetch, this call only waits for it.
    if (isRefetching) await fetchNextPage({cancelRefetch: false});
    await fetchNextPage({cancelRefetch: false});
  };
}
