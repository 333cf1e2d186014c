import {useWatch} from 'react-hook-form';

import {amountTextSchema} from '@/utils/validation';

import type {ReviewControl} from './useReviewForm';

/** Null while the typed total is empty or invalid. */
export function useReviewTotal(control: ReviewControl): number | null {
  const text = useWatch({control, name: 'total'});
  return amountTextSchema.safeParse(text).data ?? null;
}
