import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {ControlledDateField, ControlledTextField} from '@/components/form';
import {ReceiptAttachment} from '@/features/receipts/presentation/components/ReceiptAttachment';
import {useToday} from '@/providers/TodayProvider';
import {getLatestRecordDate} from '@/utils/validation';

import type {EntryOptions} from '../../domain/entryOptions';
import type {EntryFormControl} from '../hooks/useEntryForm';
import {PaymentFields, PurposeControl} from './ClassificationFields';

/** In a narrower window, the icons would truncate `Bank transfer`. */
const PAYMENT_ICONS_MIN_WIDTH = 390;

export interface PaymentRowProps {
  control: EntryFormControl;
  entryOptions: EntryOptions;
}

export function DateAndPaymentRow({
  control,
  entryOptions,
}: PaymentRowProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {width, fontScale} = useWindowDimensions();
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
        hasIcons={width >= PAYMENT_ICONS_MIN_WIDTH * fontScale}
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

export interface NoteRowProps {
  control: EntryFormControl;
  isNoteFocused: boolean;
  onNoteFocusChange(isFocused: boolean): void;
}

/** The note takes the purpose control's space while it has focus. */
export function NoteRow({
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
