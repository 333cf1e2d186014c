import type {DefaultCategoryKey} from '@/database/enums';
import {createFixedRule} from '@/features/fixed-costs/data/fixedRuleRepository';
import type {FixedRuleInput} from '@/features/fixed-costs/domain/fixedRule';
import {getCalendarMonth} from '@/utils/dates';

import type {SampleAccounts, SamplePaymentMethodId} from './accounts';
import type {SampleContext} from './sampleContext';

type SampleRule = [
  englishName: string,
  japaneseName: string,
  categoryId: DefaultCategoryKey,
  paymentMethodId: SamplePaymentMethodId,
  amount: number,
  dayOfMonth: number,
  overrides?: Partial<FixedRuleInput>,
];

// prettier-ignore
const SAMPLE_RULES: SampleRule[] = [
  ['Salary', '給料', 'salary', 'bankTransfer', 268_000, 25, {kind: 'income', purpose: null}],
  ['Website upkeep', 'サイト保守', 'sales', 'bankTransfer', 22_000, 1, {kind: 'businessIncome', purpose: null}],
  ['Rent', '家賃', 'housing', 'bankTransfer', 85_000, 1],
  ['Phone plan', 'スマホ代', 'phone', 'card', 2_980, 18],
  ['Home internet', '光回線', 'phone', 'card', 4_620, 26],
  ['Video streaming', '動画配信', 'leisure', 'card', 1_490, 7],
  ['Design software', 'デザインソフト', 'supplies', 'card', 3_280, 12, {purpose: 'business'}],
  ['Medical insurance', '医療保険', 'taxAndInsurance', 'bankTransfer', 6_400, 27],
  ['Water', '水道代', 'utilities', 'bankTransfer', 4_800, 20, {intervalMonths: 2}],
  ['Gym', 'ジム', 'health', 'card', 7_700, 10, {isActive: false}],
];

/** Creating a rule also posts its entries up to today. */
export async function addSampleFixedRules(
  {transaction, today, startDate, localize}: SampleContext,
  accounts: SampleAccounts,
): Promise<void> {
  for (const [
    english,
    japanese,
    categoryId,
    paymentMethodId,
    amount,
    dayOfMonth,
    overrides,
  ] of SAMPLE_RULES) {
    const input: FixedRuleInput = {
      name: localize(english, japanese),
      kind: 'expense',
      amount,
      categoryId,
      paymentMethodId,
      accountId: accounts[paymentMethodId].id,
      purpose: 'living',
      dayOfMonth,
      intervalMonths: 1,
      startMonth: getCalendarMonth(startDate),
      isActive: true,
      ...overrides,
    };
    await createFixedRule(transaction, input, today);
  }
}
