import type {FoodRow} from '../foodTable';

// prettier-ignore
export const SOY_FOODS: FoodRow[] = [
  ['tofu', 5, 'fridge', 30, 'tofu', '豆腐|とうふ|どうふ|豆富|冷奴|冷ややっこ|tofu|bean curd'],
  ['packedTofu', 21, 'fridge', 30, 'tofu', '充填豆腐|充てん豆腐|packed tofu'],
  ['silkenTofu', 5, 'fridge', 30, 'tofu', '絹ごし豆腐|絹豆腐|絹とうふ|絹ごし|きぬごし|きぬとうふ|きぬどうふ|絹3P|絹3個|絹こし|silken tofu'],
  ['firmTofu', 5, 'fridge', 30, 'tofu', '木綿豆腐|もめん豆腐|木綿とうふ|木綿|もめん|firm tofu'],
  ['grilledTofu', 5, 'fridge', 30, 'tofu', '焼き豆腐|焼豆腐|grilled tofu'],
  ['sesameTofu', 21, 'fridge', null, 'tofu', 'ごま豆腐|胡麻豆腐|ごまどうふ|ごまとうふ|sesame tofu'],
  ['friedTofu', 6, 'fridge', 30, 'tofu', '油揚げ|油揚|油あげ|あぶらあげ|あぶらげ|うす揚げ|うすあげ|薄揚げ|きざみ揚げ|きざみあげ|すしあげ|寿司揚げ|お揚げ|fried tofu|aburaage|刻み揚げ|刻みあげ|京あげ|京揚げ|手揚げ|小あげ|小揚げ'],
  ['seasonedFriedTofu', 30, 'fridge', 30, 'tofu', '味付いなり|味付けいなり|いなりあげ|いなり揚げ|いなりの皮|味付あげ|味付け油揚げ|inari pouch'],
  ['thickFriedTofu', 5, 'fridge', 30, 'tofu', '厚揚げ|厚揚|厚あげ|あつあげ|生揚げ|生揚|絹揚げ|atsuage'],
  ['ganmodoki', 5, 'fridge', 30, 'oden', 'がんもどき|がんも|ひろうす|ganmodoki'],
  ['natto', 8, 'fridge', 60, 'beans', '納豆|なっとう|なっとー|ひきわり|金のつぶ|おかめ納豆|極小粒|natto'],
  ['okara', 3, 'fridge', 30, 'beans', 'おから|卯の花|うの花|okara'],
  ['yuba', 5, 'fridge', 30, 'tofu', '湯葉|ゆば|yuba|tofu skin'],
  ['freshWheatGluten', 4, 'fridge', 30, 'tofu', '生麩|なまふ|fresh wheat gluten|seitan'],
  ['soyMilk', 60, 'pantry', null, 'milk', '豆乳|とうにゅう|ソイミルク|豆乳飲料|調製豆乳|無調整豆乳|soy milk|soya milk'],
  ['plantMilk', 120, 'pantry', null, 'milk', 'アーモンドミルク|アーモンド効果|オーツミルク|ライスミルク|almond milk|oat milk|rice milk|oatly|cashew milk'],
  ['tempeh', 14, 'fridge', 90, 'beans', 'テンペ|tempeh'],
  ['simmeredBeans', 30, 'fridge', 30, 'beans', '煮豆|おまめさん|うぐいす豆|こんぶ豆|昆布豆|五目豆|simmered bean|にまめ'],
  ['steamedBeans', 60, 'pantry', null, 'beans', '蒸し大豆|蒸し豆|サラダ豆|ミックスビーンズ|大豆水煮|大豆の水煮|水煮大豆|steamed bean'],
  ['konjac', 45, 'fridge', null, 'oden', 'こんにゃく|蒟蒻|板こん|玉こん|konjac|konnyaku|いたこん|つきこん'],
  ['sashimiKonjac', 30, 'fridge', null, 'oden', '刺身こんにゃく|さしみこんにゃく|sashimi konjac'],
  ['shirataki', 45, 'fridge', null, 'noodles', 'しらたき|白滝|糸こんにゃく|糸こん|shirataki|shirataki noodle|いとこん|いとこんにゃく'],
];
