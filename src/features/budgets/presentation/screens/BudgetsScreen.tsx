import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  MonthSwitcher,
  QueryContent,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import {useCurrentMonth} from '@/providers/useLedgerMonth';
import type {IsoMonth} from '@/utils/dates';

import type {CategoryBudget} from '../../domain/budget';
import {BudgetList} from '../components/BudgetList';
import {BudgetSheet} from '../components/BudgetSheet';
import {useCategoryBudgets} from '../hooks/useCategoryBudgets';

type BudgetsScreenProps = StaticScreenProps<{month: IsoMonth} | undefined>;

export function BudgetsScreen({route}: BudgetsScreenProps): ReactNode {
  const {t} = useTranslation();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const [editedBudget, setEditedBudget] = useState<CategoryBudget | null>(null);
  const query = useCategoryBudgets(month);

  return (
    <Screen header={<ScreenHeader title={t('budgets.title')} />}>
      <MonthSwitcher
        month={month}
        className="mb-2 justify-center"
        onChange={setMonth}
      />
      <QueryContent query={query}>
        {categoryBudgets => (
          <BudgetList
            categoryBudgets={categoryBudgets}
            onEdit={setEditedBudget}
          />
        )}
      </QueryContent>
      {editedBudget && (
        <BudgetSheet
          month={month}
          categoryBudget={editedBudget}
          onClose={() => setEditedBudget(null)}
        />
      )}
    </Screen>
  );
}
