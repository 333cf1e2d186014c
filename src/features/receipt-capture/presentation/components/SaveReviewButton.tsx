import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/ui';

import type {ClassifiedLine} from '../../domain/review/classifyLines';
import type {ReviewControl} from '../hooks/useReviewForm';

interface SaveReviewButtonProps {
  control: ReviewControl;
  lines: ClassifiedLine[];
  onPress(): Promise<void>;
}

export function SaveReviewButton({
  control,
  lines,
  onPress,
}: SaveReviewButtonProps): ReactNode {
  const {t} = useTranslation();
  const shouldAddToFridge = useWatch({control, name: 'shouldAddToFridge'});
  const itemCount = lines.filter(line => line.isChecked).length;
  const label =
    shouldAddToFridge && itemCount > 0
      ? t('receiptReview.saveWithFridge', {itemCount})
      : t('common.save');

  return <Button label={label} onPress={onPress} />;
}
