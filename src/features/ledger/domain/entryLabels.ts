import type {TFunction} from 'i18next';

import {getCategoryName, getPaymentMethodName} from '@/i18n/recordNames';
import {formatSignedYen, formatYen} from '@/utils/money';

import {getCategoryKind, type Entry} from './entry';
import type {ListedEntry} from './entryList';

export type EntryBadge = 'refund' | 'business' | 'fixed' | 'recurring';

interface EntryLabels {
  title: string;
  subtitle: string;
  badges: EntryBadge[];
  /** Everything that the row shows as text or as an icon. */
  accessibilityLabel: string;
}

/** A refund is negative spending, so the rows of a day add up to its total. */
export function formatEntryAmount({
  kind,
  amount,
}: Pick<Entry, 'kind' | 'amount'>): string {
  if (kind === 'expense') return formatYen(amount);
  return formatSignedYen(kind === 'refund' ? -amount : amount);
}

function listBadges({kind, purpose, fixedMonth}: ListedEntry): EntryBadge[] {
  const badges: EntryBadge[] = [];
  if (kind === 'refund') badges.push('refund');
  if (kind === 'businessIncome' || purpose === 'business')
    badges.push('business');
  if (fixedMonth !== null) {
    badges.push(getCategoryKind(kind) === 'income' ? 'recurring' : 'fixed');
  }
  return badges;
}

export function getEntryLabels(entry: ListedEntry, t: TFunction): EntryLabels {
  const categoryName = getCategoryName(
    {name: entry.categoryName, defaultKey: entry.categoryDefaultKey},
    t,
  );
  const paymentMethodName = getPaymentMethodName(
    {name: entry.paymentMethodName, defaultKey: entry.paymentMethodDefaultKey},
    t,
  );
  const title = entry.note || entry.storeName || categoryName;
  const details =
    title === categoryName
      ? [paymentMethodName]
      : [categoryName, paymentMethodName];
  const badges = listBadges(entry);

  return {
    title,
    // A badge leaves room for one name, and the icon already shows the category.
    subtitle:
      badges.length > 0
        ? paymentMethodName
        : details.join(t('common.separator')),
    badges,
    accessibilityLabel: [
      title,
      formatEntryAmount(entry),
      ...details,
      ...badges.map(badge => t(`ledger.badges.${badge}`)),
      ...(entry.receiptId === null ? [] : [t('ledger.hasReceipt')]),
    ].join(', '),
  };
}
