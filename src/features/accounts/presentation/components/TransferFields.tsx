import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ControlledAmountField,
  ControlledDateField,
  ControlledTextField,
  FieldError,
} from '@/components/form';
import {Chip, IconButton} from '@/components/ui';
import {useToday} from '@/providers/TodayProvider';
import {formatYen} from '@/utils/money';
import {getLatestRecordDate} from '@/utils/validation';

import type {AccountSummary} from '../../domain/account';
import type {TransferDraft, TransferInput} from '../../domain/transfer';
import {TransferAccountRow} from './TransferAccountRow';

interface TransferFieldsProps {
  control: Control<TransferDraft, unknown, TransferInput>;
  accounts: AccountSummary[];
  isNew: boolean;
}

export function TransferFields({
  control,
  accounts,
  isNew,
}: TransferFieldsProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const source = useController({
    control,
    name: 'sourceAccountId',
    rules: {deps: 'targetAccountId'},
  });
  const target = useController({control, name: 'targetAccountId'});
  const amount = useController({control, name: 'amount'});
  const targetBalance =
    accounts.find(({id}) => id === target.field.value)?.balance ?? 0;

  function swapAccounts(): void {
    source.field.onChange(target.field.value);
    target.field.onChange(source.field.value);
  }

  return (
    <>
      <View className="gap-1.5">
        <FieldError error={source.fieldState.error?.message} />
        <TransferAccountRow
          label={t('transfers.source')}
          accounts={accounts}
          value={source.field.value}
          hasError={source.fieldState.invalid}
          onChange={source.field.onChange}
        />
        <IconButton
          icon={ArrowDownUp}
          label={t('transfers.swap')}
          className="z-10 -my-[22px] self-center"
          onPress={swapAccounts}
        />
        <TransferAccountRow
          label={t('transfers.target')}
          accounts={accounts}
          value={target.field.value}
          hasError={target.fieldState.invalid}
          onChange={target.field.onChange}
        />
        <FieldError error={target.fieldState.error?.message} />
      </View>
      <ControlledAmountField
        control={control}
        name="amount"
        label={t('common.amount')}
        hint={t('transfers.hint')}
      />
      {isNew && targetBalance < 0 && (
        <View className="-mt-2 flex-row">
          <Chip
            label={t('transfers.payOff', {amount: formatYen(-targetBalance)})}
            onPress={() => amount.field.onChange(String(-targetBalance))}
          />
        </View>
      )}
      <ControlledDateField
        control={control}
        name="date"
        label={t('common.date')}
        maximumDate={getLatestRecordDate(today)}
      />
      <ControlledTextField
        control={control}
        name="memo"
        label={t('common.note')}
        placeholder={t('transfers.memoPlaceholder')}
      />
    </>
  );
}
