import type {UseQueryResult} from '@tanstack/react-query';

import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {listInStockItems} from '../../data/fridgeRepository';
import type {FridgeItem} from '../../domain/fridgeItem';

export function useInStockItems(): UseQueryResult<FridgeItem[]> {
  return useDatabaseQuery(['inStockItems'], listInStockItems);
}
