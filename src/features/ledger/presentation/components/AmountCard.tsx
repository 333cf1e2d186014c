import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {FieldError, Switch} from '@/components/form';
import {LargeAmount, Text, Touchable} from '@/components/ui';
import {formatYen} from '@/utils/money';

import {evaluateExpression, formatCalculation} from '../../domain/calculator';
import {getCategoryKind} from '../../domain/entry';
import type {EntryFormControl} from '../hooks/useEntryForm';

/** Pressing the amount closes the system keyboard, which brings the keypad back. */
export function AmountCard({control}: {control: EntryFormControl}): ReactNode {
  const {t} = useTranslation();
  const {field: amountField, fieldState} = useController({
    control,
    name: 'amount',
  });
  const {field: kindField} = useController({control, name: 'kind'});
  const amount = evaluateExpression(amountField.value) ?? 0;
  const calculation = formatCalculation(amountField.value);
  const isSpending = getCategoryKind(kindField.value) === 'expense';
  const amountColor = isSpending ? 'on-inverse' : 'on-inverse-income';

  return (
    <View className="gap-1">
      <View className="min-h-16 flex-row items-center gap-2 rounded-summary bg-surface-inverse px-5">
        {isSpending && (
          <View className="items-center gap-1">
            <Text aria-hidden variant="caption" color="on-inverse-muted">
              {t('entryKinds.refund')}
            </Text>
            <Switch
              label={t('entryKinds.refund')}
              value={kindField.value === 'refund'}
              onChange={isRefund =>
                kindField.onChange(isRefund ? 'refund' : 'expense')
              }
            />
          </View>
        )}
        <Touchable
          aria-label={t('common.labelWithValue', {
            label: t('common.amount'),
            value: formatYen(amount),
          })}
          aria-live="polite"
          className="min-h-11 flex-1 items-end justify-center"
          onPress={() => Keyboard.dismiss()}>
          {calculation !== null && (
            <Text
              variant="caption"
              color="on-inverse-muted"
              numberOfLines={1}
              ellipsizeMode="head"
              className="-mb-1 mt-1">
              {calculation}
            </Text>
          )}
          <LargeAmount
            amount={amount}
            color={amount === 0 ? 'on-inverse-muted' : amountColor}
          />
        </Touchable>
      </View>
      <FieldError error={fieldState.error?.message} />
    </View>
  );
}
