import type {FridgeItemStatus} from '@/database/enums';
import type {FridgeItemRow} from '@/database/tables';
import type {IsoDate} from '@/utils/dates';

export type FridgeItem = FridgeItemRow;

export type FridgeItemInput = Omit<FridgeItem, 'id' | 'status' | 'closedOn'>;

export type ClosedStatus = Exclude<FridgeItemStatus, 'inStock'>;

export interface ClosedFridgeItem extends FridgeItem {
  status: ClosedStatus;
  closedOn: IsoDate;
}
