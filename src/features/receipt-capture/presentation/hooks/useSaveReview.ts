import {useTranslation} from 'react-i18next';

import {hasSavedReceipt} from '@/features/receipts/data/receiptRepository';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useDatabase} from '@/providers/DatabaseContext';
import {
  useRequestConfirmation,
  useShowToast,
} from '@/providers/OverlayProvider';
import {useUpdateSettings} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';
import {formatYen} from '@/utils/money';

import {saveReviewChanges} from '../../data/reviewRepository';
import type {ReviewChanges} from '../../domain/review/buildReviewChanges';
import type {Review} from '../../domain/review/reviewDraft';

/** The returned function asks before it saves a duplicate, and resolves to whether it saved. */
export function useSaveReview(): (
  review: Review,
  changes: ReviewChanges,
) => Promise<boolean> {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const today = useToday();
  const database = useDatabase();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const updateSettings = useUpdateSettings();
  const saveChanges = useDatabaseMutation(saveReviewChanges);

  function formatReview({date, total}: Review): {date: string; amount: string} {
    return {date: formatDate(date), amount: formatYen(total)};
  }

  async function confirmIfDuplicate(review: Review): Promise<boolean> {
    try {
      if (!(await hasSavedReceipt(database, review))) return true;
    } catch {
      showToast({message: t('errors.saveFailed'), isError: true});
      return false;
    }
    return requestConfirmation({
      title: t('receiptReview.duplicateTitle'),
      message: t('receiptReview.duplicateMessage', formatReview(review)),
      confirmLabel: t('receiptReview.duplicateConfirm'),
    });
  }

  return async (review, changes) => {
    if (!(await confirmIfDuplicate(review))) return false;
    const {isSuccess} = await saveChanges(changes);
    if (!isSuccess) return false;

    const itemCount = changes.fridgeItems.length;
    const expense =
      review.date === today
        ? formatYen(review.total)
        : t('receiptReview.amountOnDate', formatReview(review));
    showToast({
      message: t(
        itemCount > 0 ? 'receiptReview.savedWithFridge' : 'receiptReview.saved',
        {expense, itemCount},
      ),
    });
    updateSettings({lastPaymentMethodId: review.payment.paymentMethodId});
    return true;
  };
}
