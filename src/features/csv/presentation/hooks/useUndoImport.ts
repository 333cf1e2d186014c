import {useTranslation} from 'react-i18next';

import type {ProgressRunner} from '@/components/ui';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {undoImport} from '../../data/importBatchRepository';
import type {ImportBatch} from '../../domain/importPlan';

/** The returned function asks first, because the user may have edited the entries since. */
export function useUndoImport(
  {runWithProgress}: ProgressRunner,
  onUndone: () => void,
): (batch: ImportBatch) => Promise<void> {
  const {t} = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const deleteBatch = useDatabaseMutation(undoImport);

  return async batch => {
    const isConfirmed = await requestConfirmation({
      title: t('csvImport.undoTitle'),
      message: t('csvImport.undoMessage', {count: batch.entryCount}),
      confirmLabel: t('csvImport.undoConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const result = await runWithProgress(
      t('csvImport.undoingTitle'),
      t('csvImport.undoingSteps', {returnObjects: true}),
      () => deleteBatch(batch.id),
    );
    if (!result.isSuccess) return;
    onUndone();
    showToast({message: t('csvImport.undone')});
  };
}
