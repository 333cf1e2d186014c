import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {useDatabase} from '@/providers/DatabaseContext';

import {listMovements, MOVEMENT_PAGE_SIZE} from '../../data/movementRepository';
import type {Movement} from '../../domain/movement';

function flattenPages({pages}: InfiniteData<Movement[]>): Movement[] {
  return pages.flat();
}

export function useMovements(
  accountId: string,
): UseInfiniteQueryResult<Movement[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['movements', accountId],
    queryFn: ({pageParam}) => listMovements(database, accountId, pageParam),
    initialPageParam: null as Movement | null,
    getNextPageParam: page =>
      page.length === MOVEMENT_PAGE_SIZE ? page.at(-1) : undefined,
    select: flattenPages,
  });
}
