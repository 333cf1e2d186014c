import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Badge,
  CardSegment,
  IconButton,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';
import {useDateFormatter} from '@/i18n/useDateFormatter';

import type {ClosedFridgeItem} from '../../domain/fridgeItem';
import {formatMeasureAndPrice} from '../formatMeasureAndPrice';

interface HistoryRowProps {
  item: ClosedFridgeItem;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onRestore(): Promise<void>;
}

export function HistoryRow({
  item,
  isFirstOfDay,
  isLastOfDay,
  onRestore,
}: HistoryRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDateWithWeekday} = useDateFormatter();
  return (
    <>
      {isFirstOfDay && (
        <SectionHeader title={formatDateWithWeekday(item.closedOn)} />
      )}
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          title={item.name}
          subtitle={formatMeasureAndPrice(item, t) || undefined}
          leading={<FoodIcon name={item.name} />}
          trailing={
            <View className="-mr-2 flex-row items-center">
              <Badge
                label={t(`fridge.statuses.${item.status}`)}
                color={item.status === 'usedUp' ? 'primary' : 'muted'}
              />
              <IconButton
                icon={Undo2}
                label={t('fridge.history.restore', {name: item.name})}
                variant="plain"
                onPress={onRestore}
              />
            </View>
          }
        />
      </CardSegment>
    </>
  );
}
