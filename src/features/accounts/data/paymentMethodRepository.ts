import {sql} from 'kysely';

import type {Database} from '@/database/database';
import {reassignReferences} from '@/database/entryReferences';
import {createId} from '@/database/values';

import type {PaymentMethod, PaymentMethodInput} from '../domain/paymentMethod';

export function listPaymentMethods(
  database: Database,
): Promise<PaymentMethod[]> {
  return database
    .selectFrom('paymentMethods')
    .selectAll()
    .orderBy('sortOrder')
    .execute();
}

/** Makes `accountId` the default of exactly `paymentMethodIds`. */
export async function setDefaultAccount(
  database: Database,
  paymentMethodIds: readonly string[],
  accountId: string,
): Promise<void> {
  await database
    .updateTable('paymentMethods')
    .set({defaultAccountId: null})
    .where('defaultAccountId', '=', accountId)
    .execute();
  await database
    .updateTable('paymentMethods')
    .set({defaultAccountId: accountId})
    .where('id', 'in', paymentMethodIds)
    .execute();
}

/** Adds the payment method last, and returns its id. */
export async function createPaymentMethod(
  database: Database,
  input: PaymentMethodInput &
    Partial<Pick<PaymentMethod, 'defaultKey' | 'importBatchId'>>,
): Promise<string> {
  const id = createId();
  await database
    .insertInto('paymentMethods')
    .values({
      ...input,
      id,
      sortOrder: sql`(select coalesce(max(sortOrder), -1) + 1 from paymentMethods)`,
    })
    .execute();
  return id;
}

export async function updatePaymentMethod(
  database: Database,
  paymentMethodId: string,
  input: PaymentMethodInput,
): Promise<void> {
  await database
    .updateTable('paymentMethods')
    .set(input)
    .where('id', '=', paymentMethodId)
    .execute();
}

export async function reorderPaymentMethods(
  database: Database,
  orderedIds: readonly string[],
): Promise<void> {
  for (const [sortOrder, id] of orderedIds.entries()) {
    await database
      .updateTable('paymentMethods')
      .set({sortOrder})
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Moves the entries, presets and rules to `targetId`; their accounts do not change. With a null
 * `targetId`, the foreign keys reject a payment method in use.
 */
export async function deletePaymentMethod(
  database: Database,
  paymentMethodId: string,
  targetId: string | null,
): Promise<void> {
  const paymentMethods = await listPaymentMethods(database);
  if (paymentMethods.length === 1) {
    throw new RangeError(
      `paymentMethodId ${paymentMethodId} is the last payment method`,
    );
  }
  if (targetId !== null) {
    await reassignReferences(
      database,
      'paymentMethodId',
      paymentMethodId,
      targetId,
    );
  }
  await database
    .deleteFrom('paymentMethods')
    .where('id', '=', paymentMethodId)
    .execute();
}
