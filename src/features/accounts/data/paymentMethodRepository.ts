import type {Database} from '@/database/database';

import type {PaymentMethod} from '../domain/paymentMethod';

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
