import Droplets from 'lucide-react-native/icons/droplets';
import Snowflake from 'lucide-react-native/icons/snowflake';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconTile, ListRow} from '@/components/ui';
import {estimateShelfLife} from '@/features/shelf-life/domain/estimateShelfLife';
import {useShelfLifeRules} from '@/features/shelf-life/presentation/hooks/useShelfLifeRules';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {useToday} from '@/providers/TodayProvider';

import type {FridgeItem} from '../../domain/fridgeItem';
import {
  isFreezable,
  proposeFreezing,
  proposeThawing,
  type ItemStorage,
} from '../../domain/storage';

interface FreezeOrThawRowProps {
  item: FridgeItem;
  onMove(storage: ItemStorage): Promise<void>;
}

export function FreezeOrThawRow({
  item,
  onMove,
}: FreezeOrThawRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const today = useToday();
  const {data: rules} = useShelfLifeRules();
  if (!rules) return null;

  const estimate = estimateShelfLife(item.name, rules);
  const isFrozen = item.location === 'freezer';
  if (!isFrozen && !isFreezable(estimate)) return null;

  const storage = isFrozen
    ? proposeThawing(today)
    : proposeFreezing(estimate, today);
  return (
    <ListRow
      title={t(isFrozen ? 'fridge.item.thaw' : 'fridge.item.freeze')}
      subtitle={t('fridge.item.proposedDate', {
        date: formatDate(storage.bestBefore),
      })}
      leading={<IconTile icon={isFrozen ? Droplets : Snowflake} />}
      onPress={() => onMove(storage)}
    />
  );
}
