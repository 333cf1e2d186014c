import type {Database} from '@/database/database';
import {createId, createTimestamp} from '@/database/values';

import {
  findByName,
  type ShoppingInput,
  type Staple,
} from '../domain/shoppingItem';

export function listStaples(database: Database): Promise<Staple[]> {
  return database
    .selectFrom('staples')
    .selectAll()
    .orderBy('createdAt')
    .execute();
}

export async function insertStaple(
  database: Database,
  staple: Staple,
): Promise<void> {
  await database.insertInto('staples').values(staple).execute();
}

/** Returns the existing staple when there is one with this name. */
export async function createStaple(
  database: Database,
  {name, quantity}: ShoppingInput,
): Promise<Staple> {
  const existingStaple = findByName(await listStaples(database), name);
  if (existingStaple) return existingStaple;
  const staple = {
    id: createId(),
    name,
    defaultQuantity: quantity,
    createdAt: createTimestamp(),
  };
  await insertStaple(database, staple);
  return staple;
}

export async function updateStaple(
  database: Database,
  id: string,
  {name, quantity}: ShoppingInput,
): Promise<void> {
  await database
    .updateTable('staples')
    .set({name, defaultQuantity: quantity})
    .where('id', '=', id)
    .execute();
}

export async function deleteStaple(
  database: Database,
  id: string,
): Promise<void> {
  await database.deleteFrom('staples').where('id', '=', id).execute();
}

export async function setIsStaple(
  database: Database,
  input: ShoppingInput,
  isStaple: boolean,
): Promise<void> {
  const staple = findByName(await listStaples(database), input.name);
  if (isStaple) await createStaple(database, input);
  else if (staple) await deleteStaple(database, staple.id);
}
