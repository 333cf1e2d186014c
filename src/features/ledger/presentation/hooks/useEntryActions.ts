import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  createEntry,
  deleteEntry,
  insertEntries,
} from '../../data/entryRepository';
import type {EntryInput} from '../../domain/entry';
import {formatEntryAmount} from '../../domain/entryLabels';

/** The returned function is stable and resolves to whether the entry was deleted. */
export function useDeleteEntryWithUndo(): (
  entryId: string,
) => Promise<boolean> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const runDelete = useDatabaseMutation(deleteEntry);
  const runInsert = useDatabaseMutation(insertEntries);

  return useCallback(
    async entryId => {
      const result = await runDelete(entryId);
      if (!result.isSuccess) return false;
      showToast({
        message: t('ledger.deleted', {amount: formatEntryAmount(result.value)}),
        onUndo: () => runInsert([result.value]),
      });
      return true;
    },
    [runDelete, runInsert, showToast, t],
  );
}

/** The returned function resolves to whether the entry was created. */
export function useCreateEntryWithUndo(): (
  input: EntryInput,
) => Promise<boolean> {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const runCreate = useDatabaseMutation(createEntry);
  const runDelete = useDatabaseMutation(deleteEntry);

  return async input => {
    const result = await runCreate(input);
    if (!result.isSuccess) return false;
    showToast({
      message: t('ledger.saved', {amount: formatEntryAmount(input)}),
      onUndo: () => runDelete(result.value.id),
    });
    return true;
  };
}
