import Star from 'lucide-react-native/icons/star';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@/components/form';
import {Card, IconTile} from '@/components/ui';
import {useDatabaseMutation} from '@/providers/useDatabaseMutation';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {updateShoppingItem} from '../../data/shoppingRepository';
import {
  findByName,
  type ShoppingInput,
  type ShoppingItem,
} from '../../domain/shoppingItem';
import {ItemFormSheet} from './ItemFormSheet';

interface ShoppingItemSheetProps {
  item: ShoppingItem;
  overview: ShoppingOverview;
  onDelete(): Promise<void>;
  onClose(): void;
}

export function ShoppingItemSheet({
  item,
  overview,
  onDelete,
  onClose,
}: ShoppingItemSheetProps): ReactNode {
  const {t} = useTranslation();
  const updateItem = useDatabaseMutation(updateShoppingItem);
  const wasStaple = findByName(overview.staples, item.name) !== undefined;
  const [isStaple, setIsStaple] = useState(wasStaple);

  async function saveItem(input: ShoppingInput): Promise<void> {
    const result = await updateItem(item.id, {
      ...input,
      isStaple: isStaple === wasStaple ? undefined : isStaple,
    });
    if (result.isSuccess) onClose();
  }

  function deleteItem(): Promise<void> {
    onClose();
    return onDelete();
  }

  return (
    <ItemFormSheet
      title={t('shopping.editTitle')}
      quantityLabel={t('shopping.quantity')}
      defaultValues={{name: item.name, quantity: item.quantity}}
      otherItems={overview.items.filter(({id}) => id !== item.id)}
      hasOtherChanges={isStaple !== wasStaple}
      onSave={saveItem}
      onDelete={deleteItem}
      onClose={onClose}>
      <Card>
        <SwitchRow
          label={t('staples.staple')}
          description={t('staples.description')}
          leading={<IconTile icon={Star} />}
          value={isStaple}
          onChange={setIsStaple}
        />
      </Card>
    </ItemFormSheet>
  );
}
