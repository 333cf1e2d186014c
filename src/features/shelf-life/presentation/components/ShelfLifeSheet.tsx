import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ControlledTextField, SheetActions, SwitchRow} from '@/components/form';
import {Card, Sheet, Text} from '@/components/ui';

import {getFoodName} from '../../domain/food';
import {
  useShelfLifeForm,
  type ShelfLifeFormOptions,
} from '../hooks/useShelfLifeForm';
import {LocationField} from './LocationField';

export function ShelfLifeSheet(props: ShelfLifeFormOptions): ReactNode {
  const {food, onClose} = props;
  const {t, i18n} = useTranslation();
  const {control, isDirty, submitForm, removeUserRule} =
    useShelfLifeForm(props);
  const {field: locationField} = useController({control, name: 'location'});
  const {field: isFoodField} = useController({control, name: 'isFood'});

  return (
    <Sheet
      title={food ? getFoodName(food, i18n.language) : t('shelfLife.addTitle')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}>
      {food?.rule.builtIn ? (
        <Text variant="label" color="muted" numberOfLines={3}>
          {t('shelfLife.spellings', {
            spellings: food.spellings
              .map(({keyword}) => keyword)
              .join(t('common.separator')),
          })}
        </Text>
      ) : (
        <ControlledTextField
          control={control}
          name="keyword"
          label={t('common.name')}
        />
      )}
      <View className="flex-row gap-3">
        <ControlledTextField
          control={control}
          name="days"
          label={t('shelfLife.days')}
          inputMode="numeric"
          className="flex-1"
        />
        <ControlledTextField
          control={control}
          name="freezerDays"
          label={t('shelfLife.freezerDays')}
          placeholder={t('shelfLife.optional')}
          inputMode="numeric"
          className="flex-1"
        />
      </View>
      <LocationField
        value={locationField.value}
        onChange={locationField.onChange}
      />
      <Card>
        <SwitchRow
          label={t('shelfLife.isFood')}
          description={t('shelfLife.isFoodDescription')}
          value={isFoodField.value}
          onChange={isFoodField.onChange}
        />
      </Card>
      <SheetActions
        deleteLabel={food?.rule.builtIn ? t('shelfLife.reset') : undefined}
        onSave={submitForm}
        onDelete={
          food?.rule.isUserEdited ? () => removeUserRule(food) : undefined
        }
      />
    </Sheet>
  );
}
