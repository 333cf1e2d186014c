import {BUILT_IN_TABLES} from './builtInTables';
import type {FoodRow} from './foodTable';
import type {FoodGroup, ShelfLifeRule} from './shelfLifeRule';

function createRules(row: FoodRow, foodGroup: FoodGroup): ShelfLifeRule[] {
  const [foodId, days, location, freezerDays, icon, spellings] = row;
  return spellings.split('|').map(keyword => ({
    keyword,
    days,
    builtIn: true,
    foodId,
    foodGroup,
    isFood: foodGroup !== 'nonFood',
    location,
    freezerDays,
    icon,
    isUserEdited: false,
  }));
}

/** One rule per spelling, in table order. */
export const BUILT_IN_SHELF_LIFE_RULES: ShelfLifeRule[] =
  BUILT_IN_TABLES.flatMap(({foodGroup, rows}) =>
    rows.flatMap(row => createRules(row, foodGroup)),
  );
