import {useNavigation} from '@react-navigation/native';
import type {FieldErrors} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useUnsavedChangesGuard} from '@/components/form';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useShowToast} from '@/providers/OverlayProvider';
import {useUpdateSettings} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import type {IsoDate} from '@/utils/dates';

import {createEntry, updateEntry} from '../../data/entryRepository';
import type {EntryInput} from '../../domain/entry';
import type {EntryFormValues} from '../../domain/entryForm';
import {formatEntryAmount} from '../../domain/entryLabels';
import {
  useCreateEntryWithUndo,
  useDeleteEntryWithUndo,
} from './useEntryActions';
import type {EntryFormMethods} from './useEntryForm';
import {useShowDateInLedger} from './useLedgerTab';

/** Each action closes the form when it succeeds. */
interface EntryFormActions {
  saveEntry(): Promise<unknown>;
  duplicateEntry(): Promise<unknown>;
  deleteEntry(): Promise<void>;
}

/** The system keyboard replaces the keypad, which an invalid amount needs. */
function revealKeypad(errors: FieldErrors<EntryFormValues>): void {
  if (errors.amount) Keyboard.dismiss();
}

export function useEntryFormActions(
  form: EntryFormMethods,
  entryId: string | undefined,
): EntryFormActions {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const {formatDate} = useDateFormatter();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const showDateInLedger = useShowDateInLedger();
  const runCreate = useDatabaseMutation(createEntry);
  const runUpdate = useDatabaseMutation(updateEntry);
  const createEntryWithUndo = useCreateEntryWithUndo();
  const deleteEntryWithUndo = useDeleteEntryWithUndo();
  const {isDirty} = form.formState;
  const {disableGuard, closeScreen} = useUnsavedChangesGuard(isDirty);

  function returnToList(date: IsoDate): void {
    const isOpenedFromTabs = navigation.getState()?.index === 1;
    if (!isOpenedFromTabs) return closeScreen();
    disableGuard();
    showDateInLedger(date);
  }

  async function saveEntry(input: EntryInput): Promise<void> {
    if (entryId && !isDirty) return closeScreen();
    const result = await (entryId
      ? runUpdate(entryId, input)
      : runCreate(input));
    if (!result.isSuccess) return;
    returnToList(input.date);
    showToast({
      message: t(input.date === today ? 'ledger.saved' : 'ledger.savedOnDate', {
        amount: formatEntryAmount(input),
        date: formatDate(input.date),
      }),
    });
    if (!entryId && input.kind === 'expense') {
      await updateSettings({lastPaymentMethodId: input.paymentMethodId});
    }
  }

  async function duplicateEntry(input: EntryInput): Promise<void> {
    const copy = {...input, date: today, receiptId: null};
    if (await createEntryWithUndo(copy)) returnToList(today);
  }

  async function deleteEntry(): Promise<void> {
    if (entryId && (await deleteEntryWithUndo(entryId))) closeScreen();
  }

  return {
    saveEntry: form.handleSubmit(saveEntry, revealKeypad),
    duplicateEntry: form.handleSubmit(duplicateEntry, revealKeypad),
    deleteEntry,
  };
}
