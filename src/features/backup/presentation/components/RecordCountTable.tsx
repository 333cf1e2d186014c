import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Emoji, Text} from '@/components/ui';
import type {EmojiName} from '@/theme/emoji';
import {formatInteger} from '@/utils/money';

import type {RecordCounts, TableName} from '../../domain/backup';

/** In display order. */
const TABLE_EMOJI: Record<TableName, EmojiName> = {
  entries: 'ledger',
  receipts: 'receipt',
  accounts: 'bank',
  fridgeItems: 'carrot',
  shoppingItems: 'shoppingCart',
  fixedRules: 'calendar',
  budgets: 'target',
  presets: 'bookmark',
  staples: 'star',
  categories: 'apple',
  paymentMethods: 'creditCard',
  accountMoves: 'coin',
  businessShares: 'briefcase',
  shelfLifeRules: 'cannedFood',
};

const DISPLAYED_TABLES = Object.keys(TABLE_EMOJI) as TableName[];

/** Its width aligns the column before it, and holds `50,000` in large text. */
const LAST_COLUMN_CLASSES = 'min-w-[24%] text-right';

interface CountRowProps {
  table: TableName;
  storedCount: number;
  backupCount?: number;
}

function CountRow({table, storedCount, backupCount}: CountRowProps): ReactNode {
  const {t} = useTranslation();
  const label = t(`backup.tables.${table}`);
  const isComparison = backupCount !== undefined;
  const accessibilityLabel = isComparison
    ? t('restore.countComparison', {label, storedCount, backupCount})
    : t('common.labelWithValue', {label, value: storedCount});

  return (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      className="min-h-10 flex-row items-center gap-2 px-3.5 py-1">
      <Emoji name={TABLE_EMOJI[table]} />
      <Text className="flex-1">{label}</Text>
      {isComparison && <Text color="muted">{formatInteger(storedCount)}</Text>}
      <Text variant="bodyStrong" className={LAST_COLUMN_CLASSES}>
        {formatInteger(backupCount ?? storedCount)}
      </Text>
    </View>
  );
}

interface RecordCountTableProps {
  storedCounts: RecordCounts;
  /** Adds a second column. */
  backupCounts?: RecordCounts;
}

/** Lists the entries, and every other kind of record that exists. */
export function RecordCountTable({
  storedCounts,
  backupCounts,
}: RecordCountTableProps): ReactNode {
  const {t} = useTranslation();
  const tables = DISPLAYED_TABLES.filter(
    table =>
      table === 'entries' ||
      storedCounts[table] > 0 ||
      (backupCounts?.[table] ?? 0) > 0,
  );

  return (
    <Card className="py-1.5">
      {backupCounts && (
        <View
          aria-hidden
          className="mb-1 flex-row justify-end gap-2 border-b border-border px-3.5 pb-2 pt-1">
          <Text variant="captionStrong" color="muted">
            {t('restore.storedColumn')}
          </Text>
          <Text
            variant="captionStrong"
            color="primary"
            className={LAST_COLUMN_CLASSES}>
            {t('restore.backupColumn')}
          </Text>
        </View>
      )}
      {tables.map(table => (
        <CountRow
          key={table}
          table={table}
          storedCount={storedCounts[table]}
          backupCount={backupCounts?.[table]}
        />
      ))}
    </Card>
  );
}
