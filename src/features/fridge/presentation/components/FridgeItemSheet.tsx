import {useNavigation} from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, Card, IconTile, ListRow, Sheet} from '@/components/ui';
import {FoodIcon} from '@/features/shelf-life/presentation/components/FoodIcon';
import {useDateFormatter} from '@/i18n/useDateFormatter';

import type {FridgeItem} from '../../domain/fridgeItem';
import {formatMeasureAndPrice} from '../formatMeasureAndPrice';
import {useExpiry} from '../hooks/useExpiry';
import type {FridgeItemActions} from '../hooks/useFridgeItemActions';
import {FreezeOrThawRow} from './FreezeOrThawRow';
import {PartForm} from './PartForm';

interface FridgeItemSheetProps {
  item: FridgeItem;
  actions: FridgeItemActions;
  onClose(): void;
}

export function FridgeItemSheet({
  item,
  actions,
  onClose,
}: FridgeItemSheetProps): ReactNode {
  const {t} = useTranslation();
  const {formatDate} = useDateFormatter();
  const {navigate} = useNavigation();
  const expiry = useExpiry(item.bestBefore);

  function editItem(): void {
    onClose();
    navigate('FridgeItemForm', {itemId: item.id});
  }

  return (
    <Sheet title={item.name} onClose={onClose}>
      <Card>
        <ListRow
          title={t('fridge.item.bestBefore', {
            date: formatDate(item.bestBefore),
          })}
          subtitle={[
            t(`locations.${item.location}`),
            formatMeasureAndPrice(item, t),
          ]
            .filter(Boolean)
            .join(t('common.separator'))}
          leading={<FoodIcon name={item.name} />}
          trailing={expiry.color !== 'muted' && <Badge {...expiry} />}
        />
      </Card>
      <PartForm item={item} onCloseItem={actions.closeItem} />
      <Card>
        <FreezeOrThawRow
          item={item}
          onMove={storage => actions.moveItem(item, storage)}
        />
        <ListRow
          title={t('common.edit')}
          leading={<IconTile icon={Pencil} />}
          hasChevron
          onPress={editItem}
        />
        <ListRow
          title={t('common.delete')}
          subtitle={t('fridge.item.deleteHint')}
          leading={<IconTile icon={Eraser} color="red" />}
          onPress={() => actions.deleteItem(item)}
        />
      </Card>
    </Sheet>
  );
}
