import type {IsoDate} from '../../../../utils/dates';

export type ReceiptPaymentMethodKey = 'cash' | 'card' | 'eMoney';

export interface ParsedReceiptLine {
  /** The item name, without product codes and tax marks. */
  text: string;
  /** As printed for the whole quantity, before discounts. */
  amount: number;
  quantity: number;
  /** The sum of the discounts printed under this item, 0 or positive. */
  discount: number;
  /**
   * After discounts, plus the item's share of added tax; 0 for a free item. When
   * the items account for the total, these amounts sum to it exactly.
   */
  paidAmount: number;
  /** Also true without a readable mark when the whole receipt is taxed at the reduced rate. */
  hasReducedTaxMark: boolean;
}

export interface ParsedReceipt {
  storeName: string | null;
  date: IsoDate | null;
  total: number | null;
  /** False when the user should check `total` against the image. */
  isTotalConfident: boolean;
  paymentMethodKey: ReceiptPaymentMethodKey | null;
  lines: ParsedReceiptLine[];
}
