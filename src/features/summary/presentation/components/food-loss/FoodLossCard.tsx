import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Emoji, Icon, Text} from '@/components/ui';

import {
  getFoodLossHeadline,
  getFoodLossMessage,
} from '../../../domain/describeFoodLoss';
import {getFoodLossStatus, type FoodLoss} from '../../../domain/foodLoss';

interface FoodLossCardProps {
  foodLoss: FoodLoss;
  hasChevron?: boolean;
}

export function FoodLossCard({
  foodLoss,
  hasChevron = false,
}: FoodLossCardProps): ReactNode {
  const {t} = useTranslation();
  const isNothingDiscarded = getFoodLossStatus(foodLoss) === 'nothingDiscarded';
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-primary-container px-3.5 py-3">
      <Emoji name={isNothingDiscarded ? 'tulip' : 'seedling'} size={42} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong">{getFoodLossHeadline(foodLoss, t)}</Text>
        <Text variant="caption" color="muted">
          {getFoodLossMessage(foodLoss, t)}
        </Text>
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="primary" size={18} />}
    </View>
  );
}
