import type {Database} from '@/database/database';
import {isEntryInRange, SPENDING_SUM} from '@/database/entryExpressions';
import {PURPOSES, type Purpose} from '@/database/enums';
import type {DateRange} from '@/utils/dates';

/** Spending net of refunds by category id. A category without entries is absent. */
export async function getSpendingByCategory(
  database: Database,
  range: DateRange,
  purpose?: Purpose,
): Promise<Map<string, number>> {
  const rows = await database
    .selectFrom('entries')
    .select(['categoryId', SPENDING_SUM.as('spending')])
    .where(isEntryInRange(range))
    .where('purpose', 'in', purpose ? [purpose] : PURPOSES)
    .groupBy('categoryId')
    .execute();
  return new Map(rows.map(row => [row.categoryId, row.spending]));
}
