import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledTextField} from '@/components/form';
import {Button, IconButton, Text} from '@/components/ui';
import {formatYen} from '@/utils/money';

import type {FridgeItem} from '../../domain/fridgeItem';
import {formatMeasure} from '../../domain/quantity';
import type {ItemSplit} from '../../domain/splitItem';
import type {FridgeItemActions} from '../hooks/useFridgeItemActions';
import {usePartForm} from '../hooks/usePartForm';

interface PartFormProps {
  item: FridgeItem;
  onCloseItem: FridgeItemActions['closeItem'];
}

/** Uses or discards some of an item. */
export function PartForm({item, onCloseItem}: PartFormProps): ReactNode {
  const {t} = useTranslation();
  const {control, split, stepQuantity, submitForm} = usePartForm(
    item,
    onCloseItem,
  );

  function describeSplit({part, remainder}: ItemSplit): string {
    const remainderText =
      remainder.quantity === 0
        ? t('fridge.part.noRemainder')
        : t('fridge.part.remainder', {quantity: formatMeasure(remainder)});
    if (part.price === null) return remainderText;
    return (
      t('fridge.worth', {amount: formatYen(part.price)}) +
      t('common.separator') +
      remainderText
    );
  }

  return (
    <View className="gap-3">
      <ControlledTextField
        control={control}
        name="quantity"
        label={t('fridge.part.quantity')}
        hint={split ? describeSplit(split) : undefined}
        inputMode="decimal"
        selectTextOnFocus
        trailing={
          <View className="-mr-3 flex-row items-center">
            <Text color="muted" numberOfLines={1} className="max-w-24 pr-2">
              {item.unit}
            </Text>
            <IconButton
              icon={Minus}
              label={t('fridge.part.decrease')}
              variant="plain"
              onPress={() => stepQuantity(-1)}
            />
            <IconButton
              icon={Plus}
              label={t('fridge.part.increase')}
              variant="plain"
              onPress={() => stepQuantity(1)}
            />
          </View>
        }
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={t('fridge.part.use')}
          icon={Check}
          className="min-w-[40%] grow"
          onPress={() => submitForm('usedUp')}
        />
        <Button
          label={t('fridge.part.discard')}
          icon={Trash}
          variant="outline"
          className="min-w-[40%] grow"
          onPress={() => submitForm('discarded')}
        />
      </View>
    </View>
  );
}
