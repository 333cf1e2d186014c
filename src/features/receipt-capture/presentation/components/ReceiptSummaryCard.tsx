import PencilLine from 'lucide-react-native/icons/pencil-line';
import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, LargeAmount, SummaryCard, Text, Touchable} from '@/components/ui';
import {ReceiptThumbnail} from '@/features/receipts/presentation/components/ReceiptThumbnail';
import {formatYen} from '@/utils/money';

import type {ReceiptReading} from '../../domain/receiptReading';
import type {ClassifiedLine} from '../../domain/review/classifyLines';
import {reconcileLines} from '../../domain/review/reconcileLines';
import type {ReviewControl} from '../hooks/useReviewForm';
import {useReviewTotal} from '../hooks/useReviewTotal';
import {TotalStatus} from './TotalStatus';

interface ReceiptSummaryCardProps {
  control: ReviewControl;
  imageFileName: string | null;
  reading: ReceiptReading;
  lines: ClassifiedLine[];
  onEdit(): void;
}

export function ReceiptSummaryCard({
  control,
  imageFileName,
  reading,
  lines,
  onEdit,
}: ReceiptSummaryCardProps): ReactNode {
  const {t} = useTranslation();
  const storeName = useWatch({control, name: 'storeName'}).trim();
  const total = useReviewTotal(control);
  const title = storeName || t('receiptReview.noStore');
  const isUnconfirmed =
    total !== null && total === reading.total && !reading.isTotalConfident;
  const amountColor = isUnconfirmed ? 'on-inverse-amber' : 'on-inverse';
  const reconciliation =
    total !== null && lines.length > 0 ? reconcileLines(lines, total) : null;

  return (
    <SummaryCard className="flex-row items-center gap-3.5">
      {imageFileName !== null && (
        <ReceiptThumbnail imageFileName={imageFileName} size="large" />
      )}
      <View className="flex-1">
        <Touchable
          aria-label={t('receiptReview.editStoreAndTotal', {
            store: title,
            amount: formatYen(total ?? 0),
          })}
          onPress={onEdit}>
          <View className="flex-row items-center gap-2">
            <Text
              variant="bodyStrong"
              color={storeName ? 'on-inverse' : 'on-inverse-muted'}
              numberOfLines={2}
              className="flex-1">
              {title}
            </Text>
            <Icon icon={PencilLine} color="on-inverse" size={18} />
          </View>
          <LargeAmount
            amount={total ?? 0}
            color={total === null ? 'on-inverse-muted' : amountColor}
          />
        </Touchable>
        {isUnconfirmed && <TotalStatus status="unconfirmed" />}
        {reconciliation && (
          <TotalStatus
            status={reconciliation.status}
            difference={reconciliation.difference}
          />
        )}
      </View>
    </SummaryCard>
  );
}
