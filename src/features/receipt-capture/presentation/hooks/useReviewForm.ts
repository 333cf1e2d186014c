import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm, type Control, type UseFormReturn} from 'react-hook-form';

import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import {useSetting} from '@/providers/SettingsProvider';
import {useToday} from '@/providers/TodayProvider';

import type {ReceiptReading} from '../../domain/receiptReading';
import {
  createReviewDraft,
  createReviewSchema,
  type Review,
  type ReviewDraft,
} from '../../domain/review/reviewDraft';

export type ReviewFormApi = UseFormReturn<ReviewDraft, unknown, Review>;
export type ReviewControl = Control<ReviewDraft, unknown, Review>;

export function useReviewForm(
  reading: ReceiptReading,
  entryOptions: EntryOptions,
): ReviewFormApi {
  const today = useToday();
  const lastPaymentMethodId = useSetting('lastPaymentMethodId');
  const [defaultValues] = useState(() =>
    createReviewDraft(reading, {entryOptions, lastPaymentMethodId, today}),
  );
  return useForm({
    defaultValues,
    resolver: zodResolver(createReviewSchema(today)),
  });
}
