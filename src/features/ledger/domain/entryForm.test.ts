import {buildExpense, buildIncome, TODAY} from '@test/factories';

import {changeKind} from './entry';
import {applyPreset, createEntryFormSchema} from './entryForm';

describe('createEntryFormSchema', () => {
  const schema = createEntryFormSchema(TODAY);

  it('evaluates the amount', () => {
    expect(schema.parse(buildExpense({amount: '980+220'})).amount).toBe(1_200);
  });

  it.each([
    [{amount: ''}, 'validation.amountRequired'],
    [{amount: '100−100'}, 'validation.amountTooSmall'],
    [{amount: '999999999+1'}, 'validation.amountTooLarge'],
    [{categoryId: null}, 'validation.categoryRequired'],
    [{date: '2028-01-20'}, 'validation.dateTooLate'],
  ])('rejects %j', (overrides, expected) => {
    const {error} = schema.safeParse(
      buildExpense({amount: '800', ...overrides}),
    );

    expect(error.issues.map(issue => issue.message)).toEqual([expected]);
  });
});

describe('changeKind', () => {
  it('keeps the category and purpose of an expense that becomes a refund', () => {
    expect(
      changeKind(buildExpense({purpose: 'business'}), 'refund'),
    ).toMatchObject({categoryId: 'food', purpose: 'business'});
  });

  it('clears the category and purpose of an expense that becomes income', () => {
    expect(changeKind(buildExpense(), 'income')).toMatchObject({
      categoryId: null,
      purpose: null,
    });
  });

  it('marks income that becomes an expense as a living cost', () => {
    expect(changeKind(buildIncome(), 'expense').purpose).toBe('living');
  });
});

describe('applyPreset', () => {
  const values = buildExpense({
    amount: '500',
    date: '2027-01-05',
    receiptId: 'receipt',
  });

  it('keeps the date and the receipt', () => {
    expect(applyPreset(values, buildIncome())).toMatchObject({
      date: '2027-01-05',
      receiptId: 'receipt',
    });
  });

  it('keeps the typed amount when the preset has none', () => {
    expect(applyPreset(values, buildIncome({amount: null})).amount).toBe('500');
  });
});
