import {useFixedCostPosting} from '@/features/fixed-costs/presentation/hooks/useFixedCostPosting';
import {useReminderScheduling} from '@/features/fridge/presentation/hooks/useReminderScheduling';
import {useReceiptCleanup} from '@/features/receipts/presentation/hooks/useReceiptCleanup';

/** The work that runs on every screen, also while the app is locked. */
export function BackgroundTasks(): null {
  useFixedCostPosting();
  useReminderScheduling();
  useReceiptCleanup();
  return null;
}
