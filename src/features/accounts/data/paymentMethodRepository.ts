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
