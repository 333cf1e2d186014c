import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

import type {Reconciliation} from '../../domain/review/reconcileLines';

interface TotalStatusProps {
  status: Reconciliation['status'] | 'unconfirmed';
  difference?: number;
}

export function TotalStatus({
  status,
  difference = 0,
}: TotalStatusProps): ReactNode {
  const {t} = useTranslation();
  const isMatch = status === 'matches' || status === 'matchesWithTax';
  const color = isMatch ? 'on-inverse-income' : 'on-inverse-amber';

  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        icon={isMatch ? CircleCheck : TriangleAlert}
        color={color}
        size={14}
      />
      <Text variant="caption" color={color} className="flex-1">
        {t(`receiptReview.totalStatus.${status}`, {
          amount: formatYen(difference),
        })}
      </Text>
    </View>
  );
}
