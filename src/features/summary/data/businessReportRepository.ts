import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {
  INCOME_SUM,
  isEntryInRange,
  SPENDING_SUM,
} from '@/database/entryExpressions';
import {listCategories} from '@/features/categories/data/categoryRepository';
import type {IsoMonth} from '@/utils/dates';

import {
  buildBusinessReport,
  getYearRange,
  type BusinessReport,
} from '../domain/businessReport';
import {getBusinessPercentages} from './businessShareRepository';

const CALENDAR_MONTH = sql<IsoMonth>`substr(entries.date, 1, 7)`;

export async function getBusinessReport(
  database: Database,
  year: number,
): Promise<BusinessReport> {
  const categories = await listCategories(database);
  const percentages = await getBusinessPercentages(database, year);
  const totals = await database
    .selectFrom('entries')
    .select([
      CALENDAR_MONTH.as('month'),
      'categoryId',
      'purpose',
      INCOME_SUM.as('income'),
      SPENDING_SUM.as('spending'),
    ])
    .where(isEntryInRange(getYearRange(year)))
    .where(builder =>
      builder.or([
        builder('kind', '=', 'businessIncome'),
        builder('purpose', '=', 'business'),
        builder('categoryId', 'in', [...percentages.keys()]),
      ]),
    )
    .groupBy(['month', 'categoryId', 'purpose'])
    .execute();
  return buildBusinessReport({year, categories, totals, percentages});
}
