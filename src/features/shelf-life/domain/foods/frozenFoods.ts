import type {FoodRow} from '../foodTable';

// prettier-ignore
export const FROZEN_FOODS: FoodRow[] = [
  ['iceCream', 180, 'freezer', 180, 'iceCream', 'アイスクリーム|アイス|ラクトアイス|アイスミルク|アイスバー|アイスキャンディー|ジェラート|ソフトクリーム|ice cream|gelato|popsicle|ice cream sandwich'],
  ['sherbet', 180, 'freezer', 180, 'iceCream', 'シャーベット|かき氷|氷菓|ソルベ|sherbet|sorbet'],
  ['ice', 365, 'freezer', 365, 'ice', '氷|ロックアイス|かちわり|ice|ice cube'],
  ['frozenVegetables', 240, 'freezer', 240, 'broccoli', '冷凍野菜|ミックスベジタブル|冷凍ブロッコリー|冷凍ほうれん草|冷凍コーン|冷凍かぼちゃ|冷凍いんげん|frozen vegetable|frozen pea|frozen corn'],
  ['frozenEdamame', 240, 'freezer', 240, 'peaPod', '冷凍枝豆|冷凍えだまめ|frozen edamame'],
  ['frozenFries', 240, 'freezer', 240, 'fries', '冷凍ポテト|冷凍フライドポテト|frozen fries|tater tot'],
  ['frozenFruit', 240, 'freezer', 240, 'blueberries', '冷凍フルーツ|冷凍ブルーベリー|冷凍マンゴー|冷凍いちご|冷凍ミックスベリー|frozen fruit|frozen berry'],
  ['frozenNoodles', 180, 'freezer', 180, 'noodles', '冷凍うどん|冷凍さぬきうどん|冷凍讃岐うどん|冷凍そば|冷凍ラーメン|冷凍パスタ|frozen udon'],
  ['frozenGyoza', 180, 'freezer', 180, 'dumpling', '冷凍餃子|冷凍ぎょうざ|冷凍ギョーザ|冷凍しゅうまい|frozen gyoza|frozen dumpling'],
  ['frozenFriedRice', 180, 'freezer', 180, 'rice', '冷凍チャーハン|冷凍炒飯|冷凍ピラフ|本格炒め炒飯|frozen fried rice'],
  ['frozenRice', 30, 'freezer', 30, 'rice', '冷凍ごはん|冷凍ご飯|frozen rice'],
  ['seafoodMix', 180, 'freezer', 180, 'shrimp', 'シーフードミックス|seafood mix'],
  ['fishStick', 180, 'freezer', 180, 'fish', 'フィッシュスティック|fish stick|fish finger'],
  ['piePastry', 180, 'freezer', 180, 'croissant', 'パイシート|パイ生地|puff pastry|pie crust'],
];

// prettier-ignore
export const FROZEN_WORDS: FoodRow[] = [
  ['frozenFood', 90, 'freezer', 90, 'snowflake', '冷凍食品|冷凍|冷食|れいとう|フローズン|frozen food|frozen'],
];
