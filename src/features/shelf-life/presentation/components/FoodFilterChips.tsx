import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow, type Option} from '@/components/ui';

import type {FoodFilter} from '../../domain/searchFoods';
import {FOOD_GROUPS} from '../../domain/shelfLifeRule';

interface FoodFilterChipsProps {
  value: FoodFilter;
  onChange(filter: FoodFilter): void;
}

export function FoodFilterChips({
  value,
  onChange,
}: FoodFilterChipsProps): ReactNode {
  const {t} = useTranslation();
  const options: Option<FoodFilter>[] = [
    {value: 'all', label: t('common.all')},
    {value: 'customized', label: t('shelfLife.customized')},
    ...FOOD_GROUPS.map(group => ({
      value: group,
      label: t(`shelfLife.groups.${group}`),
    })),
  ];
  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
