import type {Database} from '@/database/database';

import type {Category} from '../domain/category';

export async function listCategories(database: Database): Promise<Category[]> {
  const rows = await database
    .selectFrom('categories')
    .selectAll()
    .orderBy('sortOrder')
    .execute();
  return rows.map(row => ({...row, isFood: row.isFood === 1}));
}
