import {TODAY} from '@test/factories';

import {buildNewTransferDraft, createTransferSchema} from './transfer';

const WALLET = {id: 'wallet', balance: 10_000};
const BANK = {id: 'bank', balance: 100_000};
const CARD = {id: 'card', balance: -5_000};

it.each([
  [{targetAccountId: 'bank'}, 'transfers.sameAccount'],
  [{targetAccountId: null}, 'transfers.accountRequired'],
  [{amount: '-500'}, 'validation.amountTooSmall'],
  [{date: '2028-01-20'}, 'validation.dateTooLate'],
])('rejects %j', (overrides, expectedMessage) => {
  const draft = {
    sourceAccountId: 'bank',
    targetAccountId: 'wallet',
    amount: '500',
    date: TODAY,
    memo: '',
    ...overrides,
  };

  const {error} = createTransferSchema(TODAY).safeParse(draft);

  expect(error.issues).toMatchObject([{message: expectedMessage}]);
});

it('suggests a transfer from the largest balance to the viewed account', () => {
  expect(
    buildNewTransferDraft([WALLET, BANK, CARD], 'card', TODAY),
  ).toMatchObject({sourceAccountId: 'bank', targetAccountId: 'card'});
});

it('suggests the only other account as the target', () => {
  expect(
    buildNewTransferDraft([WALLET, BANK], undefined, TODAY).targetAccountId,
  ).toBe('wallet');
});

it('suggests no target among several candidates', () => {
  expect(
    buildNewTransferDraft([WALLET, BANK, CARD], 'bank', TODAY).targetAccountId,
  ).toBeNull();
});
