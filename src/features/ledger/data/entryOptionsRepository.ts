import type {Database} from '@/database/database';
import {listAccounts} from '@/features/accounts/data/accountRepository';
import {listPaymentMethods} from '@/features/accounts/data/paymentMethodRepository';
import {listCategories} from '@/features/categories/data/categoryRepository';

import type {EntryOptions} from '../domain/entryOptions';

export async function getEntryOptions(
  database: Database,
): Promise<EntryOptions> {
  return {
    categories: await listCategories(database),
    paymentMethods: await listPaymentMethods(database),
    accounts: await listAccounts(database),
  };
}
