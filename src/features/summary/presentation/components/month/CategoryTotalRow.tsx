import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmojiCircle, ListRow, Text} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {CategoryTotal} from '../../../domain/categoryBreakdown';
import {formatShare} from '../../../domain/formatShare';

interface CategoryTotalRowProps {
  total: CategoryTotal;
  previousMonthName: string;
  onPress(): void;
}

export function CategoryTotalRow({
  total: {category, spending, share, change},
  previousMonthName,
  onPress,
}: CategoryTotalRowProps): ReactNode {
  const {t} = useTranslation();
  const changeText =
    change === 0
      ? t('summary.noChange', {month: previousMonthName})
      : t('summary.change', {
          month: previousMonthName,
          amount: formatSignedYen(change),
        });

  return (
    <ListRow
      title={getCategoryName(category, t)}
      subtitle={spending < 0 ? t('summary.netRefund') : formatShare(share)}
      leading={<EmojiCircle name={category.icon} color={category.color} />}
      trailing={
        <View className="max-w-[50%] items-end">
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {formatYen(spending)}
          </Text>
          <Text variant="caption" color="muted" className="text-right">
            {changeText}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
