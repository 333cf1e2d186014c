import {insertRows} from '@/database/insertRows';
import {createId} from '@/database/values';

import {buildFridgeItem, TODAY} from './factories';

/** Inserts fridge items that were discarded today, unless an item overrides `status` or `closedOn`. */
export function insertClosedItems(database, items) {
  const rows = items.map(item =>
    buildFridgeItem({
      id: createId(),
      status: 'discarded',
      closedOn: TODAY,
      ...item,
    }),
  );
  return insertRows(database, 'fridgeItems', rows);
}
