import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '@/components/form';
import {useShowToast} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {formatYen} from '@/utils/money';

import {
  createTransfer,
  deleteTransfer,
  insertTransfer,
  updateTransfer,
} from '../../data/transferRepository';
import {
  createTransferSchema,
  type TransferDraft,
  type TransferInput,
} from '../../domain/transfer';

interface TransferFormState {
  control: Control<TransferDraft, unknown, TransferInput>;
  submitForm(): Promise<void>;
  deleteWithUndo(transferId: string): Promise<void>;
}

/** `transferId` is undefined for a new transfer. */
export function useTransferForm(
  transferId: string | undefined,
  initialDraft: TransferDraft,
): TransferFormState {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const runCreate = useDatabaseMutation(createTransfer);
  const runUpdate = useDatabaseMutation(updateTransfer);
  const runDelete = useDatabaseMutation(deleteTransfer);
  const runRestore = useDatabaseMutation(insertTransfer);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(createTransferSchema(today)),
  });
  const {closeScreen} = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async input => {
    const result = await (transferId
      ? runUpdate(transferId, input)
      : runCreate(input));
    if (!result.isSuccess) return;
    closeScreen();
    showToast({
      message: t('transfers.saved', {amount: formatYen(input.amount)}),
    });
  });

  async function deleteWithUndo(id: string): Promise<void> {
    const result = await runDelete(id);
    if (!result.isSuccess) return;
    closeScreen();
    showToast({
      message: t('transfers.deleted'),
      onUndo: () => runRestore(result.value),
    });
  }

  return {control, submitForm, deleteWithUndo};
}
