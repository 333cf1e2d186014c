import type {ShoppingItemRow} from '@/database/tables';

export interface ShoppingItem extends Omit<ShoppingItemRow, 'checked'> {
  checked: boolean;
}
