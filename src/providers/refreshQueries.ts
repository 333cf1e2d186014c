import type {Query, QueryClient} from '@tanstack/react-query';

/** `Query.isStatic` is false until the query has data. */
function isRestartable({state, observers}: Query): boolean {
  return (
    state.data === undefined &&
    observers.every(({options}) => options.staleTime !== 'static')
  );
}

/** Refetches the mounted queries after a write. Static queries run once and are skipped. */
export async function refreshQueries(client: QueryClient): Promise<void> {
  // Invalidation alone reuses a first fetch in flight, which may have read rows before the write.
  await client.cancelQueries({predicate: isRestartable});
  await client.invalidateQueries();
}
