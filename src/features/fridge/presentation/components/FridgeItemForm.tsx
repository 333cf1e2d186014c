import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  ControlledAmountField,
  ControlledDateField,
  ControlledTextField,
  DateField,
} from '@/components/form';
import {Button, Screen, ScreenHeader, Text} from '@/components/ui';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';
import {LocationField} from '@/features/shelf-life/presentation/components/LocationField';
import {useToday} from '@/providers/TodayProvider';
import {getLatestRecordDate} from '@/utils/validation';

import type {FridgeItem} from '../../domain/fridgeItem';
import {useFridgeItemForm} from '../hooks/useFridgeItemForm';

interface FridgeItemFormProps {
  title: string;
  /** Null adds an item. */
  item: FridgeItem | null;
  rules: ShelfLifeRule[];
}

export function FridgeItemForm({
  title,
  item,
  rules,
}: FridgeItemFormProps): ReactNode {
  const {t} = useTranslation();
  const today = useToday();
  const {control, name, storage, submitForm} = useFridgeItemForm(item, rules);
  const {field: locationField} = useController({control, name: 'location'});
  const {field: bestBeforeField} = useController({control, name: 'bestBefore'});

  return (
    <Screen
      header={<ScreenHeader variant="close" title={title} />}
      footer={<Button label={t('common.save')} onPress={submitForm} />}>
      <View className="gap-4">
        <ControlledTextField
          control={control}
          name="name"
          label={t('common.name')}
          placeholder={t('fridge.form.namePlaceholder')}
          autoFocus={item === null}
          trailing={<FoodIcon name={name} variant="plain" />}
        />
        <View className="flex-row gap-3">
          <ControlledTextField
            control={control}
            name="quantity"
            label={t('fridge.form.quantity')}
            inputMode="decimal"
            selectTextOnFocus
            className="flex-1"
          />
          <ControlledTextField
            control={control}
            name="unit"
            label={t('fridge.form.unit')}
            placeholder={t('fridge.form.unitPlaceholder')}
            autoCapitalize="none"
            className="flex-1"
          />
        </View>
        <LocationField
          value={storage.location}
          onChange={locationField.onChange}
        />
        <View className="gap-1.5">
          <View className="flex-row flex-wrap gap-3">
            <ControlledDateField
              control={control}
              name="purchasedOn"
              label={t('fridge.form.purchasedOn')}
              maximumDate={getLatestRecordDate(today)}
              className="min-w-[40%] grow"
            />
            <DateField
              label={t('fridge.form.bestBefore')}
              value={storage.bestBefore}
              className="min-w-[40%] grow"
              onChange={bestBeforeField.onChange}
            />
          </View>
          {storage.dateSource !== 'user' && (
            <Text variant="caption" color="muted" className="px-1">
              {t(`fridge.form.dateSources.${storage.dateSource}`)}
            </Text>
          )}
        </View>
        <ControlledAmountField
          control={control}
          name="price"
          label={t('fridge.form.price')}
        />
      </View>
    </Screen>
  );
}
