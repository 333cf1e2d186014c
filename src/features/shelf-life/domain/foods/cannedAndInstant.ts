import type {FoodRow} from '../foodTable';

// prettier-ignore
export const CANNED_AND_INSTANT_FOODS: FoodRow[] = [
  ['cannedTuna', 900, 'pantry', null, 'cannedFood', 'ツナ缶|ツナ|シーチキン|ライトツナ|まぐろ油漬|まぐろフレーク|canned tuna|tuna can|tuna in oil|ツナかん|tuna pouch'],
  ['cannedFish', 900, 'pantry', null, 'cannedFood', 'さば缶|鯖缶|さば水煮|鯖水煮|さばの水煮|さんま缶|鮭缶|canned fish|さばかん|さばみずに'],
  ['cannedSardines', 900, 'pantry', null, 'cannedFood', 'いわし缶|オイルサーディン|canned sardine'],
  ['anchovy', 365, 'pantry', null, 'cannedFood', 'アンチョビ|anchovy'],
  ['cannedMeat', 900, 'pantry', null, 'cannedFood', 'コンビーフ|corned beef'],
  ['luncheonMeat', 900, 'pantry', null, 'cannedFood', 'ランチョンミート|スパム|luncheon meat|spam'],
  ['cannedTomato', 730, 'pantry', null, 'cannedFood', 'トマト缶|ホールトマト|カットトマト|ダイストマト|トマト水煮|トマトの水煮|canned tomato|diced tomato|crushed tomato|トマトかん'],
  ['cannedCorn', 730, 'pantry', null, 'cannedFood', 'コーン缶|ホールコーン|クリームコーン|シャキッとコーン|canned corn'],
  ['cannedVegetable', 730, 'pantry', null, 'cannedFood', '野菜の缶詰|canned vegetable|hearts of palm|artichoke heart|roasted red pepper'],
  ['bakedBeans', 730, 'pantry', null, 'cannedFood', 'ベイクドビーンズ|baked beans|refried beans'],
  ['cannedFruit', 730, 'pantry', null, 'cannedFood', 'フルーツ缶|みかん缶|桃缶|パイン缶|シロップ漬|canned fruit'],
  ['coconutMilk', 540, 'pantry', null, 'cannedFood', 'ココナッツミルク|ココナツミルク|coconut milk|coconut cream'],
  ['curry', 365, 'pantry', null, 'curry', 'レトルトカレー|ボンカレー|咖喱屋カレー|カリー屋カレー|銀座カリー|カレー職人|カレー甘口|カレー中辛|カレー辛口|curry pouch'],
  ['packagedRice', 240, 'pantry', null, 'rice', 'パックごはん|パックご飯|ごはんパック|パックライス|レトルトごはん|レトルトご飯|サトウのごはん|包装米飯|アルファ米|microwave rice'],
  ['ricePorridge', 270, 'pantry', null, 'bowl', 'おかゆ|お粥|粥|がゆ|雑炊|ぞうすい|rice porridge'],
  ['soup', 240, 'pantry', null, 'bowl', 'カップスープ|わかめスープ|スープはるさめ|スープ春雨|はるさめスープ|春雨スープ|instant soup|cup soup|cream of mushroom soup|cream of chicken soup|condensed soup|じっくりコトコト|スープデリ'],
  ['cornSoup', 240, 'pantry', null, 'bowl', 'コーンスープ|コーンポタージュ|corn soup'],
  ['misoSoup', 150, 'pantry', null, 'bowl', '即席みそ汁|即席味噌汁|カップみそ汁|カップ味噌汁|生みそ汁|あさげ|ゆうげ|instant miso soup|ひるげ'],
  ['clearSoup', 270, 'pantry', null, 'bowl', 'お吸い物|お吸いもの|お吸物|clear soup'],
  ['babyFood', 365, 'pantry', null, 'babyBottle', 'ベビーフード|離乳食|baby food'],
  ['emergencyFood', 1095, 'pantry', null, 'cannedFood', '非常食|保存食|乾パン|カンパン|保存水|emergency food'],
];

// prettier-ignore
export const PACKAGING_WORDS: FoodRow[] = [
  ['cannedFood', 730, 'pantry', null, 'cannedFood', '缶詰|缶|かんづめ|缶づめ|canned food|canned|can|tinned'],
  ['jarredFood', 240, 'pantry', null, 'jar', '瓶詰|びん詰|チューブ|ペースト|jarred food|jarred|paste|ピューレ|ピュレ|puree'],
  ['boiledPack', 120, 'pantry', null, 'cannedFood', '水煮|boiled in water|みずに'],
  ['instantFood', 240, 'pantry', null, 'bowl', 'インスタント食品|インスタント|即席|レトルト|フリーズドライ|instant food|instant|retort|freeze-dried'],
  ['cupNoodles', 150, 'pantry', null, 'noodles', 'カップ麺|カップめん|カップラーメン|カップうどん|カップそば|カップ焼きそば|カップ焼そば|カップやきそば|ヌードル|cup ramen'],
  ['instantNoodles', 180, 'pantry', null, 'noodles', 'インスタントラーメン|インスタント麺|即席麺|即席めん|袋麺|袋めん|袋ラーメン|棒ラーメン|5食パック|ラーメン5食|instant noodle|instant ramen|ramen packet'],
];
