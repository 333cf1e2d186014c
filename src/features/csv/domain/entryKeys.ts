import type {Entry} from '@/features/ledger/domain/entry';

import {hashText} from './hashText';

/** Matches the line break in a note, which editors rewrite and exports clean. */
const INVISIBLE_CHARACTER_PATTERN = /[\s\p{Cc}]/gu;

/** The texts by which two entries are compared, from the most exact to the least. */
export interface EntryKeys {
  /** The row as its file wrote it. A stored entry keeps it through remapping and edits. */
  fingerprint: string | null;
  /** The content with its category and payment method. */
  fullKey: string;
  /** The content alone. Null turns this comparison off. */
  contentKey: string | null;
}

export function buildContentKey(
  {
    date,
    kind,
    amount,
    purpose,
  }: Pick<Entry, 'date' | 'kind' | 'amount' | 'purpose'>,
  normalizedNote: string,
): string {
  return [
    date,
    kind,
    amount,
    purpose,
    normalizedNote.replace(INVISIBLE_CHARACTER_PATTERN, ''),
  ].join('\n');
}

export function buildFullKey(
  contentKey: string,
  canonicalNames: string[],
): string {
  return [contentKey, ...canonicalNames].join('\n');
}

/** The prefix confines hash collisions to rows with the same date and amount. */
export function buildFingerprint(
  {date, amount}: Pick<Entry, 'date' | 'amount'>,
  fullKey: string,
): string {
  return [date, amount, hashText(fullKey).toString(16)].join(':');
}
