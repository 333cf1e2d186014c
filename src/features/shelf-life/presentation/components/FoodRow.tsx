import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, EmojiCircle, ListRow, Text} from '@/components/ui';

import {getFoodName, type Food} from '../../domain/food';

interface FoodRowProps {
  food: Food;
  onPress(): void;
}

export function FoodRow({food, onPress}: FoodRowProps): ReactNode {
  const {t, i18n} = useTranslation();
  const {icon, isFood, days, freezerDays, location, builtIn, isUserEdited} =
    food.rule;

  function describeStorage(): string {
    if (!isFood) return t('shelfLife.groups.nonFood');
    const locationName = t(`locations.${location}`);
    if (freezerDays === null || location === 'freezer') return locationName;
    const frozenText = t('shelfLife.frozenDays', {
      days: t('shelfLife.dayCount', {count: freezerDays}),
    });
    return locationName + t('common.separator') + frozenText;
  }

  return (
    <ListRow
      title={getFoodName(food, i18n.language)}
      subtitle={describeStorage()}
      leading={<EmojiCircle name={icon} />}
      trailing={
        <View className="items-end">
          {isFood && (
            <Text variant="bodyStrong">
              {t('shelfLife.dayCount', {count: days})}
            </Text>
          )}
          {isUserEdited && (
            <Badge
              color="primary"
              label={t(builtIn ? 'shelfLife.edited' : 'shelfLife.added')}
            />
          )}
        </View>
      }
      onPress={onPress}
    />
  );
}
