import type {DefaultCategoryKey} from '@/database/enums';
import {createEntries} from '@/features/ledger/data/entryRepository';
import type {EntryInput} from '@/features/ledger/domain/entry';
import {addDaysToDate} from '@/utils/dates';

import type {SampleAccounts, SamplePaymentMethodId} from './accounts';
import type {SampleContext} from './sampleContext';

type EntrySeries = [
  englishNote: string,
  japaneseNote: string,
  categoryId: DefaultCategoryKey,
  paymentMethodId: SamplePaymentMethodId,
  meanAmount: number,
  meanIntervalDays: number,
  daysSinceLatest: number,
  overrides?: Partial<EntryInput>,
];

const BUSINESS_EXPENSE = {purpose: 'business'} as const;
const BUSINESS_INCOME = {kind: 'businessIncome', purpose: null} as const;
const INCOME = {kind: 'income', purpose: null} as const;

// prettier-ignore
const ENTRY_SERIES: EntrySeries[] = [
  ['Train', '電車', 'transport', 'eMoney', 480, 3, 1],
  ['Lunch', 'ランチ', 'eatingOut', 'eMoney', 900, 4, 0],
  ['Coffee', 'カフェ', 'eatingOut', 'eMoney', 480, 6, 2],
  ['Dinner out', '夜ごはん', 'eatingOut', 'card', 3_000, 15, 6],
  ['Maruya Market', 'まるや市場', 'food', 'card', 3_000, 3, 1],
  ['Greengrocer', '八百屋', 'food', 'cash', 1_300, 6, 3],
  ['Bakery', 'パン屋', 'food', 'cash', 720, 6, 0],
  ['Drugstore', 'ドラッグストア', 'household', 'card', 2_100, 10, 2],
  ['100-yen shop', '100円ショップ', 'household', 'cash', 660, 18, 8],
  ['Electricity', '電気代', 'utilities', 'card', 7_200, 30, 4],
  ['Gas', 'ガス代', 'utilities', 'bankTransfer', 4_100, 30, 13],
  ['Cinema', '映画', 'leisure', 'card', 2_600, 24, 7],
  ['Weekend trip', '週末の旅行', 'leisure', 'card', 38_000, 85, 44],
  ['Clinic', 'クリニック', 'health', 'cash', 2_200, 40, 11],
  ['Hair salon', '美容院', 'clothing', 'cash', 5_500, 56, 17],
  ['Clothes', '洋服', 'clothing', 'card', 8_900, 32, 12],
  ['Returned a shirt', 'シャツの返品', 'clothing', 'card', 2_900, 220, 10, {kind: 'refund'}],
  ['Drinks with friends', '友人と飲み会', 'social', 'cash', 4_800, 22, 15],
  ['Books', '本', 'education', 'card', 1_800, 28, 5],
  ['Client visit', '打ち合わせ', 'transport', 'card', 3_200, 21, 1, BUSINESS_EXPENSE],
  ['Printer ink and paper', 'インクと用紙', 'supplies', 'card', 3_600, 45, 9, BUSINESS_EXPENSE],
  ['Logo design', 'ロゴ制作', 'sales', 'bankTransfer', 48_000, 48, 1, BUSINESS_INCOME],
  ['Bonus', 'ボーナス', 'bonus', 'bankTransfer', 240_000, 182, 30, INCOME],
  ['Flea market sale', 'フリマの売上', 'otherIncome', 'bankTransfer', 2_400, 70, 19, INCOME],
];

/** The largest relative deviation from a mean. */
const AMOUNT_SPREAD = 0.35;
const MAX_DATE_DEVIATION_DAYS = 1;

/** A Park–Miller generator of values between -1 and 1, with a fixed seed. */
function createDeviationGenerator(): () => number {
  const modulus = 2_147_483_647;
  let state = 20_270_119;
  return () => {
    state = (state * 48_271) % modulus;
    return (2 * state) / modulus - 1;
  };
}

function roundAmount(amount: number): number {
  const step = amount < 20_000 ? 10 : 1_000;
  return Math.round(amount / step) * step;
}

/** Each series runs back from today, so the newest entries are the same on any date. */
export function addSampleEntries(
  {transaction, today, startDate, localize}: SampleContext,
  accounts: SampleAccounts,
): Promise<void> {
  const getDeviation = createDeviationGenerator();
  const entries: EntryInput[] = [];

  for (const [
    english,
    japanese,
    categoryId,
    paymentMethodId,
    meanAmount,
    meanIntervalDays,
    daysSinceLatest,
    overrides,
  ] of ENTRY_SERIES) {
    let date = addDaysToDate(today, -daysSinceLatest);
    while (date >= startDate) {
      entries.push({
        kind: 'expense',
        date,
        amount: roundAmount(meanAmount * (1 + AMOUNT_SPREAD * getDeviation())),
        categoryId,
        paymentMethodId,
        accountId: accounts[paymentMethodId].id,
        purpose: 'living',
        note: localize(english, japanese),
        receiptId: null,
        ...overrides,
      });
      const deviationDays = Math.round(
        MAX_DATE_DEVIATION_DAYS * getDeviation(),
      );
      date = addDaysToDate(date, deviationDays - meanIntervalDays);
    }
  }
  return createEntries(transaction, entries);
}
