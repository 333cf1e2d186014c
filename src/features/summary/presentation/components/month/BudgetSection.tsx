import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, EmojiCircle, ListRow, SectionHeader} from '@/components/ui';
import {BudgetRow} from '@/features/budgets/presentation/components/BudgetRow';

import type {MonthSummary} from '../../../domain/monthSummary';
import {CardFooterButton} from '../CardFooterButton';

interface BudgetSectionProps {
  summary: MonthSummary;
  onPressCategory(categoryId: string): void;
}

export function BudgetSection({
  summary: {scope, budgets},
  onPressCategory,
}: BudgetSectionProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const openBudgets = (): void => navigate('Budgets', {month: scope.month});

  return (
    <>
      <SectionHeader
        title={t('budgets.title')}
        trailing={scope.purpose && t('summary.includesBusiness')}
      />
      {budgets.length > 0 ? (
        <Card className="pt-1">
          {budgets.map(progress => (
            <BudgetRow
              key={progress.category.id}
              progress={progress}
              onPress={() => onPressCategory(progress.category.id)}
            />
          ))}
          <CardFooterButton
            label={t('summary.editBudgets')}
            icon={ChevronRight}
            onPress={openBudgets}
          />
        </Card>
      ) : (
        <Card>
          <ListRow
            title={t('summary.setBudget')}
            subtitle={t('summary.setBudgetHint')}
            leading={<EmojiCircle name="target" color="teal" />}
            hasChevron
            onPress={openBudgets}
          />
        </Card>
      )}
    </>
  );
}
