import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Badge,
  CardSegment,
  EmojiCircle,
  Icon,
  ListRow,
  SwipeToDelete,
  Text,
  type BadgeColor,
} from '@/components/ui';

import {getEntryLabels, type EntryBadge} from '../../domain/entryLabels';
import type {ListedEntry} from '../../domain/entryList';
import {EntryAmount} from './EntryAmount';

const BADGE_COLORS: Record<EntryBadge, BadgeColor> = {
  refund: 'primary',
  business: 'business',
  fixed: 'muted',
  recurring: 'muted',
};

interface EntryRowProps {
  entry: ListedEntry;
  isFirst: boolean;
  isLast: boolean;
  onOpen(entryId: string): void;
  onDelete(entryId: string): Promise<unknown>;
}

export const EntryRow = memo(function EntryRow({
  entry,
  isFirst,
  isLast,
  onOpen,
  onDelete,
}: EntryRowProps): ReactNode {
  const {t} = useTranslation();
  const {title, subtitle, badges, accessibilityLabel} = getEntryLabels(
    entry,
    t,
  );

  const details = (
    <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
      <View className="max-w-full flex-row items-center gap-1.5">
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          className="shrink">
          {subtitle}
        </Text>
        {entry.receiptId !== null && (
          <Icon icon={ReceiptText} color="muted" size={13} />
        )}
      </View>
      {badges.map(badge => (
        <Badge
          key={badge}
          label={t(`ledger.badges.${badge}`)}
          color={BADGE_COLORS[badge]}
        />
      ))}
    </View>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeToDelete itemId={entry.id} onDelete={() => onDelete(entry.id)}>
        {accessibilityProps => (
          <ListRow
            aria-label={accessibilityLabel}
            title={title}
            subtitle={details}
            leading={<EmojiCircle name={entry.icon} color={entry.color} />}
            trailing={<EntryAmount kind={entry.kind} amount={entry.amount} />}
            onPress={() => onOpen(entry.id)}
            {...accessibilityProps}
          />
        )}
      </SwipeToDelete>
    </CardSegment>
  );
});
