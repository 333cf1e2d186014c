import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {EmojiCircle, Icon, ListRow} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import {formatYen} from '@/utils/money';

import type {CategoryBudget} from '../../domain/budget';

interface UnbudgetedRowProps {
  categoryBudget: CategoryBudget;
  onPress(): void;
}

export function UnbudgetedRow({
  categoryBudget: {category, averageSpending},
  onPress,
}: UnbudgetedRowProps): ReactNode {
  const {t} = useTranslation();
  return (
    <ListRow
      title={getCategoryName(category, t)}
      subtitle={
        averageSpending !== null &&
        t('budgets.averageAmount', {amount: formatYen(averageSpending)})
      }
      leading={<EmojiCircle name={category.icon} color={category.color} />}
      trailing={<Icon icon={Plus} color="primary" />}
      onPress={onPress}
    />
  );
}
