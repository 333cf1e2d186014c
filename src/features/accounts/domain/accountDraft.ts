import * as z from 'zod';

import {EMOJI_NAMES, type EmojiName} from '@/theme/emoji';
import {PALETTE_COLORS} from '@/theme/tokens';
import {createUniqueNameSchema} from '@/utils/uniqueName';
import {signedAmountTextSchema} from '@/utils/validation';

import type {Account, AccountInput} from './account';
import type {PaymentMethod} from './paymentMethod';

// prettier-ignore
export const ACCOUNT_ICONS = [
  'bank', 'purse', 'creditCard', 'train', 'phone',
  'banknote', 'coin', 'moneyBag', 'chartIncreasing', 'briefcase',
  'house', 'car', 'airplane', 'graduationCap', 'gift',
] as const satisfies EmojiName[];

export interface PaymentOptions {
  accounts: Account[];
  paymentMethods: PaymentMethod[];
}

export interface AccountFormInput extends AccountInput {
  /** The payment methods whose default account this is. */
  paymentMethodIds: string[];
}

export interface AccountDraft extends Omit<AccountFormInput, 'openingBalance'> {
  openingBalance: string;
}

const NEW_ACCOUNT_DRAFT: AccountDraft = {
  name: '',
  openingBalance: '',
  icon: 'bank',
  color: 'indigo',
  paymentMethodIds: [],
};

/** `account` is null for a new account. */
export function buildAccountDraft(
  account: Account | null,
  paymentMethods: readonly PaymentMethod[],
): AccountDraft {
  if (!account) return NEW_ACCOUNT_DRAFT;
  return {
    name: account.name,
    openingBalance: String(account.openingBalance),
    icon: account.icon,
    color: account.color,
    paymentMethodIds: paymentMethods
      .filter(method => method.defaultAccountId === account.id)
      .map(method => method.id),
  };
}

/** An empty opening balance is zero. */
export function createAccountSchema(
  account: Account | null,
  accounts: readonly Account[],
): z.ZodType<AccountFormInput, AccountDraft> {
  return z.object({
    name: createUniqueNameSchema(
      accounts.map(other => other.name),
      account?.name ?? '',
    ),
    openingBalance: z
      .string()
      .transform(text => text.trim() || '0')
      .pipe(signedAmountTextSchema),
    icon: z.enum(EMOJI_NAMES),
    color: z.enum(PALETTE_COLORS),
    paymentMethodIds: z.array(z.string()),
  });
}
