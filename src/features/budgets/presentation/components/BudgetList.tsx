import {useNavigation} from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import {getCategoryName} from '@/i18n/recordNames';

import {hasBudget, type CategoryBudget} from '../../domain/budget';
import {BudgetRow} from './BudgetRow';
import {BudgetTotalCard} from './BudgetTotalCard';
import {UnbudgetedRow} from './UnbudgetedRow';

interface BudgetListProps {
  categoryBudgets: readonly CategoryBudget[];
  onEdit(categoryBudget: CategoryBudget): void;
}

export function BudgetList({
  categoryBudgets,
  onEdit,
}: BudgetListProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const budgetedRows = categoryBudgets.filter(hasBudget);
  const unbudgetedRows = categoryBudgets.filter(row => !hasBudget(row));
  const [firstRow] = categoryBudgets;

  return (
    <>
      {budgetedRows.length > 0 ? (
        <>
          <BudgetTotalCard budgets={budgetedRows} />
          <SectionHeader title={t('budgets.budgetedSection')} />
          <Card className="py-1">
            {budgetedRows.map(row => (
              <BudgetRow
                key={row.category.id}
                progress={row}
                onPress={() => onEdit(row)}
              />
            ))}
          </Card>
        </>
      ) : (
        <EmptyState
          emoji="target"
          title={t('budgets.emptyTitle')}
          message={t('budgets.emptyMessage')}>
          {firstRow && (
            <Button
              label={t('budgets.startWith', {
                name: getCategoryName(firstRow.category, t),
              })}
              onPress={() => onEdit(firstRow)}
            />
          )}
        </EmptyState>
      )}

      <Card className="mt-3">
        <ListRow
          title={t('settings.fixedCosts')}
          subtitle={t('budgets.fixedCostsHint')}
          leading={<IconTile icon={Repeat} />}
          hasChevron
          onPress={() => navigate('FixedCosts')}
        />
      </Card>

      {unbudgetedRows.length > 0 && (
        <>
          <SectionHeader title={t('budgets.unbudgetedSection')} />
          <Card className="py-1">
            {unbudgetedRows.map(row => (
              <UnbudgetedRow
                key={row.category.id}
                categoryBudget={row}
                onPress={() => onEdit(row)}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
