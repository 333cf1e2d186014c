import type {EmojiName} from '@/theme/emoji';
import type {PaletteColor} from '@/theme/tokens';
import type {IsoDate, IsoMonth} from '@/utils/dates';

import type {
  CategoryKind,
  DefaultCategoryKey,
  DefaultPaymentMethodKey,
  EntryKind,
  FridgeItemStatus,
  Purpose,
  StorageLocation,
} from './enums';

export type SqlBoolean = 0 | 1;

export interface CategoryRow {
  id: string;
  /** Null while a default category shows the translation of `defaultKey`. */
  name: string | null;
  defaultKey: DefaultCategoryKey | null;
  kind: CategoryKind;
  isFood: SqlBoolean;
  icon: EmojiName;
  color: PaletteColor;
  sortOrder: number;
  /** The CSV import that created the row. */
  importBatchId: string | null;
}

export interface BudgetRow {
  categoryId: string;
  startMonth: IsoMonth;
  /** Null ends the budget. */
  amount: number | null;
}

export interface BusinessShareRow {
  year: number;
  categoryId: string;
  percentage: number;
}

export interface AccountRow {
  id: string;
  name: string;
  openingBalance: number;
  icon: EmojiName;
  color: PaletteColor;
  createdAt: string;
}

export interface PaymentMethodRow {
  id: string;
  /** Null while a default payment method shows the translation of `defaultKey`. */
  name: string | null;
  defaultKey: DefaultPaymentMethodKey | null;
  defaultAccountId: string | null;
  sortOrder: number;
  /** The CSV import that created the row. */
  importBatchId: string | null;
}

/** The columns that presets and fixed-cost rules copy into the entries they create. */
interface EntryClassification {
  kind: EntryKind;
  categoryId: string;
  paymentMethodId: string;
  accountId: string | null;
  /** Set for expenses and refunds, null for both kinds of income. */
  purpose: Purpose | null;
}

export interface PresetRow extends EntryClassification {
  id: string;
  name: string;
  amount: number | null;
  note: string;
  createdAt: string;
}

export interface FixedRuleRow extends EntryClassification {
  id: string;
  name: string;
  kind: Exclude<EntryKind, 'refund'>;
  amount: number;
  dayOfMonth: number;
  intervalMonths: number;
  startMonth: IsoMonth;
  lastPostedMonth: IsoMonth | null;
  active: SqlBoolean;
}

export interface ReceiptRow {
  id: string;
  /** Null when a backup was restored without this image. */
  imageFileName: string | null;
  storeName: string | null;
  date: IsoDate | null;
  total: number | null;
  rawText: string;
  /** A JSON array of `{text, amount, isFood}`. */
  lines: string;
  searchText: string;
}

export interface EntryRow extends EntryClassification {
  id: string;
  date: IsoDate;
  amount: number;
  note: string;
  receiptId: string | null;
  fixedRuleId: string | null;
  /** The month for which a rule posted this entry. It remains after the rule is deleted. */
  fixedMonth: IsoMonth | null;
  importBatchId: string | null;
  /** Identifies the CSV row that the entry came from, also after an edit. */
  importFingerprint: string | null;
  searchText: string;
  createdAt: string;
}

/** Belongs to an entry, to a transfer, or to neither (a balance adjustment). */
export interface AccountMoveRow {
  id: string;
  accountId: string;
  date: IsoDate;
  amount: number;
  entryId: string | null;
  transferId: string | null;
  memo: string;
  createdAt: string;
}

export interface FridgeItemRow {
  id: string;
  name: string;
  quantity: number;
  unit: string;
  price: number | null;
  purchasedOn: IsoDate;
  bestBefore: IsoDate;
  location: StorageLocation;
  status: FridgeItemStatus;
  closedOn: IsoDate | null;
  receiptId: string | null;
}

/** A rule that the user added or edited. Unedited built-in rules ship in the code. */
export interface ShelfLifeRuleRow {
  keyword: string;
  foodId: string;
  foodGroup: string;
  isFood: SqlBoolean;
  days: number;
  freezerDays: number | null;
  location: StorageLocation;
  icon: EmojiName;
  builtIn: SqlBoolean;
}

export interface ShoppingItemRow {
  id: string;
  name: string;
  quantity: string;
  checked: SqlBoolean;
  createdAt: string;
}

export interface StapleRow {
  id: string;
  name: string;
  defaultQuantity: string;
  createdAt: string;
}

export interface Tables {
  categories: CategoryRow;
  budgets: BudgetRow;
  businessShares: BusinessShareRow;
  accounts: AccountRow;
  paymentMethods: PaymentMethodRow;
  presets: PresetRow;
  fixedRules: FixedRuleRow;
  receipts: ReceiptRow;
  entries: EntryRow;
  accountMoves: AccountMoveRow;
  fridgeItems: FridgeItemRow;
  shelfLifeRules: ShelfLifeRuleRow;
  shoppingItems: ShoppingItemRow;
  staples: StapleRow;
}
