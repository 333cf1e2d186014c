import type {Database} from '@/database/database';
import {isEntryInRange, SPENDING_SUM} from '@/database/entryExpressions';
import type {Purpose} from '@/database/enums';
import type {DateRange} from '@/utils/dates';

import type {SpendingByCategory} from '../domain/spendingByCategory';

export async function getSpendingByCategory(
  database: Database,
  range: DateRange,
  purpose?: Purpose,
): Promise<SpendingByCategory> {
  let query = database
    .selectFrom('entries')
    .select(['categoryId', SPENDING_SUM.as('spending')])
    // Always true. SQLite then seeks `entriesByCategory` per category and needs no sort.
    .where('categoryId', 'in', database.selectFrom('categories').select('id'))
    .where(isEntryInRange(range))
    .groupBy('categoryId');
  if (purpose) query = query.where('purpose', '=', purpose);
  const rows = await query.execute();
  return new Map(rows.map(row => [row.categoryId, row.spending]));
}
