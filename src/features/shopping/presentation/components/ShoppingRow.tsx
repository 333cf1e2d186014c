import Star from 'lucide-react-native/icons/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Checkbox} from '@/components/form';
import {Badge, Icon, SwipeToDelete, Text, Touchable} from '@/components/ui';
import {formatMeasure} from '@/features/fridge/domain/quantity';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';

import type {ShoppingItem} from '../../domain/shoppingItem';
import type {Stock} from '../../domain/stock';
import type {ShoppingActions} from '../hooks/useShoppingActions';

interface ShoppingRowProps {
  item: ShoppingItem;
  stock: Stock | undefined;
  isStaple: boolean;
  actions: ShoppingActions;
  onEdit(): void;
}

export function ShoppingRow({
  item,
  stock,
  isStaple,
  actions,
  onEdit,
}: ShoppingRowProps): ReactNode {
  const {t} = useTranslation();
  const stockLabel =
    stock &&
    t(`shopping.inStock.${stock.location}`, {
      quantity:
        stock.unit === ''
          ? t('shopping.unitlessQuantity', {quantity: stock.quantity})
          : formatMeasure(stock),
    });
  const label = [
    item.name,
    item.quantity,
    stockLabel,
    isStaple && t('staples.staple'),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeToDelete itemId={item.id} onDelete={() => actions.deleteItem(item)}>
      {accessibilityProps => (
        <View className="flex-row items-center pl-1">
          <Checkbox
            label={item.name}
            value={item.checked}
            onChange={() => actions.toggleItem(item)}
          />
          <Touchable
            {...accessibilityProps}
            aria-label={label}
            className="min-h-[54px] flex-1 flex-row items-center gap-3 py-2 pl-1 pr-3.5"
            onPress={onEdit}
            onLongPress={() => actions.markStaple(item)}>
            <FoodIcon
              name={item.name}
              variant="plain"
              fallback="shoppingBags"
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
              <View className="shrink flex-row items-center gap-1.5">
                <Text
                  variant={item.checked ? 'body' : 'bodyStrong'}
                  color={item.checked ? 'muted' : 'text'}
                  numberOfLines={2}
                  className={`shrink ${item.checked ? 'line-through' : ''}`}>
                  {item.name}
                </Text>
                {isStaple && <Icon icon={Star} color="muted" size={13} />}
              </View>
              {stockLabel && (
                <Badge label={stockLabel} color="primary" className="shrink" />
              )}
            </View>
            <Text
              variant="label"
              color="muted"
              numberOfLines={2}
              className="max-w-[35%] text-right">
              {item.quantity}
            </Text>
          </Touchable>
        </View>
      )}
    </SwipeToDelete>
  );
}
