import {sql, type RawBuilder} from 'kysely';

import type {DateRange} from '@/utils/dates';

/** Expenses minus refunds over the selected entries. It can be negative. */
export const SPENDING_SUM = sql<number>`coalesce(sum(case entries.kind when 'expense' then entries.amount when 'refund' then -entries.amount end), 0)`;

/** Income plus business income over the selected entries. */
export const INCOME_SUM = sql<number>`coalesce(sum(entries.amount) filter (where entries.kind in ('income', 'businessIncome')), 0)`;

export function isEntryInRange(range: DateRange): RawBuilder<boolean> {
  return sql<boolean>`entries.date between ${range.start} and ${range.end}`;
}
