import type {Database} from '@/database/database';

import type {ShoppingItem} from '../domain/shoppingItem';

/** The newest item comes first. */
export async function listShoppingItems(
  database: Database,
): Promise<ShoppingItem[]> {
  const rows = await database
    .selectFrom('shoppingItems')
    .selectAll()
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(row => ({...row, checked: row.checked === 1}));
}

export async function deleteShoppingItems(
  database: Database,
  ids: string[],
): Promise<void> {
  await database.deleteFrom('shoppingItems').where('id', 'in', ids).execute();
}
