import type {StorageLocation} from '../../../database/enums';
import type {EmojiName} from '../../../theme/emoji';

export const FOOD_GROUPS = [
  'vegetable',
  'fruit',
  'meat',
  'seafood',
  'processedMeat',
  'processedSeafood',
  'dairyAndEgg',
  'soy',
  'pickle',
  'bread',
  'noodle',
  'preparedDish',
  'frozen',
  'dryGoods',
  'cannedAndInstant',
  'seasoning',
  'snack',
  'drink',
  'other',
  'nonFood',
] as const;
export type FoodGroup = (typeof FOOD_GROUPS)[number];

/** The shelf life of one spelling of a food. */
export interface ShelfLifeRule {
  /** The spelling as written, suitable for display. */
  keyword: string;
  /** Days from purchase to the best-before date, unopened, in `location`. */
  days: number;
  builtIn: boolean;
  /** Stable across table updates and shared by all spellings of a food. */
  foodId: string;
  foodGroup: FoodGroup;
  isFood: boolean;
  location: StorageLocation;
  /** Days after freezing at home, or null if the food is not usually frozen. */
  freezerDays: number | null;
  icon: EmojiName;
  isUserEdited: boolean;
}
