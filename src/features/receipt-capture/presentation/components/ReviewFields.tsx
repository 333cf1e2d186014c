import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledDateField} from '@/components/form';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {
  CategoryField,
  PaymentFields,
  PurposeControl,
} from '@/features/ledger/presentation/components/ClassificationFields';
import {useToday} from '@/providers/TodayProvider';
import {getLatestRecordDate} from '@/utils/validation';

import type {ReviewControl} from '../hooks/useReviewForm';

/** Up to three fields share a row, and a long value wraps to the next one. */
const COMPACT_FIELD_PROPS = {
  isLabelHidden: true,
  className: 'min-w-[26%] max-w-full grow',
};

interface ReviewFieldsProps {
  control: ReviewControl;
  entryOptions: EntryOptions;
}

export function ReviewFields({
  control,
  entryOptions,
}: ReviewFieldsProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {field: category, fieldState: categoryState} = useController({
    control,
    name: 'categoryId',
  });
  const {field: payment} = useController({control, name: 'payment'});
  const {field: purpose} = useController({control, name: 'purpose'});

  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <ControlledDateField
        control={control}
        name="date"
        label={t('common.date')}
        maximumDate={getLatestRecordDate(today)}
        {...COMPACT_FIELD_PROPS}
      />
      <CategoryField
        entryOptions={entryOptions}
        kind="expense"
        value={category.value}
        error={categoryState.error?.message}
        onChange={category.onChange}
        {...COMPACT_FIELD_PROPS}
      />
      <PaymentFields
        entryOptions={entryOptions}
        value={payment.value}
        onChange={payment.onChange}
        {...COMPACT_FIELD_PROPS}
      />
      <PurposeControl
        value={purpose.value}
        className="min-w-[50%] max-w-full grow"
        onChange={purpose.onChange}
      />
    </View>
  );
}
