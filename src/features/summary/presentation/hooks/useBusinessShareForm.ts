import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useShowToast} from '@/providers/OverlayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import {saveBusinessShare} from '../../data/businessShareRepository';
import {
  businessShareFormSchema,
  getShareAmount,
  percentageTextSchema,
  type CategoryShare,
} from '../../domain/businessShare';

export interface BusinessShareFormOptions {
  year: number;
  share: CategoryShare;
  onClose(): void;
}

interface BusinessShareForm {
  control: Control<{percentage: string}, unknown, {percentage: number}>;
  isDirty: boolean;
  /** The amount that the typed percentage gives, or 0 while it is invalid. */
  shareAmount: number;
  submitForm(): Promise<void>;
  removeShare(): Promise<void>;
}

export function useBusinessShareForm({
  year,
  share,
  onClose,
}: BusinessShareFormOptions): BusinessShareForm {
  const {t} = useTranslation();
  const showToast = useShowToast();
  const savePercentage = useDatabaseMutation(
    (transaction, percentage: number | null) =>
      saveBusinessShare(transaction, {
        year,
        categoryId: share.category.id,
        percentage,
      }),
  );
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(businessShareFormSchema),
    defaultValues: {percentage: String(share.percentage ?? '')},
  });
  const percentageText = useWatch({control, name: 'percentage'});
  const typedPercentage = percentageTextSchema.safeParse(percentageText).data;

  const submitForm = handleSubmit(async ({percentage}) => {
    const isUnchanged = percentage === share.percentage;
    if (isUnchanged || (await savePercentage(percentage)).isSuccess) onClose();
  });

  async function removeShare(): Promise<void> {
    const result = await savePercentage(null);
    if (!result.isSuccess) return;
    onClose();
    showToast({
      message: t('businessShares.removed'),
      onUndo: () => savePercentage(share.percentage),
    });
  }

  return {
    control,
    isDirty: formState.isDirty,
    shareAmount: getShareAmount(share.livingSpending, typedPercentage ?? 0),
    submitForm,
    removeShare,
  };
}
