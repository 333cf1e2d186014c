import type {FridgeItem} from '@/features/fridge/domain/fridgeItem';
import {roundQuantity} from '@/features/fridge/domain/quantity';
import {getFoodKey} from '@/features/shelf-life/domain/getFoodKey';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';

export type Stock = Pick<FridgeItem, 'quantity' | 'unit' | 'location'>;

/** The stock by `getFoodKey`: a food's first item, plus the others with the same unit and location. */
export function sumStockByFood(
  items: FridgeItem[],
  rules: ShelfLifeRule[],
): Map<string, Stock> {
  const stockByFood = new Map<string, Stock>();
  for (const {name, quantity, unit, location} of items) {
    const foodKey = getFoodKey(name, rules);
    const stock = stockByFood.get(foodKey) ?? {quantity: 0, unit, location};
    if (stock.unit === unit && stock.location === location) {
      stockByFood.set(foodKey, {
        ...stock,
        quantity: roundQuantity(stock.quantity + quantity),
      });
    }
  }
  return stockByFood;
}
