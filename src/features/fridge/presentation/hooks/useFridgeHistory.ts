import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {useDatabase} from '@/providers/DatabaseContext';

import {listClosedItems} from '../../data/fridgeHistoryRepository';
import type {ClosedFridgeItem, ClosedStatus} from '../../domain/fridgeItem';

const PAGE_SIZE = 50;

export function useFridgeHistory(
  status: ClosedStatus | undefined,
): UseInfiniteQueryResult<ClosedFridgeItem[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ['fridgeHistory', status],
    queryFn: ({pageParam}) =>
      listClosedItems(database, {status, offset: pageParam, limit: PAGE_SIZE}),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : null,
    select: ({pages}) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
