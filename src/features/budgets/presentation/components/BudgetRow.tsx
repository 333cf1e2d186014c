import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Badge,
  EmojiCircle,
  ProgressBar,
  Text,
  Touchable,
  type BadgeColor,
} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';
import type {ColorToken} from '@/theme/tokens';
import {formatInteger, formatYen} from '@/utils/money';

import type {BudgetedCategory} from '../../domain/budget';
import {
  getBudgetLevel,
  getBudgetPercentage,
  type BudgetLevel,
} from '../../domain/budgetLevel';

const LEVEL_COLORS: Record<BudgetLevel, {badge: BadgeColor; bar: ColorToken}> =
  {
    normal: {badge: 'primary', bar: 'primary'},
    warning: {badge: 'amber', bar: 'amber-accent'},
    exceeded: {badge: 'red', bar: 'red-accent'},
  };

interface BudgetRowProps {
  progress: BudgetedCategory;
  onPress(): void;
}

export function BudgetRow({
  progress: {category, budget, spending},
  onPress,
}: BudgetRowProps): ReactNode {
  const {t} = useTranslation();
  const name = getCategoryName(category, t);
  const level = getBudgetLevel(spending, budget);
  const percentage = `${formatInteger(getBudgetPercentage(spending, budget))}%`;
  const amounts = {spending: formatYen(spending), budget: formatYen(budget)};
  const remainder = t(
    level === 'exceeded' ? 'budgets.amountOver' : 'budgets.amountLeft',
    {
      amount: formatYen(Math.abs(budget - spending)),
    },
  );

  return (
    <Touchable
      aria-label={t('budgets.rowLabel', {
        name,
        percentage,
        remainder,
        ...amounts,
      })}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
      onPress={onPress}>
      <EmojiCircle name={category.icon} color={category.color} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          <Badge label={percentage} color={LEVEL_COLORS[level].badge} />
        </View>
        <ProgressBar
          label={name}
          ratio={spending / budget}
          color={LEVEL_COLORS[level].bar}
        />
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <Text variant="caption" color="muted">
            {amounts.spending} / {amounts.budget}
          </Text>
          <Text
            variant="caption"
            color={level === 'exceeded' ? 'red' : 'muted'}>
            {remainder}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
