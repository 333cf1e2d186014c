import type {FoodRow} from '../foodTable';

// prettier-ignore
export const GRAINS_AND_NUTS: FoodRow[] = [
  ['rice', 60, 'pantry', null, 'rice', '米|お米|こめ|おこめ|白米|精米|無洗米|新米|こしひかり|あきたこまち|ひとめぼれ|ななつぼし|ゆめぴりか|つや姫|ひのひかり|ササニシキ|はえぬき|まっしぐら|ミルキークイーン|ジャスミンライス|rice'],
  ['brownRice', 120, 'pantry', null, 'grain', '玄米|げんまい|もち米|餅米|もちごめ|brown rice'],
  ['mixedGrains', 270, 'pantry', null, 'grain', '雑穀|雑穀米|十六穀|十六穀ごはん|五穀米|もち麦|押し麦|押麦|大麦|はと麦|キヌア|チアシード|mixed grain|barley|quinoa|chia|millet|flaxseed'],
  ['sesame', 180, 'pantry', null, 'grain', 'ごま|胡麻|いりごま|すりごま|ねりごま|セサミ|sesame|tahini'],
  ['driedBeans', 365, 'pantry', null, 'beans', '大豆|だいず|小豆|あずき|黒豆|金時豆|ひよこ豆|レンズ豆|いんげん豆|花豆|緑豆|dried bean|soybean|azuki|chickpea|lentil|kidney bean|black bean'],
  ['nuts', 150, 'pantry', null, 'peanuts', 'ナッツ|ミックスナッツ|カシューナッツ|マカダミア|ピスタチオ|ヘーゼルナッツ|松の実|かぼちゃの種|ひまわりの種|nut|cashew|pistachio|macadamia|pecan|hazelnut|pumpkin seed|sunflower seed'],
  ['almonds', 180, 'pantry', null, 'peanuts', 'アーモンド|almond'],
  ['walnuts', 150, 'pantry', null, 'peanuts', 'くるみ|胡桃|walnut'],
  ['peanuts', 120, 'pantry', null, 'peanuts', 'ピーナッツ|ピーナツ|落花生|らっかせい|バタピー|peanut'],
  ['coconut', 180, 'pantry', null, 'chestnut', 'ココナッツ|ココナツ|coconut'],
  ['nori', 240, 'pantry', null, 'riceBall', 'のり|海苔|焼きのり|焼のり|やきのり|味のり|味付のり|味付けのり|あじつけのり|もみのり|おにぎりのり|おにぎり海苔|手巻のり|手巻きのり|寿司のり|すしのり|nori|seaweed|sushi nori'],
  ['greenLaver', 240, 'pantry', null, 'herb', '青のり|あおのり|青海苔|あおさ|aonori'],
  ['kombu', 365, 'pantry', null, 'herb', '昆布|こんぶ|だし昆布|出汁昆布|だしこんぶ|kombu|kelp'],
  ['wakame', 180, 'pantry', null, 'herb', 'わかめ|若布|カットわかめ|海藻|wakame'],
  ['hijiki', 365, 'pantry', null, 'herb', 'ひじき|芽ひじき|hijiki'],
];

// prettier-ignore
export const DRY_GOODS: FoodRow[] = [
  ['flour', 270, 'pantry', null, 'grain', '小麦粉|こむぎこ|薄力粉|はくりきこ|強力粉|中力粉|全粒粉|粉|flour|cornmeal'],
  ['starch', 365, 'pantry', null, 'grain', '片栗粉|かたくりこ|かたくり粉|コーンスターチ|くず粉|葛粉|でんぷん|タピオカ|starch|cornstarch|tapioca'],
  ['riceFlour', 270, 'pantry', null, 'grain', '米粉|白玉粉|上新粉|だんご粉|もち粉|そば粉|rice flour'],
  ['batterMix', 300, 'pantry', null, 'pancakes', 'ホットケーキミックス|パンケーキミックス|ケーキミックス|クッキーミックス|ミックス粉|天ぷら粉|てんぷら粉|お好み焼き粉|お好み焼粉|たこ焼き粉|たこ焼粉|から揚げ粉|唐揚げ粉|からあげ粉|pancake mix|cake mix'],
  ['breadcrumbs', 150, 'pantry', 180, 'bread', 'パン粉|ぱんこ|クルトン|breadcrumb|panko|crouton'],
  ['kinako', 180, 'pantry', null, 'beans', 'きな粉|きなこ|黄粉|おからパウダー|kinako'],
  ['leavening', 365, 'pantry', null, 'jar', 'ベーキングパウダー|ドライイースト|イースト|重曹|膨張剤|baking powder|baking soda|yeast'],
  ['gelatin', 540, 'pantry', null, 'jar', 'ゼラチン|粉寒天|棒寒天|糸寒天|寒天|かんてん|アガー|ゼライス|gelatin|agar'],
  ['flavoring', 540, 'pantry', null, 'jar', 'バニラエッセンス|バニラオイル|バニラビーンズ|食紅|食用色素|アラザン|チョコペン|vanilla extract|food coloring|sprinkles'],
  ['cereal', 180, 'pantry', null, 'bowl', 'シリアル|コーンフレーク|コーンフロスティ|グラノーラ|グラノラ|フルグラ|ミューズリー|オールブラン|cereal|corn flake|granola|muesli'],
  ['oatmeal', 270, 'pantry', null, 'bowl', 'オートミール|オーツ麦|oatmeal|oat'],
  ['mochi', 270, 'pantry', 365, 'riceCracker', '切り餅|切餅|切りもち|きりもち|丸餅|丸もち|鏡餅|お餅|おもち|トッポギ|mochi|rice cake'],
  ['bonitoFlakes', 270, 'pantry', null, 'fish', 'かつお節|かつおぶし|鰹節|削り節|削りぶし|けずりぶし|花かつお|花がつお|かつおパック|かつお削り|さば節|厚削り|bonito flake|katsuobushi'],
  ['driedSardines', 180, 'pantry', null, 'fish', '煮干し|煮干|にぼし|いりこ|アーモンドフィッシュ|アーモンド小魚|小魚アーモンド|niboshi'],
  ['driedShrimp', 150, 'pantry', null, 'shrimp', '桜えび|桜海老|さくらえび|干しえび|干し海老|dried shrimp'],
  ['saltedKombu', 240, 'pantry', null, 'herb', '塩昆布|塩こんぶ|しおこんぶ|とろろ昆布|とろろこんぶ|おぼろ昆布|おしゃぶり昆布|酢昆布|salted kombu'],
  ['driedShiitake', 365, 'pantry', null, 'mushroom', '干ししいたけ|干し椎茸|干椎茸|乾しいたけ|ほししいたけ|どんこ|きくらげ|木耳|dried shiitake'],
  ['driedDaikon', 180, 'pantry', null, 'carrot', '切り干し大根|切干大根|切干し大根|切り干しだいこん|きりぼし|かんぴょう|干瓢|dried daikon'],
  ['freezeDriedTofu', 180, 'pantry', null, 'tofu', '高野豆腐|こうや豆腐|こうやどうふ|高野どうふ|凍り豆腐|freeze-dried tofu'],
  ['soyMeat', 270, 'pantry', null, 'beans', '大豆ミート|ソイミート|soy meat'],
  ['wheatGluten', 270, 'pantry', null, 'bread', '麩|お麩|おふ|焼き麩|焼きふ|車麩|wheat gluten'],
  ['tempuraBits', 90, 'pantry', 90, 'friedShrimp', '天かす|てんかす|揚げ玉|揚玉|あげ玉|フライドオニオン|フライドガーリック|tempura bits'],
  ['redBeanPaste', 180, 'pantry', 60, 'beans', 'あんこ|餡|こしあん|つぶあん|粒あん|ゆであずき|ゆで小豆|red bean paste|anko'],
  ['driedFruit', 180, 'pantry', null, 'grapes', 'ドライフルーツ|レーズン|干しぶどう|プルーン|デーツ|クコの実|なつめ|dried fruit|raisin|prune|dates'],
  ['driedSweetPotato', 60, 'pantry', 180, 'sweetPotato', '干し芋|干しいも|ほしいも|干芋|dried sweet potato'],
  ['driedPersimmon', 30, 'fridge', 180, 'tangerine', '干し柿|干柿|ほしがき|あんぽ柿|市田柿|dried persimmon'],
  ['koji', 90, 'fridge', 180, 'grain', '米こうじ|米麹|米糀|酒粕|酒かす|さけかす|ぬか床|いりぬか|rice koji|sake lees'],
  ['proteinPowder', 365, 'pantry', null, 'jar', 'プロテイン|ホエイ|青汁|protein powder|whey'],
];

// prettier-ignore
export const DRIED_WORDS: FoodRow[] = [
  ['driedFood', 180, 'pantry', null, 'grain', '乾物|乾燥|乾|干し|素干し|ドライ|パウダー|粉末|顆粒|フレーク|dried food|dried|dry|powder|powdered'],
  ['driedNoodles', 365, 'pantry', null, 'noodles', '乾麺|乾めん|干しうどん|干しそば|dried noodle'],
];
