import PencilLine from 'lucide-react-native/icons/pencil-line';
import {memo, useEffect, useRef, type ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {
  ControlledDateField,
  ControlledTextField,
  FieldError,
} from '@/components/form';
import {ReceiptAttachment} from '@/features/receipts/presentation/components/ReceiptAttachment';
import {useToday} from '@/providers/TodayProvider';
import {getLatestRecordDate} from '@/utils/validation';

import {getCategoryKind} from '../../domain/entry';
import type {EntryOptions} from '../../domain/entryOptions';
import type {EntryFormControl} from '../hooks/useEntryForm';
import {CategorySelector} from './CategorySelector';
import {PaymentFields, PurposeControl} from './ClassificationFields';

interface PaymentRowProps {
  control: EntryFormControl;
  entryOptions: EntryOptions;
}

function DateAndPaymentRow({
  control,
  entryOptions,
}: PaymentRowProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {field: methodField} = useController({
    control,
    name: 'paymentMethodId',
  });
  const {field: accountField} = useController({control, name: 'accountId'});

  return (
    <View className="flex-row gap-1.5">
      <ControlledDateField
        control={control}
        name="date"
        label={t('common.date')}
        isLabelHidden
        maximumDate={getLatestRecordDate(today)}
        className="max-w-[42%] grow"
      />
      <PaymentFields
        entryOptions={entryOptions}
        isLabelHidden
        className="min-w-20 shrink grow"
        value={{
          paymentMethodId: methodField.value,
          accountId: accountField.value,
        }}
        onChange={payment => {
          methodField.onChange(payment.paymentMethodId);
          accountField.onChange(payment.accountId);
        }}
      />
    </View>
  );
}

interface NoteRowProps {
  control: EntryFormControl;
  isNoteFocused: boolean;
  onNoteFocusChange(isFocused: boolean): void;
}

/** The note takes the purpose control's space while it has focus. */
function NoteRow({
  control,
  isNoteFocused,
  onNoteFocusChange,
}: NoteRowProps): ReactNode {
  const {t} = useTranslation();
  const {field: purposeField} = useController({control, name: 'purpose'});
  const {field: receiptField} = useController({control, name: 'receiptId'});

  return (
    <View className="flex-row items-start gap-1.5">
      {purposeField.value !== null && !isNoteFocused && (
        <PurposeControl
          value={purposeField.value}
          onChange={purposeField.onChange}
        />
      )}
      <ControlledTextField
        control={control}
        name="note"
        label={t('common.note')}
        isLabelHidden
        placeholder={t('common.note')}
        icon={PencilLine}
        returnKeyType="done"
        className="flex-1"
        onFocus={() => onNoteFocusChange(true)}
        onBlur={() => onNoteFocusChange(false)}
      />
      <ReceiptAttachment
        receiptId={receiptField.value}
        onChange={receiptField.onChange}
      />
    </View>
  );
}

interface EntryFieldsProps extends PaymentRowProps, NoteRowProps {
  categoryRowCount: number;
}

/** The scrolling part of the entry form, between the amount and the keypad. */
export const EntryFields = memo(function EntryFields({
  control,
  entryOptions,
  categoryRowCount,
  ...noteProps
}: EntryFieldsProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const categoryKind = getCategoryKind(useWatch({control, name: 'kind'}));
  const {field, fieldState} = useController({control, name: 'categoryId'});
  const categoryError = fieldState.error?.message;

  useEffect(() => {
    if (categoryError) scrollRef.current?.scrollTo({y: 0, animated: false});
  }, [categoryError]);

  function revealFocusedNote(): void {
    if (noteProps.isNoteFocused)
      scrollRef.current?.scrollToEnd({animated: false});
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="gap-1.5 px-5 py-2"
      onLayout={revealFocusedNote}>
      <CategorySelector
        rowCount={categoryRowCount}
        categories={entryOptions.categories.filter(
          ({kind}) => kind === categoryKind,
        )}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError error={categoryError} />
      <DateAndPaymentRow control={control} entryOptions={entryOptions} />
      <NoteRow control={control} {...noteProps} />
    </ScrollView>
  );
});
