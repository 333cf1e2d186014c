import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ControlledAmountField,
  ControlledTextField,
  DateField,
  SwitchRow,
} from '@/components/form';
import {Button, Card, Emoji, Sheet} from '@/components/ui';
import {addDaysToDate, type IsoDate} from '@/utils/dates';

import type {ClassifiedLine} from '../../domain/review/classifyLines';
import {
  lineFormSchema,
  toLineFormValues,
  type ReviewLine,
} from '../../domain/review/reviewLine';

const MAX_SHELF_LIFE_DAYS = 3_650;

interface LineSheetProps {
  line: ReviewLine;
  purchaseDate: IsoDate;
  classifyLine(line: ReviewLine): ClassifiedLine;
  onSubmit(changes: Partial<ReviewLine>): void;
  /** Undefined for a new line. */
  onRemove?(): void;
  onClose(): void;
}

export function LineSheet({
  line,
  purchaseDate,
  classifyLine,
  onSubmit,
  onRemove,
  onClose,
}: LineSheetProps): ReactNode {
  const {t} = useTranslation();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: toLineFormValues(line),
    resolver: zodResolver(lineFormSchema),
  });
  const name = useWatch({control, name: 'name'});
  const {field: foodField} = useController({control, name: 'isFoodOverride'});
  const {field: bestBeforeField} = useController({
    control,
    name: 'bestBeforeOverride',
  });
  const {estimate, isChecked, isCorrected, bestBefore} = classifyLine({
    ...line,
    name,
    isFoodOverride: foodField.value,
    bestBeforeOverride: bestBeforeField.value,
  });
  const isNew = onRemove === undefined;
  const submitLine = handleSubmit(changes => {
    onClose();
    onSubmit(changes);
  });

  return (
    <Sheet
      title={t(isNew ? 'receiptLines.add' : 'receiptLines.edit')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}>
      <View className="flex-row gap-2">
        <ControlledTextField
          control={control}
          name="name"
          label={t('common.name')}
          autoFocus={isNew}
          className="flex-[4]"
        />
        <ControlledTextField
          control={control}
          name="quantity"
          label={t('receiptLines.quantity')}
          inputMode="decimal"
          selectTextOnFocus
          className="flex-[2]"
        />
      </View>
      <View className="flex-row gap-2">
        <ControlledAmountField
          control={control}
          name="amount"
          label={t('receiptLines.price')}
          hint={t('receiptLines.priceHint')}
          className="flex-1"
        />
        <ControlledAmountField
          control={control}
          name="discount"
          label={t('receiptLines.discount')}
          className="flex-1"
        />
      </View>
      <Card>
        <SwitchRow
          label={t('receiptLines.food')}
          description={isCorrected ? t('receiptLines.remembered') : undefined}
          leading={<Emoji name={estimate.icon} size={28} />}
          value={isChecked}
          onChange={foodField.onChange}
        />
      </Card>
      {isChecked && (
        <DateField
          label={t('receiptLines.bestBefore')}
          value={bestBefore}
          minimumDate={purchaseDate}
          maximumDate={addDaysToDate(purchaseDate, MAX_SHELF_LIFE_DAYS)}
          onChange={bestBeforeField.onChange}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {!isNew && (
          <Button
            label={t('receiptLines.remove')}
            variant="destructive"
            className="grow"
            onPress={onRemove}
          />
        )}
        <Button
          label={t(isNew ? 'common.add' : 'common.done')}
          className="grow-[4]"
          onPress={submitLine}
        />
      </View>
    </Sheet>
  );
}
