import type {TFunction} from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scale from 'lucide-react-native/icons/scale';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, EmojiCircle, ListRow, Text} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {formatSignedYen, formatYen} from '@/utils/money';

import {
  isRefund,
  type Movement,
  type MovementOrigin,
} from '../../domain/movement';
import {MovementIcon} from './MovementIcon';

function describeOrigin({origin, amount}: Movement, t: TFunction): string {
  switch (origin.type) {
    case 'entry':
      return getCategoryName(origin.category, t);
    case 'transfer':
      return t(amount < 0 ? 'transfers.toAccount' : 'transfers.fromAccount', {
        name: origin.otherAccountName,
      });
    case 'adjustment':
      return t('adjustments.title');
  }
}

function OriginIcon({origin}: {origin: MovementOrigin}): ReactNode {
  if (origin.type === 'entry') {
    return (
      <EmojiCircle name={origin.category.icon} color={origin.category.color} />
    );
  }
  return (
    <MovementIcon icon={origin.type === 'transfer' ? ArrowLeftRight : Scale} />
  );
}

interface MovementRowProps {
  movement: Movement;
  onPress(): void;
}

export function MovementRow({movement, onPress}: MovementRowProps): ReactNode {
  const {t} = useTranslation();
  const {amount, runningBalance, memo, origin} = movement;
  const description = describeOrigin(movement, t);
  const refundLabel = isRefund(movement) && t('entryKinds.refund');
  const balanceLabel = t('accounts.balanceWithAmount', {
    amount: formatYen(runningBalance),
  });

  return (
    <ListRow
      aria-label={[
        memo,
        description,
        refundLabel,
        formatSignedYen(amount),
        balanceLabel,
      ]
        .filter(Boolean)
        .join(', ')}
      title={memo || description}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          {memo !== '' && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {description}
            </Text>
          )}
          {refundLabel && <Badge label={refundLabel} color="primary" />}
        </View>
      }
      leading={<OriginIcon origin={origin} />}
      trailing={
        <View className="items-end">
          <Text variant="bodyStrong" color={amount > 0 ? 'income' : 'text'}>
            {formatSignedYen(amount)}
          </Text>
          <Text variant="caption" color="muted">
            {formatYen(runningBalance)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
