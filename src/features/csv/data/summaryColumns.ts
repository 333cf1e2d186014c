import {sql} from 'kysely';

import {INCOME_SUM, SPENDING_SUM} from '@/database/entryExpressions';
import type {IsoDate} from '@/utils/dates';

/** Selects an `EntrySummary`. */
export const SUMMARY_COLUMNS = [
  sql<number>`count(*)`.as('entryCount'),
  SPENDING_SUM.as('spending'),
  INCOME_SUM.as('income'),
  sql<IsoDate>`min(entries.date)`.as('start'),
  sql<IsoDate>`max(entries.date)`.as('end'),
];
