import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {isEntryInRange, SPENDING_SUM} from '@/database/entryExpressions';
import {listShelfLifeRules} from '@/features/shelf-life/data/shelfLifeRepository';
import {estimateShelfLife} from '@/features/shelf-life/domain/estimateShelfLife';
import type {DateRange, IsoDate, IsoMonth} from '@/utils/dates';
import {listRecentMonths} from '@/utils/listRecentMonths';
import {getMonthRange} from '@/utils/monthRange';

import type {
  DiscardedItem,
  FoodLoss,
  MonthlyFoodLoss,
} from '../domain/foodLoss';

const HISTORY_MONTH_COUNT = 6;

async function getFoodSpending(
  database: Database,
  range: DateRange,
): Promise<number> {
  const foodCategoryIds = database
    .selectFrom('categories')
    .select('id')
    .where('isFood', '=', 1);
  const {spending} = await database
    .selectFrom('entries')
    .select(SPENDING_SUM.as('spending'))
    .where(isEntryInRange(range))
    .where('categoryId', 'in', foodCategoryIds)
    .executeTakeFirstOrThrow();
  return spending;
}

/** Newest first. */
async function listDiscardedItems(
  database: Database,
  range: DateRange,
): Promise<DiscardedItem[]> {
  const items = await database
    .selectFrom('fridgeItems')
    .selectAll()
    .where('status', '=', 'discarded')
    .where('closedOn', '>=', range.start)
    .where('closedOn', '<=', range.end)
    .orderBy('closedOn', 'desc')
    .$narrowType<{status: 'discarded'; closedOn: IsoDate}>()
    .execute();
  if (items.length === 0) return [];

  const rules = await listShelfLifeRules(database);
  return items.map(item => {
    const {foodGroup, icon} = estimateShelfLife(item.name, rules);
    return {...item, foodGroup, icon};
  });
}

export async function getFoodLoss(
  database: Database,
  range: DateRange,
): Promise<FoodLoss> {
  return {
    items: await listDiscardedItems(database, range),
    foodSpending: await getFoodSpending(database, range),
  };
}

async function getMonthlyFoodLoss(
  database: Database,
  month: IsoMonth,
  monthStartDay: number,
): Promise<MonthlyFoodLoss> {
  const range = getMonthRange(month, monthStartDay);
  const totals = await database
    .selectFrom('fridgeItems')
    .select([
      sql<number>`coalesce(sum(price) filter (where status = 'discarded'), 0)`.as(
        'lossAmount',
      ),
      sql<number>`count(*) filter (where status = 'discarded')`.as(
        'discardedCount',
      ),
      sql<number>`count(*) filter (where status = 'usedUp')`.as('usedUpCount'),
    ])
    .where('closedOn', '>=', range.start)
    .where('closedOn', '<=', range.end)
    .executeTakeFirstOrThrow();
  return {month, ...totals};
}

/** The six months that end with `lastMonth`, oldest first. */
export function listFoodLossHistory(
  database: Database,
  lastMonth: IsoMonth,
  monthStartDay: number,
): Promise<MonthlyFoodLoss[]> {
  return Promise.all(
    listRecentMonths(lastMonth, HISTORY_MONTH_COUNT).map(month =>
      getMonthlyFoodLoss(database, month, monthStartDay),
    ),
  );
}
