import fc from 'fast-check';

import {createTestDatabase} from '@test/createTestDatabase';
import {TODAY} from '@test/factories';
import {
  GROCERY_RECEIPT,
  selectRows,
  toRecognizedText,
} from '@test/receiptFixtures';

import {createReceiptReading, EMPTY_READING} from '../domain/receiptReading';
import {buildReviewChanges} from '../domain/review/buildReviewChanges';
import {
  createReviewDraft,
  createReviewSchema,
} from '../domain/review/reviewDraft';
import {getReviewContext, saveReviewChanges} from './reviewRepository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Reads `text`, applies `lineEdits` to every line and the other edits to the form, and saves. */
async function saveReceipt(
  text,
  {lineEdits, imageFileName = 'receipt.jpg', ...edits} = {},
) {
  const context = await getReviewContext(database);
  const reading =
    createReceiptReading(toRecognizedText(text), TODAY) ?? EMPTY_READING;
  const draft = createReviewDraft(reading, {
    ...context,
    lastPaymentMethodId: null,
    today: TODAY,
  });
  const lines = draft.lines.map(line => ({...line, ...lineEdits}));
  const review = createReviewSchema(TODAY).parse({...draft, lines, ...edits});
  const changes = buildReviewChanges(
    review,
    {imageFileName, rawText: reading.rawText},
    context,
  );
  await saveReviewChanges(database, changes);
  return changes;
}

it('links the expense and the fridge item to the receipt', async () => {
  await saveReceipt('牛乳 ¥238\n合計 ¥238');

  const [{id: receiptId}] = await selectRows(database, 'receipts', ['id']);
  expect(await selectRows(database, 'entries', ['receiptId'])).toEqual([
    {receiptId},
  ]);
  expect(await selectRows(database, 'fridgeItems', ['receiptId'])).toEqual([
    {receiptId},
  ]);
});

it('stores no receipt for a review without a photo', async () => {
  await saveReceipt('', {imageFileName: null, total: '500'});

  expect(
    await selectRows(database, 'entries', ['amount', 'receiptId']),
  ).toEqual([{amount: 500, receiptId: null}]);
});

it('prices a fridge item after its discount and added tax', async () => {
  await saveReceipt('牛乳 ¥300\n値引 -100\n小計 ¥200\n外税8% ¥16\n合計 ¥216');

  expect(await selectRows(database, 'fridgeItems', ['price'])).toEqual([
    {price: 216},
  ]);
});

it('limits a fridge price to the total', async () => {
  await saveReceipt('牛乳 ¥238\n合計 ¥238', {lineEdits: {amount: 92_380}});

  expect(await selectRows(database, 'fridgeItems', ['price'])).toEqual([
    {price: 238},
  ]);
});

it('leaves a line without an amount unpriced in the fridge', async () => {
  await saveReceipt('牛乳 ¥238\n合計 ¥238', {lineEdits: {amount: null}});

  expect(await selectRows(database, 'fridgeItems', ['price'])).toEqual([
    {price: null},
  ]);
});

it('stores no correction for an unedited receipt', async () => {
  await saveReceipt(GROCERY_RECEIPT);

  expect(await selectRows(database, 'shelfLifeRules', ['keyword'])).toEqual([]);
});

it.each([
  ['モグモグン', {isFoodOverride: true}, [{bestBefore: '2027-01-26'}]],
  ['牛乳', {isFoodOverride: false}, []],
  ['牛乳', {bestBeforeOverride: '2027-01-30'}, [{bestBefore: '2027-01-30'}]],
])(
  'applies the correction of %s to %j next time',
  async (name, lineEdits, expected) => {
    const text = `${name} ¥238\n合計 ¥238`;
    await saveReceipt(text, {lineEdits});

    const {fridgeItems} = await saveReceipt(text);

    expect(fridgeItems).toMatchObject(expected);
  },
);

it('saves a receipt with arbitrary store and item names', async () => {
  const nameArbitrary = fc.string({
    unit: fc.constantFrom(...'牛乳あｱA1 *%_\'"\\\0\t𠮷㍿', '\ud83d'),
    maxLength: 90,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(
      nameArbitrary,
      nameArbitrary,
      async (storeName, itemName) => {
        const text = `${storeName}\n${itemName} ¥100\n${itemName} ¥100\n合計 ¥200`;
        await saveReceipt(text, {
          total: '200',
          lineEdits: {isFoodOverride: true},
        });
      },
    ),
    {seed: 6, numRuns: 40},
  );

  expect(await selectRows(database, 'entries', ['id'])).toHaveLength(40);
}, 30_000);
