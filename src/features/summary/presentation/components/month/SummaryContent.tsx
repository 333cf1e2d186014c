import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card, EmojiCircle, ListRow, Touchable} from '@/components/ui';
import type {EntryFilter} from '@/features/ledger/domain/entryFilter';
import {toFilterPeriod} from '@/features/ledger/domain/filterPeriod';

import type {MonthSummary} from '../../../domain/monthSummary';
import {FoodLossCard} from '../food-loss/FoodLossCard';
import {BudgetSection} from './BudgetSection';
import {CategoryCard} from './CategoryCard';
import {NoSpendingState} from './NoSpendingState';
import {PaymentMethodSection} from './PaymentMethodSection';
import {TrendSection} from './TrendSection';

interface SummaryContentProps {
  summary: MonthSummary;
  onOpenBusinessYear(): void;
}

export function SummaryContent({
  summary,
  onOpenBusinessYear,
}: SummaryContentProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {range, categoryTotals} = summary;
  const {month, purpose} = summary.scope;

  function openEntries(filter: EntryFilter): void {
    navigate('Entries', {filter: {...toFilterPeriod(range), ...filter}});
  }

  return (
    <>
      {categoryTotals.some(total => total.spending !== 0) ? (
        <CategoryCard
          month={month}
          totals={categoryTotals}
          onPressCategory={categoryId => openEntries({categoryId, purpose})}
        />
      ) : (
        <NoSpendingState range={range} purpose={purpose} />
      )}

      {purpose === 'business' ? (
        <Card className="mt-3">
          <ListRow
            title={t('businessYear.title')}
            subtitle={t('summary.businessYearHint')}
            leading={<EmojiCircle name="briefcase" color="indigo" />}
            hasChevron
            onPress={onOpenBusinessYear}
          />
        </Card>
      ) : (
        <>
          <Touchable
            className="mt-3"
            onPress={() => navigate('FoodLoss', {month})}>
            <FoodLossCard foodLoss={summary.foodLoss} hasChevron />
          </Touchable>
          <BudgetSection
            summary={summary}
            onPressCategory={categoryId => openEntries({categoryId})}
          />
        </>
      )}

      <TrendSection key={month} trend={summary.trend} />
      <PaymentMethodSection
        totals={summary.paymentMethodTotals}
        onPressPaymentMethod={paymentMethodId =>
          openEntries({paymentMethodId, purpose, kind: 'expense'})
        }
      />
    </>
  );
}
