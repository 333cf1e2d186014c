import {useState, type ReactNode} from 'react';

import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import type {ShoppingItem} from '../../domain/shoppingItem';
import {useShoppingActions} from '../hooks/useShoppingActions';
import {QuickAdd} from './QuickAdd';
import {ShoppingItemSheet} from './ShoppingItemSheet';
import {ShoppingList} from './ShoppingList';

interface ShoppingContentProps {
  overview: ShoppingOverview;
  rules: ShelfLifeRule[];
}

export function ShoppingContent({
  overview,
  rules,
}: ShoppingContentProps): ReactNode {
  const actions = useShoppingActions(overview);
  const [editedItem, setEditedItem] = useState<ShoppingItem | null>(null);

  return (
    <>
      <QuickAdd overview={overview} rules={rules} onAdd={actions.addItem} />
      <ShoppingList
        overview={overview}
        rules={rules}
        actions={actions}
        onEdit={setEditedItem}
      />
      {editedItem && (
        <ShoppingItemSheet
          item={editedItem}
          overview={overview}
          onDelete={() => actions.deleteItem(editedItem)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
}
