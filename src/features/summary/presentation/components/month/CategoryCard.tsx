import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';

import {Card, Entrance} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {shiftMonth, type IsoMonth} from '@/utils/dates';

import type {CategoryTotal} from '../../../domain/categoryBreakdown';
import {CardFooterButton} from '../CardFooterButton';
import {CategoryDonut} from './CategoryDonut';
import {CategoryTotalRow} from './CategoryTotalRow';

interface CategoryCardProps {
  month: IsoMonth;
  totals: readonly CategoryTotal[];
  onPressCategory(categoryId: string): void;
}

export function CategoryCard({
  month,
  totals,
  onPressCategory,
}: CategoryCardProps): ReactNode {
  const {t} = useTranslation();
  const {formatShortMonth} = useDateFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const previousMonthName = formatShortMonth(shiftMonth(month, -1));
  const toggleList = (): void => setIsExpanded(!isExpanded);

  return (
    <Card>
      <Pressable
        accessible={false}
        tabIndex={-1}
        className="active:opacity-60"
        onPress={toggleList}>
        <CategoryDonut totals={totals} />
      </Pressable>
      <CardFooterButton
        label={t('summary.allCategories')}
        icon={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={toggleList}
      />
      {isExpanded && (
        <Entrance offsetY={-8}>
          {totals.map(total => (
            <CategoryTotalRow
              key={total.category.id}
              total={total}
              previousMonthName={previousMonthName}
              onPress={() => onPressCategory(total.category.id)}
            />
          ))}
        </Entrance>
      )}
    </Card>
  );
}
