import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Badge,
  Card,
  EmojiCircle,
  ListRow,
  SectionHeader,
  Text,
} from '@/components/ui';
import {useDateFormatter} from '@/i18n/useDateFormatter';
import {formatYen} from '@/utils/money';

import type {DiscardedItem} from '../../../domain/foodLoss';
import {CardFooterButton} from '../CardFooterButton';

interface DiscardedItemRowProps {
  item: DiscardedItem;
}

function DiscardedItemRow({item}: DiscardedItemRowProps): ReactNode {
  const {t} = useTranslation();
  const {formatRelativeDate} = useDateFormatter();
  return (
    <ListRow
      title={item.name}
      subtitle={formatRelativeDate(item.closedOn)}
      leading={<EmojiCircle name={item.icon} />}
      trailing={
        item.price === null ? (
          <Badge label={t('foodLoss.noPrice')} />
        ) : (
          <Text variant="bodyStrong">{formatYen(item.price)}</Text>
        )
      }
    />
  );
}

interface DiscardedItemSectionProps {
  items: readonly DiscardedItem[];
}

export function DiscardedItemSection({
  items,
}: DiscardedItemSectionProps): ReactNode {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const unpricedCount = items.filter(item => item.price === null).length;

  if (items.length === 0) {
    return (
      <Card className="mt-3">
        <ListRow
          title={t('foodLoss.openFridge')}
          subtitle={t('foodLoss.openFridgeHint')}
          leading={<EmojiCircle name="carrot" color="orange" />}
          hasChevron
          onPress={() => navigate('Tabs', {screen: 'Fridge'}, {pop: true})}
        />
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('foodLoss.discarded')}
        trailing={t('foodLoss.itemCount', {count: items.length})}
      />
      <Card>
        {items.map(item => (
          <DiscardedItemRow key={item.id} item={item} />
        ))}
        <CardFooterButton
          label={t('foodLoss.openHistory')}
          icon={ChevronRight}
          onPress={() => navigate('FridgeHistory', {status: 'discarded'})}
        />
      </Card>
      {unpricedCount > 0 && (
        <Text variant="caption" color="muted" className="px-1 pt-2">
          {t('foodLoss.unpricedCount', {count: unpricedCount})}
        </Text>
      )}
    </>
  );
}
