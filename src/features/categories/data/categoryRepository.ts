import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {reassignReferences} from '@/database/entryReferences';
import type {CategoryKind} from '@/database/enums';
import {createId, toSqlBoolean} from '@/database/values';

import type {Category, CategoryInput} from '../domain/category';

/** Expense categories first, each kind in the user's order. */
export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database
    .selectFrom('categories')
    .selectAll()
    .orderBy('kind')
    .orderBy('sortOrder')
    .execute();
  return rows.map(row => ({...row, isFood: row.isFood === 1}));
}

/** Adds the category last, and returns its id. */
export async function createCategory(
  database: Database,
  kind: CategoryKind,
  input: CategoryInput & Partial<Pick<Category, 'importBatchId'>>,
): Promise<string> {
  const id = createId();
  await database
    .insertInto('categories')
    .values({
      ...input,
      id,
      kind,
      isFood: toSqlBoolean(input.isFood),
      sortOrder: sql`(select coalesce(max(sortOrder), -1) + 1 from categories)`,
    })
    .execute();
  return id;
}

export async function updateCategory(
  database: Database,
  categoryId: string,
  input: CategoryInput,
): Promise<void> {
  await database
    .updateTable('categories')
    .set({...input, isFood: toSqlBoolean(input.isFood)})
    .where('id', '=', categoryId)
    .execute();
}

/** `orderedIds` holds every category of one kind. */
export async function reorderCategories(
  database: Database,
  orderedIds: readonly string[],
): Promise<void> {
  for (const [sortOrder, id] of orderedIds.entries()) {
    await database
      .updateTable('categories')
      .set({sortOrder})
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Moves the entries, presets and rules to `targetId`, which keeps its own budget and business
 * percentage. With a null `targetId`, the foreign keys reject a category in use.
 */
export async function deleteCategory(
  database: Database,
  categoryId: string,
  targetId: string | null,
): Promise<void> {
  const categories = await listCategories(database);
  const kind = categories.find(({id}) => id === categoryId)?.kind;
  const targets = categories.filter(
    category => category.kind === kind && category.id !== categoryId,
  );
  if (targets.length === 0) {
    throw new RangeError(
      `categoryId ${categoryId} is the last of kind ${kind}`,
    );
  }
  if (targetId !== null) {
    if (!targets.some(({id}) => id === targetId)) {
      throw new RangeError(
        `targetId ${targetId} is not another category of kind ${kind}`,
      );
    }
    await reassignReferences(database, 'categoryId', categoryId, targetId);
  }
  await database
    .deleteFrom('categories')
    .where('id', '=', categoryId)
    .execute();
}
