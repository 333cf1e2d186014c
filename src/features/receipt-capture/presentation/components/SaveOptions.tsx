import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Split from 'lucide-react-native/icons/split';
import {useMemo, type ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/form';
import {Card, IconTile, SectionHeader} from '@/components/ui';
import {CategoryField} from '@/features/ledger/presentation/components/ClassificationFields';
import {formatYen} from '@/utils/money';

import {
  findCoveredShoppingItems,
  type ClassifiedLine,
} from '../../domain/review/classifyLines';
import {splitTotal} from '../../domain/review/reconcileLines';
import type {ReviewContext} from '../../domain/review/reviewContext';
import type {ReviewControl} from '../hooks/useReviewForm';
import {useReviewTotal} from '../hooks/useReviewTotal';

interface SaveOptionsProps {
  control: ReviewControl;
  context: ReviewContext;
  lines: ClassifiedLine[];
}

/** Shows only the switches that apply to this receipt. */
export function SaveOptions({
  control,
  context,
  lines,
}: SaveOptionsProps): ReactNode {
  const {t} = useTranslation();
  const total = useReviewTotal(control);
  const {field: clearField} = useController({
    control,
    name: 'shouldClearShopping',
  });
  const {field: splitField} = useController({control, name: 'shouldSplit'});
  const {field: categoryField} = useController({
    control,
    name: 'nonFoodCategoryId',
  });
  const coveredItems = useMemo(
    () => findCoveredShoppingItems(lines, context),
    [lines, context],
  );
  const split =
    total === null || categoryField.value === null
      ? null
      : splitTotal(lines, total);
  if (coveredItems.length === 0 && split === null) return null;

  return (
    <>
      <SectionHeader title={t('receiptReview.optionsTitle')} />
      <Card>
        {coveredItems.length > 0 && (
          <SwitchRow
            label={t('receiptReview.clearShopping')}
            description={coveredItems
              .map(item => item.name)
              .join(t('common.separator'))}
            leading={<IconTile icon={ShoppingBasket} />}
            value={clearField.value}
            onChange={clearField.onChange}
          />
        )}
        {split && (
          <SwitchRow
            label={t('receiptReview.split')}
            description={t('receiptReview.splitAmounts', {
              foodAmount: formatYen(split.foodAmount),
              nonFoodAmount: formatYen(split.nonFoodAmount),
            })}
            leading={<IconTile icon={Split} />}
            value={splitField.value}
            onChange={splitField.onChange}
          />
        )}
        {split && splitField.value && (
          <CategoryField
            label={t('receiptReview.nonFoodCategory')}
            entryOptions={context.entryOptions}
            kind="expense"
            value={categoryField.value}
            className="px-3.5 pb-3.5"
            onChange={categoryField.onChange}
          />
        )}
      </Card>
    </>
  );
}
