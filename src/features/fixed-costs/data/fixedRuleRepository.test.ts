import {deleteEntry, updateEntry} from '@/features/ledger/data/entryRepository';
import {
  buildFixedRule,
  createBankAndWallet,
  getBalancesByName,
  listEntryValues,
} from '@test/accountHelpers';
import {createTestDatabase} from '@test/createTestDatabase';
import {buildExpense} from '@test/factories';

import {
  createFixedRule,
  deleteFixedRule,
  listFixedRules,
  postDueEntries,
  updateFixedRule,
} from './fixedRuleRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Returns the id of a rule that posts ¥8,000 on the 10th from January 2027. */
async function createRent(today, overrides) {
  await createFixedRule(database, buildFixedRule(overrides), today);
  const [rule] = await listFixedRules(database);
  return rule.id;
}

it('copies the rule into its entry', async () => {
  const ruleId = await createRent('2027-01-10', {purpose: 'business'});

  expect(
    await database.selectFrom('entries').selectAll().execute(),
  ).toMatchObject([
    {
      kind: 'expense',
      date: '2027-01-10',
      amount: 8_000,
      categoryId: 'housing',
      paymentMethodId: 'bankTransfer',
      purpose: 'business',
      note: 'Rent',
      fixedRuleId: ruleId,
      fixedMonth: '2027-01',
    },
  ]);
});

it('raises the account of an income rule', async () => {
  const {bank} = await createBankAndWallet(database);

  await createRent('2027-02-10', {
    kind: 'income',
    categoryId: 'salary',
    purpose: null,
    accountId: bank.id,
  });

  expect(await getBalancesByName(database)).toMatchObject({Bank: 116_000});
});

it('does not post a deleted entry again', async () => {
  await createRent('2027-01-10');
  const [entryId] = await listEntryValues(database, 'id');
  await deleteEntry(database, entryId);

  await postDueEntries(database, '2027-01-31');

  expect(await listEntryValues(database, 'date')).toEqual([]);
});

it('does not post a moved entry again', async () => {
  await createRent('2027-01-10');
  const [entryId] = await listEntryValues(database, 'id');
  await updateEntry(database, entryId, buildExpense({date: '2026-12-28'}));

  await postDueEntries(database, '2027-01-31');

  expect(await listEntryValues(database, 'date')).toEqual(['2026-12-28']);
});

it('posts each month once when two transactions start together', async () => {
  await createRent('2027-01-01');
  const postInTransaction = () =>
    database
      .transaction()
      .execute(transaction => postDueEntries(transaction, '2027-02-10'));

  await Promise.all([postInTransaction(), postInTransaction()]);

  expect(await listEntryValues(database, 'fixedMonth')).toEqual([
    '2027-01',
    '2027-02',
  ]);
});

it('never posts the months between pausing and resuming', async () => {
  const ruleId = await createRent('2027-03-10');
  await updateFixedRule(
    database,
    ruleId,
    buildFixedRule({isActive: false}),
    '2027-03-20',
  );
  await postDueEntries(database, '2027-06-30');

  await updateFixedRule(database, ruleId, buildFixedRule(), '2027-09-01');
  await postDueEntries(database, '2027-09-30');

  expect(await listEntryValues(database, 'fixedMonth')).toEqual([
    '2027-01',
    '2027-02',
    '2027-03',
    '2027-09',
  ]);
});

it('posts a due entry before pausing', async () => {
  const ruleId = await createRent('2027-01-01');

  await updateFixedRule(
    database,
    ruleId,
    buildFixedRule({isActive: false}),
    '2027-01-10',
  );

  expect(await listEntryValues(database, 'date')).toEqual(['2027-01-10']);
});

it('applies a new amount to later entries only', async () => {
  const ruleId = await createRent('2027-01-10');

  await updateFixedRule(
    database,
    ruleId,
    buildFixedRule({amount: 9_000}),
    '2027-01-20',
  );
  await postDueEntries(database, '2027-02-10');

  expect(await listEntryValues(database, 'amount')).toEqual([8_000, 9_000]);
});

it('keeps the posted entries of a deleted rule', async () => {
  const ruleId = await createRent('2027-01-10');
  const selectEntry = () =>
    database.selectFrom('entries').selectAll().executeTakeFirst();
  const entry = await selectEntry();

  await deleteFixedRule(database, ruleId);

  expect(await selectEntry()).toEqual({...entry, fixedRuleId: null});
});
