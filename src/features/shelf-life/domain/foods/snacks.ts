import type {FoodRow} from '../foodTable';

// prettier-ignore
export const SNACKS: FoodRow[] = [
  ['potatoChips', 120, 'pantry', null, 'fries', 'ポテトチップス|ポテトチップ|ポテチ|チップス|チップ|potato chips|chip|crisps'],
  ['snack', 120, 'pantry', null, 'popcorn', 'スナック菓子|スナック|駄菓子|プレッツェル|snack|pretzel'],
  ['popcorn', 120, 'pantry', null, 'popcorn', 'ポップコーン|popcorn'],
  ['riceCrackers', 120, 'pantry', null, 'riceCracker', 'せんべい|煎餅|せんべえ|おかき|あられ|米菓|えびせん|揚げせん|揚げ餅|かきもち|rice cracker|senbei'],
  ['cookies', 180, 'pantry', null, 'cookie', 'クッキー|ビスケット|サブレ|ウエハース|ラングドシャ|ゴーフル|ボーロ|ラスク|ちんすこう|cookie|biscuit|wafer|shortbread'],
  ['crackers', 180, 'pantry', null, 'cookie', 'クラッカー|cracker'],
  ['chocolate', 240, 'pantry', null, 'chocolate', 'チョコレート|チョコ|板チョコ|ショコラ|カカオ|chocolate'],
  ['freshChocolate', 21, 'fridge', 30, 'chocolate', '生チョコ|生チョコレート|ganache'],
  ['candy', 300, 'pantry', null, 'candy', '飴|あめ|のど飴|のどあめ|キャンディ|キャンディー|キャンデー|ドロップ|金平糖|キャラメル|candy|caramel|lollipop|toffee'],
  ['gummy', 210, 'pantry', null, 'candy', 'グミ|gummy|gummi'],
  ['gum', 365, 'pantry', null, 'candy', 'ガム|チューインガム|キシリトール|chewing gum|gum'],
  ['ramuneCandy', 270, 'pantry', null, 'candy', 'ラムネ|タブレット菓子|塩分チャージ|ramune'],
  ['marshmallow', 180, 'pantry', null, 'candy', 'マシュマロ|わたがし|綿菓子|marshmallow'],
  ['karinto', 120, 'pantry', null, 'cookie', 'かりんとう|けんぴ|芋けんぴ|おこし|甘納豆|豆菓子|ふ菓子|karinto'],
  ['roastedChestnuts', 150, 'pantry', null, 'chestnut', '甘栗|むき栗|roasted chestnut'],
  ['driedSquid', 120, 'pantry', null, 'squid', 'さきいか|するめ|あたりめ|いかくん|くんさき|チーズ鱈|チータラ|チーズたら|鮭とば|貝ひも|珍味|dried squid'],
  ['energyBar', 210, 'pantry', null, 'chocolate', 'シリアルバー|プロテインバー|栄養バー|energy bar|protein bar|granola bar'],
  ['yokan', 180, 'pantry', null, 'dango', 'ようかん|羊羹|羊かん|水ようかん|yokan'],
  ['bakedSweets', 30, 'pantry', 60, 'cake', '焼き菓子|焼菓子|マドレーヌ|フィナンシェ|バウムクーヘン|バームクーヘン|バウム|パウンドケーキ|ブラウニー|ガレット|madeleine|pound cake|brownie|baumkuchen'],
  ['castella', 14, 'pantry', 30, 'cake', 'カステラ|castella'],
  ['jelly', 90, 'fridge', null, 'custard', 'ゼリー|ジュレ|ナタデココ|寒天ゼリー|jelly|jello'],
];

// prettier-ignore
export const FRESH_SWEETS: FoodRow[] = [
  ['cake', 2, 'fridge', 21, 'cake', 'ケーキ|ショートケーキ|ロールケーキ|スポンジケーキ|モンブラン|ティラミス|ミルフィーユ|cake|sponge cake|shortcake|cupcake|tiramisu'],
  ['cheesecake', 5, 'fridge', 30, 'cake', 'チーズケーキ|レアチーズ|スフレ|ガトーショコラ|cheesecake'],
  ['pie', 4, 'fridge', 30, 'cake', 'パイ|アップルパイ|タルト|スイートポテト|カヌレ|マカロン|pie|tart|macaron'],
  ['creamPuff', 3, 'fridge', 21, 'cake', 'シュークリーム|シュー|エクレア|クレープ|cream puff|eclair|crepe'],
  ['pudding', 10, 'fridge', null, 'custard', 'プリン|プディング|ブリュレ|ババロア|パンナコッタ|ムース|pudding|custard|mousse'],
  ['chilledDessert', 14, 'fridge', null, 'custard', '杏仁豆腐|杏仁|コーヒーゼリー|牛乳寒天|あんみつ|みつ豆|ところてん|心太|almond jelly|coffee jelly'],
  ['parfait', 2, 'fridge', null, 'iceCream', 'パフェ|ぜんざい|おしるこ|parfait'],
  ['daifuku', 3, 'pantry', 30, 'dango', '大福|だいふく|桜餅|桜もち|柏餅|かしわ餅|草餅|草もち|わらび餅|わらびもち|くず餅|daifuku'],
  ['dango', 2, 'pantry', 30, 'dango', '団子|だんご|みたらし|おはぎ|ぼたもち|dango'],
  ['manju', 7, 'pantry', 30, 'dango', 'まんじゅう|饅頭|和菓子|きんつば|ういろう|八つ橋|栗きんとん|manju|wagashi'],
  ['monaka', 21, 'pantry', null, 'dango', 'もなか|最中|月餅|monaka'],
  ['dorayaki', 7, 'pantry', 30, 'pancakes', 'どら焼き|どら焼|どらやき|dorayaki'],
  ['taiyaki', 2, 'pantry', 30, 'fish', 'たい焼き|たい焼|たいやき|鯛焼|今川焼|大判焼|taiyaki'],
];
