import type {FridgeItem} from '@/features/fridge/domain/fridgeItem';
import type {EntryOptions} from '@/features/ledger/domain/entryOptions';
import type {ShelfLifeRule} from '@/features/shelf-life/domain/shelfLifeRule';
import type {ShoppingItem} from '@/features/shopping/domain/shoppingItem';

/** The household's records that a receipt is reviewed against. */
export interface ReviewContext {
  entryOptions: EntryOptions;
  rules: ShelfLifeRule[];
  inStockItems: FridgeItem[];
  shoppingItems: ShoppingItem[];
}
