import type {FoodRow} from '../foodTable';

// prettier-ignore
export const FRESH_NOODLES: FoodRow[] = [
  ['udon', 7, 'fridge', 30, 'noodles', 'うどん|饂飩|きしめん|ほうとう|udon|udon noodle'],
  ['soba', 7, 'fridge', 30, 'noodles', 'そば|蕎麦|生そば|ゆでそば|soba|soba noodle'],
  ['ramen', 14, 'fridge', 30, 'noodles', 'ラーメン|らぁめん|拉麺|中華麺|中華めん|中華そば|生ラーメン|つけ麺|つけめん|ちゃんぽん|担々麺|担担麺|タンメン|まぜそば|油そば|ramen|ramen noodle'],
  ['yakisoba', 10, 'fridge', 30, 'noodles', '焼きそば|焼そば|やきそば|蒸し麺|蒸しめん|yakisoba|yakisoba noodle'],
  ['coldNoodles', 14, 'fridge', null, 'noodles', '冷やし中華|冷し中華|冷麺|冷めん|cold noodle'],
  ['freshPasta', 14, 'fridge', 30, 'spaghetti', '生パスタ|ニョッキ|ラビオリ|fresh pasta|gnocchi|ravioli'],
  ['dumplingWrappers', 14, 'fridge', 30, 'dumpling', '餃子の皮|ぎょうざの皮|ギョーザの皮|餃子皮|春巻きの皮|春巻の皮|はるまきの皮|ワンタンの皮|しゅうまいの皮|シューマイの皮|焼売の皮|dumpling wrapper|gyoza wrapper|wonton wrapper|spring roll wrapper'],
];

// prettier-ignore
export const DRIED_NOODLES: FoodRow[] = [
  ['pasta', 730, 'pantry', null, 'spaghetti', 'パスタ|スパゲッティ|スパゲティ|スパゲッティー|スパゲティー|スパゲッティーニ|リングイネ|フェットチーネ|カッペリーニ|サラスパ|pasta|spaghetti|linguine|fettuccine'],
  ['macaroni', 730, 'pantry', null, 'spaghetti', 'マカロニ|ペンネ|フジッリ|ファルファッレ|クスクス|macaroni|penne|fusilli|couscous'],
  ['somen', 540, 'pantry', null, 'noodles', 'そうめん|素麺|そーめん|ひやむぎ|冷麦|冷や麦|揖保乃糸|揖保の糸|somen'],
  ['glassNoodles', 540, 'pantry', null, 'noodles', '春雨|はるさめ|マロニー|くずきり|葛きり|glass noodle|vermicelli'],
  ['riceNoodles', 365, 'pantry', null, 'noodles', 'ビーフン|フォー|ライスペーパー|rice noodle|rice paper'],
  ['crispyNoodles', 120, 'pantry', null, 'noodles', '皿うどん|かた焼きそば|かた焼そば|crispy noodle'],
];
