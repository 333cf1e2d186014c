import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useUnsavedChangesGuard} from '@/components/form';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {
  createFixedRule,
  deleteFixedRule,
  updateFixedRule,
} from '../../data/fixedRuleRepository';
import type {FixedRule, FixedRuleInput} from '../../domain/fixedRule';
import {
  buildNewRuleDraft,
  createFixedRuleSchema,
  toRuleDraft,
  type FixedRuleDraft,
} from '../../domain/fixedRuleDraft';
import {describePostedEntries} from '../../domain/scheduleLabels';

export type FixedRuleControl = Control<FixedRuleDraft, unknown, FixedRuleInput>;

interface FixedRuleFormState {
  control: FixedRuleControl;
  submitForm(): Promise<void>;
  confirmDelete(rule: FixedRule): Promise<void>;
}

/** `rule` is null for a new rule. */
export function useFixedRuleForm(
  rule: FixedRule | null,
  entryOptions: EntryOptions,
): FixedRuleFormState {
  const {t} = useTranslation();
  const today = useToday();
  const showToast = useShowToast();
  const requestConfirmation = useRequestConfirmation();
  const runCreate = useDatabaseMutation(createFixedRule);
  const runUpdate = useDatabaseMutation(updateFixedRule);
  const runDelete = useDatabaseMutation(deleteFixedRule);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: rule
      ? toRuleDraft(rule)
      : buildNewRuleDraft(entryOptions, today),
    resolver: zodResolver(createFixedRuleSchema(today)),
  });
  const {closeScreen} = useUnsavedChangesGuard(formState.isDirty);

  const submitForm = handleSubmit(async input => {
    const result = await (rule
      ? runUpdate(rule.id, input, today)
      : runCreate(input, today));
    if (!result.isSuccess) return;
    closeScreen();
    const message = describePostedEntries(result.value, t);
    if (message) showToast({message});
  });

  async function confirmDelete({id, name}: FixedRule): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('recordEditor.deleteTitle', {name}),
      message: t('fixedCosts.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await runDelete(id);
    if (!result.isSuccess) return;
    closeScreen();
    showToast({message: t('recordEditor.deleted', {name})});
  }

  return {control, submitForm, confirmDelete};
}
