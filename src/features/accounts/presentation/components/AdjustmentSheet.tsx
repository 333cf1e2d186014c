import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  ControlledDateField,
  ControlledTextField,
  SheetActions,
} from '@/components/form';
import {Sheet} from '@/components/ui';
import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {getLatestRecordDate} from '@/utils/validation';

import {createAccountMoves} from '../../data/accountMoveRepository';
import {
  deleteAdjustment,
  updateAdjustment,
} from '../../data/adjustmentRepository';
import {createAdjustmentSchema} from '../../domain/adjustment';
import type {Movement} from '../../domain/movement';
import {ControlledSignedAmountField} from './ControlledSignedAmountField';

interface AdjustmentSheetProps {
  adjustment: Movement;
  onClose(): void;
}

/** Edits or deletes a saved adjustment. */
export function AdjustmentSheet({
  adjustment: {id, amount, date, memo},
  onClose,
}: AdjustmentSheetProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const runUpdate = useDatabaseMutation(updateAdjustment);
  const runDelete = useDatabaseMutation(deleteAdjustment);
  const runRestore = useDatabaseMutation(createAccountMoves);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {amount: String(amount), date, memo},
    resolver: zodResolver(createAdjustmentSchema(today)),
  });

  const submitForm = handleSubmit(async input => {
    const result = await runUpdate(id, input);
    if (result.isSuccess) onClose();
  });

  async function deleteWithUndo(): Promise<void> {
    const result = await runDelete(id);
    if (!result.isSuccess) return;
    onClose();
    showToast({
      message: t('adjustments.deleted'),
      onUndo: () => runRestore([result.value]),
    });
  }

  return (
    <Sheet
      title={t('adjustments.title')}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}>
      <ControlledSignedAmountField
        control={control}
        name="amount"
        label={t('adjustments.difference')}
        hint={t('adjustments.hint')}
        isInitiallyNegative={amount < 0}
      />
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
      />
      <SheetActions onSave={submitForm} onDelete={deleteWithUndo} />
    </Sheet>
  );
}
