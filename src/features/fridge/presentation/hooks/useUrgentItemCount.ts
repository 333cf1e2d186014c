import {useToday} from '@/providers/TodayProvider';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {countUrgentItems} from '../../data/fridgeRepository';

/** The number on the Fridge tab: items that are expired or due within two days. */
export function useUrgentItemCount(): number {
  const today = useToday();
  const query = useDatabaseQuery(['urgentItemCount', today], database =>
    countUrgentItems(database, today),
  );
  return query.data ?? 0;
}
