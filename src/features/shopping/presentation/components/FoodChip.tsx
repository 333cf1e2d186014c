import Check from 'lucide-react-native/icons/check';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@/components/ui';
import {useFoodEmoji} from '@/features/shelf-life/presentation/hooks/useFoodEmoji';

interface FoodChipProps {
  name: string;
  isListed?: boolean;
  onPress(): Promise<unknown>;
}

/** Adds `name` to the shopping list. */
export function FoodChip({
  name,
  isListed = false,
  onPress,
}: FoodChipProps): ReactNode {
  const {t} = useTranslation();
  const emoji = useFoodEmoji(name, 'shoppingBags');
  return (
    <Chip
      label={name}
      aria-label={t('shopping.addNamedItem', {name})}
      emoji={emoji}
      trailingIcon={isListed ? Check : undefined}
      onPress={onPress}
    />
  );
}
