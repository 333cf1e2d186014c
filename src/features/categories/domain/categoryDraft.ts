import type {TFunction} from 'i18next';
import * as z from 'zod';

import {getCategoryName} from '@/i18n/recordNames';
import {EMOJI_NAMES, type EmojiName} from '@/theme/emoji';
import {PALETTE_COLORS} from '@/theme/tokens';
import {createUniqueNameSchema} from '@/utils/uniqueName';

import type {Category, CategoryInput} from './category';

// prettier-ignore
export const CATEGORY_ICONS = [
  'apple', 'rice', 'bread', 'bento', 'cake',
  'noodles', 'coffee', 'beer', 'shoppingCart', 'shoppingBags',
  'toiletPaper', 'house', 'couch', 'lightBulb', 'wrench',
  'train', 'car', 'fuelPump', 'bicycle', 'airplane',
  'phone', 'laptop', 'television', 'videoGame', 'guitar',
  'palette', 'soccerBall', 'camera', 'tulip', 'dog',
  'pill', 'hospital', 'shirt', 'scissors', 'lipstick',
  'gift', 'babyBottle', 'teddyBear', 'books', 'graduationCap',
  'governmentBuilding', 'shield', 'pencil', 'package', 'star',
  'banknote', 'partyPopper', 'briefcase', 'coin', 'chartIncreasing',
] as const satisfies EmojiName[];

export interface CategoryDraft extends CategoryInput {
  name: string;
}

/** `category` is null for a new category. */
export function buildCategoryDraft(
  category: Category | null,
  t: TFunction,
): CategoryDraft {
  if (!category) return {name: '', isFood: false, icon: 'star', color: 'teal'};
  const {isFood, icon, color} = category;
  return {name: getCategoryName(category, t), isFood, icon, color};
}

/** A default category's own translated name becomes null, so that it keeps following the language. */
export function createCategorySchema(
  category: Category | null,
  sameKindCategories: readonly Category[],
  t: TFunction,
): z.ZodType<CategoryInput, CategoryDraft> {
  const defaultName =
    category?.defaultKey && getCategoryName({...category, name: null}, t);
  return z.object({
    name: createUniqueNameSchema(
      sameKindCategories.map(other => getCategoryName(other, t)),
      buildCategoryDraft(category, t).name,
    ).transform(name => (name === defaultName ? null : name)),
    isFood: z.boolean(),
    icon: z.enum(EMOJI_NAMES),
    color: z.enum(PALETTE_COLORS),
  });
}
