import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {useUnsavedChangesGuard} from '@/components/form';
import {Screen, SCREEN_SCROLL_PROPS, ScreenHeader} from '@/components/ui';
import {useShowDateInLedger} from '@/features/ledger/presentation/hooks/useLedgerTab';

import {buildReviewChanges} from '../../domain/review/buildReviewChanges';
import type {ReviewContext} from '../../domain/review/reviewContext';
import type {Review} from '../../domain/review/reviewDraft';
import type {ReadResult} from '../hooks/useReceiptReading';
import {useReviewForm} from '../hooks/useReviewForm';
import {useReviewLines} from '../hooks/useReviewLines';
import {useSaveReview} from '../hooks/useSaveReview';
import {LineList} from './LineList';
import {ReceiptSummaryCard} from './ReceiptSummaryCard';
import {ReviewFields} from './ReviewFields';
import {OldReceiptNotice, ReadNotice} from './ReviewNotices';
import {SaveOptions} from './SaveOptions';
import {SaveReviewButton} from './SaveReviewButton';
import {StoreAndTotalFields} from './StoreAndTotalFields';

interface ReviewFormProps {
  title: string;
  imageFileName: string | null;
  result: ReadResult;
  context: ReviewContext;
}

export function ReviewForm({
  title,
  imageFileName,
  result,
  context,
}: ReviewFormProps): ReactNode {
  const showDateInLedger = useShowDateInLedger();
  const {reading} = result;
  const form = useReviewForm(reading, context.entryOptions);
  const reviewLines = useReviewLines(form, context);
  const saveReview = useSaveReview();
  const {disableGuard} = useUnsavedChangesGuard(form.formState.isDirty);
  const scrollViewRef = useRef<ScrollView>(null);
  // The fields stay open once shown, so that an error in them is always visible.
  const [isEditingTotal, setIsEditingTotal] = useState(reading.total === null);
  const {control} = form;
  const {lines} = reviewLines;

  function editTotal(): void {
    if (isEditingTotal) form.setFocus('total');
    else setIsEditingTotal(true);
  }

  async function saveAndOpenLedger(review: Review): Promise<void> {
    const changes = buildReviewChanges(
      review,
      {imageFileName, rawText: reading.rawText},
      context,
    );
    if (!(await saveReview(review, changes))) return;
    disableGuard();
    showDateInLedger(review.date);
  }

  // Every field that can be invalid is above the lines.
  const submitForm = form.handleSubmit(saveAndOpenLedger, () =>
    scrollViewRef.current?.scrollTo({y: 0}),
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={title} />}
      footer={
        <SaveReviewButton
          control={control}
          lines={lines}
          onPress={submitForm}
        />
      }>
      <ScrollView ref={scrollViewRef} {...SCREEN_SCROLL_PROPS}>
        <View className="gap-2.5">
          <ReceiptSummaryCard
            control={control}
            imageFileName={imageFileName}
            reading={reading}
            lines={lines}
            onEdit={editTotal}
          />
          <ReadNotice control={control} result={result} />
          {isEditingTotal && <StoreAndTotalFields control={control} />}
          <ReviewFields control={control} entryOptions={context.entryOptions} />
          <OldReceiptNotice control={control} lines={lines} />
        </View>
        <LineList control={control} {...reviewLines} />
        <SaveOptions control={control} context={context} lines={lines} />
      </ScrollView>
    </Screen>
  );
}
