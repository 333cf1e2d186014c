import Check from 'lucide-react-native/icons/check';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, Icon, Text, Touchable} from '@/components/ui';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';

import type {ClosedStatus, FridgeItem} from '../../domain/fridgeItem';
import {formatItemQuantity} from '../../domain/quantity';
import {useExpiry, type ExpiryColor} from '../hooks/useExpiry';

const TINT_CLASSES: Record<ExpiryColor, string> = {
  red: 'border-red-accent/45 bg-red-accent/[0.08]',
  orange: 'border-orange-accent/45 bg-orange-accent/[0.08]',
  yellow: 'border-yellow-accent/45 bg-yellow-accent/[0.08]',
  muted: 'border-border bg-surface',
};

const ACTIONS = [
  {status: 'usedUp', icon: Check, color: 'primary'},
  {status: 'discarded', icon: Trash, color: 'muted'},
] as const;

interface FridgeRowProps {
  item: FridgeItem;
  onOpen(): void;
  onCloseItem(status: ClosedStatus): Promise<void>;
}

export function FridgeRow({
  item,
  onOpen,
  onCloseItem,
}: FridgeRowProps): ReactNode {
  const {t} = useTranslation();
  const expiry = useExpiry(item.bestBefore);
  const quantity = formatItemQuantity(item);
  const isFrozen = item.location === 'freezer';
  const label = [
    item.name,
    quantity,
    isFrozen && t('locations.freezer'),
    expiry.label,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View className="mb-1.5 rounded-card bg-surface">
      <View
        testID={`fridge-row-${expiry.color}`}
        className={`flex-row rounded-card border pr-1 ${TINT_CLASSES[expiry.color]}`}>
        <Touchable
          aria-label={label}
          className="min-h-[68px] flex-1 flex-row items-center gap-2.5 py-2.5 pl-2.5"
          onPress={onOpen}>
          <FoodIcon name={item.name} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-baseline gap-x-1">
              <Text variant="bodyStrong" numberOfLines={2} className="shrink">
                {item.name}
              </Text>
              <Text
                variant="label"
                color="muted"
                numberOfLines={1}
                className="shrink">
                {quantity}
              </Text>
            </View>
            <View className="flex-row items-center gap-1.5">
              <Badge {...expiry} className="shrink" />
              {isFrozen && <Icon icon={Snowflake} color="primary" size={15} />}
            </View>
          </View>
        </Touchable>
        {ACTIONS.map(({status, icon, color}) => (
          <Touchable
            key={status}
            aria-label={t('common.labelWithValue', {
              label: t(`fridge.statuses.${status}`),
              value: item.name,
            })}
            className="min-w-[52px] max-w-20 items-center justify-center gap-1 px-1"
            onPress={() => onCloseItem(status)}>
            <Icon icon={icon} color={color} size={18} />
            <Text variant="micro" color={color} className="text-center">
              {t(`fridge.statuses.${status}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
