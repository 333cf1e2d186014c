import {getEntryOptions} from '@/features/ledger/data/entryOptionsRepository';
import {createEntry} from '@/features/ledger/data/entryRepository';
import {selectPayment} from '@/features/ledger/domain/entryOptions';
import {storeReceiptImage} from '@/features/receipts/data/receiptImages';
import {createReceipt} from '@/features/receipts/data/receiptRepository';
import type {ReceiptLine} from '@/features/receipts/domain/receipt';
import {addDaysToDate} from '@/utils/dates';

import type {SampleContext} from './sampleContext';

export const SAMPLE_RECEIPT_AGE_DAYS = 3;
const STORE_NAME = 'スーパーこもれび';
const TOTAL = 1_580;

const LINES: ReceiptLine[] = [
  {text: '牛乳', amount: 238, isFood: true},
  {text: 'たまご', amount: 268, isFood: true},
  {text: '豚こま切れ', amount: 498, isFood: true},
  {text: 'ほうれん草', amount: 178, isFood: true},
  {text: '台所用洗剤', amount: 398, isFood: false},
];

/** Adds one expense with the sample receipt's lines and the image at `imagePath`. */
export async function addSampleReceipt(
  {transaction, services, today}: SampleContext,
  imagePath: string,
): Promise<void> {
  const date = addDaysToDate(today, -SAMPLE_RECEIPT_AGE_DAYS);
  const receiptId = await createReceipt(transaction, {
    imageFileName: await storeReceiptImage(services, imagePath),
    storeName: STORE_NAME,
    date,
    total: TOTAL,
    rawText: LINES.map(({text, amount}) => `${text} ¥${amount}`).join('\n'),
    lines: LINES,
  });
  await createEntry(transaction, {
    ...selectPayment(await getEntryOptions(transaction), 'cash'),
    kind: 'expense',
    date,
    amount: TOTAL,
    categoryId: 'food',
    purpose: 'living',
    note: STORE_NAME,
    receiptId,
  });
}
