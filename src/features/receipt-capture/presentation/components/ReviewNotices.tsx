import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Notice} from '@/components/ui';
import {useToday} from '@/providers/TodayProvider';

import type {ClassifiedLine} from '../../domain/review/classifyLines';
import {isOldReceipt} from '../../domain/review/reviewDraft';
import type {ReadResult} from '../hooks/useReceiptReading';
import type {ReviewControl} from '../hooks/useReviewForm';

interface ReadNoticeProps {
  control: ReviewControl;
  result: ReadResult;
}

/** Says what could not be read. */
export function ReadNotice({control, result}: ReadNoticeProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const date = useWatch({control, name: 'date'});

  if (result.status === 'unreadable') {
    return (
      <Notice
        variant="warning"
        message={t('receiptReview.unreadable')}
        action={{label: t('receiptReview.retake'), onPress: navigation.goBack}}
      />
    );
  }
  const isDateDefaulted =
    result.status === 'read' && result.reading.date === null && date === today;
  return isDateDefaulted && <Notice message={t('receiptReview.dateNotRead')} />;
}

interface OldReceiptNoticeProps {
  control: ReviewControl;
  lines: ClassifiedLine[];
}

/** Offers to skip the fridge for an old receipt, and then to undo that choice. */
export function OldReceiptNotice({
  control,
  lines,
}: OldReceiptNoticeProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const date = useWatch({control, name: 'date'});
  const {field} = useController({control, name: 'shouldAddToFridge'});

  if (!field.value) {
    return (
      <Notice
        message={t('receiptReview.fridgeSkipped')}
        action={{
          label: t('receiptReview.includeFridge'),
          onPress: () => field.onChange(true),
        }}
      />
    );
  }
  if (!isOldReceipt(date, today)) return null;

  const skipAction = {
    label: t('receiptReview.skipFridge'),
    onPress: (): void => field.onChange(false),
  };
  return (
    <Notice
      variant="warning"
      message={t('receiptReview.oldReceipt')}
      action={lines.some(line => line.isChecked) ? skipAction : undefined}
    />
  );
}
