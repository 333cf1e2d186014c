import fc from 'fast-check';

import {ENTRY_KINDS} from '@/database/enums';
import {listAccountSummaries} from '@/features/accounts/data/accountRepository';
import {FIXED_RULE_KINDS} from '@/features/fixed-costs/domain/fixedRuleDraft';

import {createTestDatabase} from '../createTestDatabase';
import {
  buildDate,
  createModel,
  getExpectedBalance,
  getToday,
} from './balanceModel';
import {OPERATIONS} from './balanceOperations';

const RUN_OPTIONS = {seed: 20_270_119, numRuns: 150};
const TIMEOUT_MS = 120_000;

const INITIAL_STEPS = [100_000, 10_000, -30_000].map(balance => ({
  operation: 'createAccount',
  balance,
}));

const stepArbitrary = fc.record({
  operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  accountIndex: fc.nat(50),
  recordIndex: fc.nat(50),
  kind: fc.constantFrom(...ENTRY_KINDS),
  ruleKind: fc.constantFrom(...FIXED_RULE_KINDS),
  amount: fc.integer({min: 1, max: 999_999_999}),
  balance: fc.integer({min: -999_999_999, max: 999_999_999}),
  date: fc
    .tuple(fc.integer({min: -3, max: 9}), fc.integer({min: 1, max: 31}))
    .map(([monthIndex, day]) => buildDate(monthIndex, day)),
  monthOffset: fc.integer({min: -3, max: 3}),
  dayOfMonth: fc.integer({min: 1, max: 31}),
  intervalMonths: fc.constantFrom(1, 2, 3, 6, 12),
  isActive: fc.boolean(),
  isUndone: fc.boolean(),
});

async function expectModelBalances(database, model) {
  const today = getToday(model);
  expect(await listAccountSummaries(database, today)).toMatchObject(
    model.accounts.map(account => ({
      id: account.id,
      balance: getExpectedBalance(model, account),
      balanceToday: getExpectedBalance(model, account, today),
    })),
  );
}

async function runSteps(steps) {
  const database = await createTestDatabase();
  const model = createModel();
  for (const [index, step] of [...INITIAL_STEPS, ...steps].entries()) {
    await OPERATIONS[step.operation](database, model, {
      ...step,
      name: `Step ${index}`,
    });
    await expectModelBalances(database, model);
  }
  await database.destroy();
}

it(
  'keeps every balance equal to the model after each operation',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 80,
      size: 'max',
    });

    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), RUN_OPTIONS);
  },
  TIMEOUT_MS,
);
