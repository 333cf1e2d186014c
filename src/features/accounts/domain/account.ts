import type {AccountRow} from '@/database/tables';

export type Account = AccountRow;

export type AccountInput = Omit<Account, 'id' | 'createdAt'>;
