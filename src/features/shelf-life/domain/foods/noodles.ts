import type {FoodRow} from '../foodTable';

// prettier-ignore
export const FRESH_NOODLES: FoodRow[] = [
  ['udon', 7, 'fridge', 30, 'noodles', 'うどん|饂飩|udon|udon noodle'],
  ['kishimen', 10, 'fridge', 30, 'noodles', 'きしめん|kishimen'],
  ['hoto', 14, 'fridge', 30, 'noodles', 'ほうとう|hoto'],
  ['soba', 7, 'fridge', 30, 'noodles', 'そば|蕎麦|生そば|ゆでそば|soba|soba noodle'],
  ['ramen', 14, 'fridge', 30, 'noodles', 'ラーメン|らぁめん|拉麺|中華麺|中華めん|中華そば|生ラーメン|担々麺|担担麺|タンメン|まぜそば|油そば|ramen|ramen noodle|ちゅうかめん|ちゅうかそば|たんたんめん'],
  ['tsukemen', 14, 'fridge', 30, 'noodles', 'つけ麺|つけめん|tsukemen'],
  ['champon', 7, 'fridge', 30, 'noodles', 'ちゃんぽん|champon'],
  ['yakisoba', 10, 'fridge', 30, 'noodles', '焼きそば|焼そば|やきそば|蒸し麺|蒸しめん|yakisoba|yakisoba noodle'],
  ['coldNoodles', 14, 'fridge', null, 'noodles', '冷やし中華|冷し中華|cold noodle|ひやしちゅうか'],
  ['reimen', 30, 'fridge', null, 'noodles', '冷麺|冷めん|naengmyeon|れいめん'],
  ['freshPasta', 14, 'fridge', 30, 'spaghetti', '生パスタ|ラビオリ|fresh pasta|ravioli|トルテリーニ|tortellini'],
  ['gnocchi', 21, 'fridge', 30, 'spaghetti', 'ニョッキ|gnocchi'],
  ['dumplingWrappers', 14, 'fridge', 30, 'dumpling', '餃子の皮|ぎょうざの皮|ギョーザの皮|餃子皮|dumpling wrapper|gyoza wrapper'],
  ['springRollWrappers', 21, 'fridge', 30, 'dumpling', '春巻きの皮|春巻の皮|はるまきの皮|spring roll wrapper'],
  ['wontonWrappers', 14, 'fridge', 30, 'dumpling', 'ワンタンの皮|しゅうまいの皮|シューマイの皮|焼売の皮|wonton wrapper'],
];

// prettier-ignore
export const DRIED_NOODLES: FoodRow[] = [
  ['pasta', 730, 'pantry', null, 'spaghetti', 'パスタ|スパゲッティ|スパゲティ|スパゲッティー|スパゲティー|スパゲッティーニ|リングイネ|フェットチーネ|カッペリーニ|サラスパ|スパゲ|pasta|spaghetti|linguine|fettuccine|angel hair|タリアテッレ|パッパルデッレ|フェデリーニ|ブカティーニ|バリラ|ディチェコ|ラザニアシート|tagliatelle|pappardelle|bucatini|lasagna noodle|lasagna sheet|egg noodle'],
  ['macaroni', 730, 'pantry', null, 'spaghetti', 'マカロニ|フジッリ|ファルファッレ|macaroni|fusilli|リガトーニ|オレキエッテ|コンキリエ|カサレッチェ|orzo|rigatoni|rotini|farfalle|ziti|orecchiette|ditalini'],
  ['penne', 730, 'pantry', null, 'spaghetti', 'ペンネ|penne'],
  ['couscous', 365, 'pantry', null, 'spaghetti', 'クスクス|couscous'],
  ['somen', 540, 'pantry', null, 'noodles', 'そうめん|素麺|そーめん|揖保乃糸|揖保の糸|somen|温麺|うーめん|半田めん'],
  ['hiyamugi', 540, 'pantry', null, 'noodles', 'ひやむぎ|冷麦|冷や麦|hiyamugi'],
  ['glassNoodles', 540, 'pantry', null, 'noodles', '春雨|はるさめ|glass noodle|vermicelli'],
  ['kuzukiri', 540, 'pantry', null, 'noodles', 'くずきり|葛きり|マロニー|kuzukiri|葛切'],
  ['riceNoodles', 365, 'pantry', null, 'noodles', 'ビーフン|フォー|rice noodle'],
  ['ricePaper', 365, 'pantry', null, 'noodles', 'ライスペーパー|生春巻きの皮|rice paper'],
  ['crispyNoodles', 120, 'pantry', null, 'noodles', '皿うどん|かた焼きそば|かた焼そば|crispy noodle|さらうどん'],
];

// prettier-ignore
export const NOODLE_WORDS: FoodRow[] = [
  ['otherNoodles', 10, 'fridge', 30, 'noodles', '麺|めん|生麺|ゆで麺|noodle'],
];
