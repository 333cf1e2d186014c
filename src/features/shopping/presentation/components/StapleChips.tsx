import {useNavigation} from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip, ChipRow} from '@/components/ui';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {findByName} from '../../domain/shoppingItem';
import type {ShoppingActions} from '../hooks/useShoppingActions';
import {FoodChip} from './FoodChip';

interface StapleChipsProps {
  overview: ShoppingOverview;
  onAdd: ShoppingActions['addItem'];
}

export function StapleChips({
  overview: {items, staples},
  onAdd,
}: StapleChipsProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <ChipRow>
      {staples.map(({id, name, defaultQuantity}) => {
        const listedItem = findByName(items, name);
        return (
          <FoodChip
            key={id}
            name={name}
            isListed={listedItem?.checked === false}
            onPress={() =>
              onAdd({name, quantity: listedItem?.quantity ?? defaultQuantity})
            }
          />
        );
      })}
      <Chip
        label={t(staples.length > 0 ? 'staples.edit' : 'staples.addTitle')}
        icon={Star}
        onPress={() => navigate('Staples')}
      />
    </ChipRow>
  );
}
