import type {TFunction} from 'i18next';

import type {ShoppingItem} from './shoppingItem';

type ShoppingSection = 'toBuy' | 'bought';

export type ShoppingListRow =
  | {type: 'header'; key: ShoppingSection; itemCount: number}
  | {
      type: 'item';
      key: string;
      item: ShoppingItem;
      isFirst: boolean;
      isLast: boolean;
    };

function buildSection(
  section: ShoppingSection,
  items: ShoppingItem[],
): ShoppingListRow[] {
  if (items.length === 0) return [];
  return [
    {type: 'header', key: section, itemCount: items.length},
    ...items.map((item, index): ShoppingListRow => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ];
}

export function buildShoppingRows(items: ShoppingItem[]): ShoppingListRow[] {
  const uncheckedItems = items.filter(item => !item.checked);
  const checkedItems = items.filter(item => item.checked);
  return [
    ...buildSection('toBuy', uncheckedItems),
    ...buildSection('bought', checkedItems),
  ];
}

/** The items that are still to buy, one a line under a title. */
export function formatShoppingList(
  items: ShoppingItem[],
  t: TFunction,
): string {
  const lines = items
    .filter(item => !item.checked)
    .map(({name, quantity}) =>
      t('shopping.shareLine', {item: `${name} ${quantity}`.trim()}),
    );
  return [t('shopping.shareTitle'), ...lines].join('\n');
}
