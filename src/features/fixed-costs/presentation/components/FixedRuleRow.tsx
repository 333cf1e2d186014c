import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, EmojiCircle, ListRow, Text} from '@/components/ui';
import type {Category} from '@/features/categories/domain/category';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatSignedYen, formatYen} from '@/utils/money';

import type {FixedRule} from '../../domain/fixedRule';
import {getNextDate} from '../../domain/schedule';
import {formatInterval} from '../../domain/scheduleLabels';

interface FixedRuleRowProps {
  rule: FixedRule;
  category: Category | undefined;
}

export function FixedRuleRow({rule, category}: FixedRuleRowProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate} = useDateFormatter();
  const isExpense = rule.kind === 'expense';
  const isBusiness =
    rule.kind === 'businessIncome' || rule.purpose === 'business';

  return (
    <ListRow
      title={rule.name}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Text variant="caption" color="muted">
            {formatInterval(rule.intervalMonths, t)}
          </Text>
          {isBusiness && (
            <Badge label={t('purposes.business')} color="business" />
          )}
        </View>
      }
      leading={
        category && <EmojiCircle name={category.icon} color={category.color} />
      }
      trailing={
        <View className="items-end">
          <Text variant="bodyStrong" color={isExpense ? 'text' : 'income'}>
            {isExpense ? formatYen(rule.amount) : formatSignedYen(rule.amount)}
          </Text>
          {rule.isActive && (
            <Text variant="caption" color="muted">
              {t('fixedCosts.nextDate', {date: formatDate(getNextDate(rule))})}
            </Text>
          )}
        </View>
      }
      onPress={() => navigate('FixedRuleForm', {ruleId: rule.id})}
    />
  );
}
