import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryScreen} from '@/components/ui';
import {useDatabaseQuery} from '@/providers/useDatabaseQuery';

import {getReviewContext} from '../../data/reviewRepository';
import {ReadingProgress} from '../components/ReadingProgress';
import {ReviewForm} from '../components/ReviewForm';
import {useReceiptReading} from '../hooks/useReceiptReading';

/** A null `imageFileName` opens an empty review for manual entry. */
type ReceiptReviewScreenProps = StaticScreenProps<{
  imageFileName: string | null;
}>;

export function ReceiptReviewScreen({
  route,
}: ReceiptReviewScreenProps): ReactNode {
  const {t} = useTranslation();
  const {imageFileName} = route.params;
  const {result, skipReading} = useReceiptReading(imageFileName);
  const contextQuery = useDatabaseQuery(['reviewContext'], getReviewContext);
  const title = t(
    imageFileName === null
      ? 'receiptReview.manualTitle'
      : 'receiptReview.title',
  );

  if (result === null) {
    return (
      imageFileName !== null && (
        <ReadingProgress imageFileName={imageFileName} onSkip={skipReading} />
      )
    );
  }
  return (
    <QueryScreen query={contextQuery} title={title}>
      {context => (
        <ReviewForm
          title={title}
          imageFileName={imageFileName}
          result={result}
          context={context}
        />
      )}
    </QueryScreen>
  );
}
