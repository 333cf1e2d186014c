import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {useDatabase} from '@/providers/DatabaseContext';

import {listShelfLifeRules} from '../../data/shelfLifeRepository';
import type {ShelfLifeRule} from '../../domain/shelfLifeRule';

/** `data` is the same array until the user's rules change. */
export function useShelfLifeRules(): UseQueryResult<ShelfLifeRule[]> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['shelfLifeRules'],
    queryFn: () => listShelfLifeRules(database),
    // Structural sharing would copy the array, and the copy would need its own index.
    structuralSharing: false,
  });
}
