import type {ReceiptRow} from '@/database/tables';
import {normalizeText} from '@/utils/normalizeText';

export interface ReceiptLine {
  text: string;
  /** As printed, before discounts. */
  amount: number | null;
  isFood: boolean;
}

export interface ReceiptInput extends Omit<
  ReceiptRow,
  'id' | 'lines' | 'searchText'
> {
  lines: readonly ReceiptLine[];
}

/** Line breaks separate the names, so that a search does not match across two of them. */
export function buildReceiptSearchText({
  storeName,
  lines,
}: Pick<ReceiptInput, 'storeName' | 'lines'>): string {
  return normalizeText(
    [storeName ?? '', ...lines.map(line => line.text)].join('\n'),
  );
}
