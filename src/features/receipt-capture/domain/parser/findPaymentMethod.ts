import {toLabelKey} from './rows/classifyRow';
import {
  CARD_PATTERN,
  E_MONEY_PATTERN,
  VOUCHER_PATTERN,
} from './rows/labelPatterns';
import {hasPrice, type Row} from './rows/row';
import type {ReceiptPaymentMethodKey} from './types';

/** Matches `売上票` in `クレジット売上票`. */
const SLIP_TITLE_PATTERN =
  /(?:売上|買上げ?)伝?票|支払(?:票|明細|方法)|利用(?:票|明細)/;

function getCashlessMethod(row: Row): ReceiptPaymentMethodKey | null {
  const labelKey = toLabelKey(row.label);
  if (VOUCHER_PATTERN.test(labelKey)) return null;
  if (E_MONEY_PATTERN.test(labelKey)) return 'eMoney';
  return CARD_PATTERN.test(labelKey) ? 'card' : null;
}

function getLargestAmount(rows: Row[]): number {
  return rows
    .filter(hasPrice)
    .reduce((maximum, row) => Math.max(maximum, row.price.amount), 0);
}

/**
 * Only payment rows and slip titles count, because advertisements and point
 * summaries name payment brands too. A split payment takes its larger part.
 */
export function findPaymentMethod(rows: Row[]): ReceiptPaymentMethodKey | null {
  const cashlessRows = rows
    .filter(row => row.kind === 'payment' || SLIP_TITLE_PATTERN.test(row.text))
    .filter(row => row.price?.amount !== 0 && getCashlessMethod(row) !== null);
  const cashlessAmount = getLargestAmount(cashlessRows);
  const cashlessRow =
    cashlessRows.find(row => row.price?.amount === cashlessAmount) ??
    cashlessRows[0];

  const tenderedRows = rows.filter(
    row => row.kind === 'tendered' && row.price?.amount !== 0,
  );
  const change = getLargestAmount(rows.filter(row => row.kind === 'change'));
  const cashAmount = getLargestAmount(tenderedRows) - change;

  const isMostlyCashless = cashlessAmount >= cashAmount;
  if (cashlessRow && isMostlyCashless) return getCashlessMethod(cashlessRow);
  return tenderedRows.length > 0 || change > 0 ? 'cash' : null;
}
