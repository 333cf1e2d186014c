import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Database} from '@/database/database';

import {useDatabase} from './DatabaseContext';

/**
 * Reads from the database, and again after every mutation. `queryKey` must contain each value
 * that `read` uses. When the key changes, the previous result stays until the next one arrives.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
  });
}
