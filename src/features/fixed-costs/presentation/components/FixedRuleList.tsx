import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Card,
  Entrance,
  LargeAmount,
  SectionHeader,
  SummaryCard,
  SummaryTile,
  Text,
} from '@/components/ui';
import {indexById} from '@/utils/collections';
import {formatSignedYen, formatYen} from '@/utils/money';

import {
  getMonthlyTotal,
  getYearlyTotal,
  groupFixedRules,
  type FixedRuleGroups,
} from '../../domain/fixedRule';
import type {FixedCosts} from '../hooks/useFixedCosts';
import {FixedRuleRow} from './FixedRuleRow';

const GROUP_NAMES = ['expense', 'income', 'paused'] as const;

function TotalsCard({expense, income}: FixedRuleGroups): ReactNode {
  const {t} = useTranslation();
  const isAverage = expense.some(rule => rule.intervalMonths > 1);
  return (
    <SummaryCard>
      <Text variant="label" color="on-inverse-muted">
        {t(isAverage ? 'fixedCosts.monthlyAverage' : 'fixedCosts.monthlyTotal')}
      </Text>
      <LargeAmount amount={getMonthlyTotal(expense)} />
      <View className="mt-3 flex-row flex-wrap gap-2">
        <SummaryTile
          label={t('fixedCosts.yearlyTotal')}
          value={formatYen(getYearlyTotal(expense))}
        />
        {income.length > 0 && (
          <SummaryTile
            label={t('fixedCosts.monthlyIncome')}
            value={formatSignedYen(getMonthlyTotal(income))}
            color="on-inverse-income"
          />
        )}
      </View>
    </SummaryCard>
  );
}

export function FixedRuleList({rules, entryOptions}: FixedCosts): ReactNode {
  const {t} = useTranslation();
  const groups = groupFixedRules(rules);
  const categoriesById = indexById(entryOptions.categories);

  return (
    <Entrance>
      <TotalsCard {...groups} />
      {GROUP_NAMES.filter(name => groups[name].length > 0).map(name => (
        <Fragment key={name}>
          <SectionHeader title={t(`fixedCosts.groups.${name}`)} />
          <Card>
            {groups[name].map(rule => (
              <FixedRuleRow
                key={rule.id}
                rule={rule}
                category={categoriesById.get(rule.categoryId)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
    </Entrance>
  );
}
