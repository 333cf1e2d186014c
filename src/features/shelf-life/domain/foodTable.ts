import type {StorageLocation} from '../../../database/enums';
import type {EmojiName} from '../../../theme/emoji';
import type {FoodGroup} from './shelfLifeRule';

/** When a name holds several keywords, the kind listed first is the product. */
export const KEYWORD_KINDS = [
  // 石鹸 in はちみつ石鹸
  'nonFood',
  // じゃがりこ in じゃがりこサラダ
  'brand',
  // ヨーグルト in ヨーグルト ブルーベリー
  'product',
  // 豚タン in 豚タン ねぎ塩
  'rawMeatOrFish',
  // 切身 in オヒョウ切身 甘塩
  'unlistedCut',
  // にんじん in 有機野菜 にんじん
  'ingredient',
  // 缶詰 in 国産野菜 缶詰
  'preservation',
  // 炒め and 型, which win only directly after another keyword: ベーコン炒め
  'suffix',
  // A category or a maker, such as 野菜 or カルビー
  'generic',
] as const;
export type KeywordKind = (typeof KEYWORD_KINDS)[number];

/**
 * `spellings` are separated by `|`. The first one is the Japanese display name
 * and the first one without Japanese characters is the English display name.
 */
export type FoodRow = [
  foodId: string,
  days: number,
  location: StorageLocation,
  freezerDays: number | null,
  icon: EmojiName,
  spellings: string,
];

export interface FoodTable {
  foodGroup: FoodGroup;
  keywordKind: KeywordKind;
  rows: FoodRow[];
}
