export const ENTRY_KINDS = [
  'expense',
  'refund',
  'income',
  'businessIncome',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const PURPOSES = ['living', 'business'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const CATEGORY_KINDS = ['expense', 'income'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const STORAGE_LOCATIONS = ['fridge', 'freezer', 'pantry'] as const;
export type StorageLocation = (typeof STORAGE_LOCATIONS)[number];

export const FRIDGE_ITEM_STATUSES = ['inStock', 'usedUp', 'discarded'] as const;
export type FridgeItemStatus = (typeof FRIDGE_ITEM_STATUSES)[number];

export const DEFAULT_CATEGORY_KEYS = [
  'food',
  'eatingOut',
  'household',
  'transport',
  'housing',
  'utilities',
  'phone',
  'health',
  'leisure',
  'clothing',
  'social',
  'education',
  'taxAndInsurance',
  'supplies',
  'other',
  'salary',
  'bonus',
  'sales',
  'otherIncome',
] as const;
export type DefaultCategoryKey = (typeof DEFAULT_CATEGORY_KEYS)[number];

/** `unspecified` is created by the first CSV import that needs it. */
export const DEFAULT_PAYMENT_METHOD_KEYS = [
  'cash',
  'card',
  'eMoney',
  'bankTransfer',
  'unspecified',
] as const;
export type DefaultPaymentMethodKey =
  (typeof DEFAULT_PAYMENT_METHOD_KEYS)[number];
