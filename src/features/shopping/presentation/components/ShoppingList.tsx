import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AnimatedList,
  CardSegment,
  EmptyState,
  SectionHeader,
} from '@/components/ui';
import {getFoodKey} from '@/features/shelf-life/domain/getFoodKey';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';

import type {ShoppingOverview} from '../../data/shoppingOverviewRepository';
import {findByName, type ShoppingItem} from '../../domain/shoppingItem';
import {
  buildShoppingRows,
  type ShoppingListRow,
} from '../../domain/shoppingList';
import {sumStockByFood} from '../../domain/stock';
import type {ShoppingActions} from '../hooks/useShoppingActions';
import {RepurchaseChips} from './RepurchaseChips';
import {ShoppingRow} from './ShoppingRow';

interface ShoppingListProps {
  overview: ShoppingOverview;
  rules: ShelfLifeRule[];
  actions: ShoppingActions;
  onEdit(item: ShoppingItem): void;
}

export function ShoppingList({
  overview,
  rules,
  actions,
  onEdit,
}: ShoppingListProps): ReactNode {
  const {items, staples, inStockItems} = overview;
  const {t} = useTranslation();
  const stockByFood = useMemo(
    () => sumStockByFood(inStockItems, rules),
    [inStockItems, rules],
  );

  function renderRow(row: ShoppingListRow): ReactNode {
    if (row.type === 'header') {
      return (
        <SectionHeader
          title={t(`shopping.sections.${row.key}`)}
          trailing={t('shopping.itemCount', {count: row.itemCount})}
        />
      );
    }
    const {item, isFirst, isLast} = row;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <ShoppingRow
          item={item}
          stock={
            item.checked
              ? undefined
              : stockByFood.get(getFoodKey(item.name, rules))
          }
          isStaple={findByName(staples, item.name) !== undefined}
          actions={actions}
          onEdit={() => onEdit(item)}
        />
      </CardSegment>
    );
  }

  return (
    <AnimatedList
      rows={buildShoppingRows(items)}
      renderRow={renderRow}
      emptyState={
        <EmptyState
          emoji="shoppingCart"
          title={t('shopping.emptyTitle')}
          message={t('shopping.emptyMessage')}
          className="mt-2.5"
        />
      }
      footer={
        <RepurchaseChips
          overview={overview}
          rules={rules}
          onAdd={actions.addItem}
        />
      }
    />
  );
}
