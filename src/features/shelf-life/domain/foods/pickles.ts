import type {FoodRow} from '../foodTable';

// prettier-ignore
export const PICKLES: FoodRow[] = [
  ['kimchi', 21, 'fridge', 30, 'hotPepper', 'キムチ|カクテキ|こくうま|kimchi'],
  ['umeboshi', 180, 'fridge', null, 'jar', '梅干し|梅干|うめぼし|梅ぼし|南高梅|小梅|はちみつ梅|しそ梅|かつお梅|カリカリ梅|ねり梅|梅肉|梅漬|自家製梅干|umeboshi|pickled plum'],
  ['saltedCherryBlossom', 180, 'fridge', null, 'jar', '桜の塩漬け|桜の花の塩漬け|桜の葉の塩漬け|salted cherry blossom'],
  ['takuan', 45, 'fridge', null, 'jar', 'たくあん|沢庵|たくわん|つぼ漬|いぶりがっこ|べったら|takuan|pickled radish'],
  ['lightPickles', 5, 'fridge', null, 'cucumber', '浅漬け|浅漬|あさづけ|一夜漬|お新香|おしんこ|千枚漬|白菜漬|asazuke|一本漬'],
  ['chorogi', 60, 'fridge', null, 'jar', 'ちょろぎ|chorogi'],
  ['branPickles', 5, 'fridge', null, 'cucumber', 'ぬか漬け|ぬか漬|糠漬|nukazuke|ぬかづけ'],
  ['leafPickles', 14, 'fridge', 30, 'leafyGreen', '野沢菜|広島菜|のざわな|ひろしまな|すぐき|pickled greens'],
  ['takana', 45, 'fridge', 60, 'leafyGreen', '高菜漬|高菜|たかな|takana'],
  ['fukujinzuke', 90, 'fridge', null, 'jar', '福神漬け|福神漬|ふくじんづけ|fukujinzuke'],
  ['shibazuke', 45, 'fridge', null, 'jar', 'しば漬け|しば漬|柴漬|しばづけ|きゅうりのキューちゃん|わさび漬|shibazuke'],
  ['narazuke', 90, 'fridge', null, 'jar', '奈良漬|narazuke|ならづけ'],
  ['rakkyo', 120, 'fridge', null, 'jar', 'らっきょう|らっきょ|rakkyo'],
  ['pickledGinger', 120, 'fridge', null, 'ginger', '紅しょうが|紅生姜|べにしょうが|pickled ginger'],
  ['gari', 120, 'fridge', null, 'ginger', 'ガリ|甘酢生姜|甘酢しょうが|岩下の新生姜|gari'],
  ['menma', 120, 'pantry', null, 'jar', 'メンマ|しなちく|menma'],
  ['zhaCai', 180, 'pantry', null, 'jar', 'ザーサイ|搾菜|zha cai'],
  ['westernPickles', 270, 'pantry', null, 'cucumber', 'ピクルス|gherkin|dill pickle|relish|コルニッション|cornichon|pepperoncini|pickled jalapeno|pickled onion'],
  ['sauerkraut', 180, 'pantry', null, 'cucumber', 'ザワークラウト|sauerkraut'],
  ['capers', 365, 'pantry', null, 'cucumber', 'ケッパー|ケイパー|caper'],
  ['tsukudani', 90, 'fridge', null, 'jar', '佃煮|つくだ煮|つくだに|しぐれ煮|甘露煮|くぎ煮|ごま昆布|しそ昆布|ふじっ子煮|昆布巻|田作り|tsukudani|でんぶ|田麩|きゃらぶき|時雨煮|ごまめ|渋皮煮'],
  ['nametake', 270, 'pantry', null, 'jar', 'なめたけ|なめ茸|ごはんですよ|nametake'],
];

/** Ranked below raw meat and fish, so that 豚ロース味噌漬 stays pork. */
// prettier-ignore
export const PICKLING_WORDS: FoodRow[] = [
  ['pickles', 21, 'fridge', null, 'jar', '漬物|漬け物|つけもの|漬け|漬|づけ|pickle|pickled|tsukemono|からし茄子|からしなす'],
  ['olives', 365, 'pantry', null, 'olive', 'オリーブ|olive|kalamata'],
];
