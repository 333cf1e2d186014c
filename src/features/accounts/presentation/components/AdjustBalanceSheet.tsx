import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledTextField} from '@/components/form';
import {Button, Card, Sheet, Text} from '@/components/ui';
import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {formatSignedYen, formatYen} from '@/utils/money';
import {signedAmountTextSchema} from '@/utils/validation';

import {adjustBalance} from '../../data/adjustmentRepository';
import type {AccountSummary} from '../../domain/account';
import {balanceCountSchema} from '../../domain/adjustment';
import {ControlledSignedAmountField} from './ControlledSignedAmountField';

function AmountLine({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="label" color="muted" className="shrink">
        {label}
      </Text>
      <Text variant="bodyStrong" className="shrink-0">
        {value}
      </Text>
    </View>
  );
}

interface AdjustBalanceSheetProps {
  account: AccountSummary;
  onClose(): void;
}

export function AdjustBalanceSheet({
  account,
  onClose,
}: AdjustBalanceSheetProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const runAdjust = useDatabaseMutation(adjustBalance);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {countedBalance: '', memo: ''},
    resolver: zodResolver(balanceCountSchema),
  });
  const counted = signedAmountTextSchema.safeParse(
    useWatch({control, name: 'countedBalance'}),
  );

  const submitForm = handleSubmit(async count => {
    if (count.countedBalance === account.balanceToday) {
      onClose();
      showToast({message: t('adjustments.alreadyMatches')});
      return;
    }
    const result = await runAdjust(account.id, count, today);
    if (result.isSuccess) onClose();
  });

  return (
    <Sheet
      title={t('adjustments.adjustBalance')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}>
      <ControlledSignedAmountField
        control={control}
        name="countedBalance"
        label={t('adjustments.countedBalance')}
        hint={t('adjustments.hint')}
        isInitiallyNegative={account.balanceToday < 0}
      />
      <Card className="gap-1.5 px-3.5 py-3">
        <AmountLine
          label={t('adjustments.recordedBalance')}
          value={formatYen(account.balanceToday)}
        />
        <AmountLine
          label={t('adjustments.difference')}
          value={
            counted.success
              ? formatSignedYen(counted.data - account.balanceToday)
              : '—'
          }
        />
      </Card>
      <ControlledTextField
        control={control}
        name="memo"
        label={t('common.note')}
      />
      <Button label={t('common.save')} onPress={submitForm} />
    </Sheet>
  );
}
