import type {Database} from './database';

/** A foreign key that entries, presets and fixed-cost rules all have. */
type ReferenceColumn = 'categoryId' | 'paymentMethodId' | 'accountId';

const REFERENCING_TABLES = ['entries', 'presets', 'fixedRules'] as const;

export interface ReferenceCount {
  source: (typeof REFERENCING_TABLES)[number] | 'transfers';
  count: number;
}

/** Omits the tables with no reference, so an unused record gives an empty list. */
export async function countReferences(
  database: Database,
  column: ReferenceColumn,
  id: string,
): Promise<ReferenceCount[]> {
  const referenceCounts: ReferenceCount[] = [];
  for (const source of REFERENCING_TABLES) {
    const {count} = await database
      .selectFrom(source)
      .select(database.fn.countAll<number>().as('count'))
      .where(column, '=', id)
      .executeTakeFirstOrThrow();
    if (count > 0) referenceCounts.push({source, count});
  }
  return referenceCounts;
}

export async function reassignReferences(
  database: Database,
  column: ReferenceColumn,
  sourceId: string,
  targetId: string,
): Promise<void> {
  if (sourceId === targetId) {
    throw new RangeError(`targetId must differ from sourceId ${sourceId}`);
  }
  for (const table of REFERENCING_TABLES) {
    await database
      .updateTable(table)
      .set(column, targetId)
      .where(column, '=', sourceId)
      .execute();
  }
}
