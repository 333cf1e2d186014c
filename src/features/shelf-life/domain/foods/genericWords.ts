import type {FoodRow} from '../foodTable';

/** Categories, makers and ambiguous words, used when nothing else matches. */
// prettier-ignore
export const GENERIC_FOODS: FoodRow[] = [
  ['otherBeans', 120, 'pantry', null, 'beans', '豆|まめ|ビーンズ|bean'],
  ['otherUme', 120, 'fridge', null, 'jar', '梅|うめ|ume'],
  ['otherCut', 2, 'fridge', 21, 'meat', '切り落とし|切落し|切落|切り落し|きりおとし|赤身|白身|たたき|あら|加熱用|生食用|offcut|カマ|さく|うす切り|薄切り|角切り|ぶつ切り'],
  ['otherDish', 2, 'fridge', 30, 'plate', '料理|盛り合わせ|盛合せ|ランチ|デリカ|とろろ|meal|lunch|dinner|deli|コンフィ|ガランティーヌ|ブルスケッタ|ピンチョス|カナッペ|前菜|タパス|bruschetta|appetizer|antipasto|tapas'],
  ['otherSmokedFood', 14, 'fridge', 30, 'bacon', '燻製|くんせい|スモーク|smoked food|smoked'],
  ['otherDairy', 10, 'fridge', null, 'milk', '乳製品|乳|乳酸菌|メグミルク|低脂肪|dairy'],
  ['otherBakery', 3, 'pantry', 30, 'bread', 'ベーカリー|ヤマザキ|山崎製パン|パスコ|フジパン|神戸屋|ロール|bakery|Pasco'],
  ['otherDessert', 4, 'fridge', null, 'cake', 'デザート|スイーツ|洋菓子|生菓子|カスタード|dessert'],
  ['otherSweets', 150, 'pantry', null, 'cookie', 'お菓子|菓子|おかし|おやつ|おつまみ|バニラ|うすしお|カルビー|湖池屋|コイケヤ|ブルボン|亀田|三幸|ロッテ|グリコ|不二家|東ハト|カンロ|味覚糖|ギンビス|製菓|sweets|Calbee|カール|森永|明治|でん六|なとり|岩塚|春日井|ナビスコ'],
  ['otherSeasoning', 270, 'pantry', null, 'jar', 'たれ|だれ|マヨ|味の素|キッコーマン|ミツカン|キユーピー|エバラ|ヤマサ|カゴメ|エスビー|永谷園|丸美屋|桃屋|マルコメ|はごろも|ママー|日清|牛角|叙々苑|condiment|dip|Ajinomoto|Kewpie|vanilla|ranch|ハウス|モランボン|ダイショー|ヤマキ|にんべん|李錦記|ハインツ|デルモンテ|オタフク|ブルドック|フンドーキン|ヒガシマル|ギャバン|Heinz|McCormick|アヲハタ|ボスコ'],
  ['otherFood', 7, 'fridge', null, 'plate', '食品|食料品|食材|food|grocery'],
];

// prettier-ignore
export const GENERIC_GOODS: FoodRow[] = [
  ['otherGoods', 365, 'pantry', null, 'basket', '日用品|雑貨|用品|消耗品|詰め替え|詰替|つめかえ|詰換|本体|使い捨て|の香り|無香料|抗菌|花王|ライオン|ユニチャーム|小林製薬|エステー|ダイソー|household goods|refill|disposable|scented'],
  ['otherSupplies', 365, 'pantry', null, 'package', '袋|箱|ネット|ボトル|カップ|バッグ|ボックス|カード|ペット|bag|box|sheet|spray|gel|wrap|cup|card|pad|bottle|スタイ|タップ|リボン|飼料|かかと|ribbon'],
  ['otherUtensil', 365, 'pantry', null, 'pan', '鍋|なべ|ざる|プレート|pot|utensil'],
  ['otherPlant', 365, 'pantry', null, 'tulip', '花|種|土|plant|seed'],
];

/** After a food, these name an object: ゼリー型, but not 型抜きクッキー. */
// prettier-ignore
export const OBJECT_WORDS: FoodRow[] = [
  ['otherKitchenware', 365, 'pantry', null, 'pan', 'キッチン雑貨|型|鉢|椀|ボウル|グラス|石|樽|網|ジャー|クーラー|棚|ラック|ボード|紙|シート|フィルム|カバー|ガード|フック|つぶし|の皮むき|水切り|kitchenware|pan|plate|bowl|glass|dish|tray|stand|board|stone|table|basket|cooler|jug|paddle|cover|mill|tank|keeper|saver|トレー|トレイ|ディッシュ|ミル|潰し|さじ|匙|差し|立て|置き|掛け|受け|台|かご|へら|ばさみ|糸|布|クロス|ラベル|模型|liner|clip|gun|scale|cozy|caddy|bin|メジャー|ガラス|絞り|スプレー|ジェル|stirrer|mould|thermos|cage|wire|feed|flosser|remover|ボタン|巾着|パステル|仕切り|パンチ|trap|穴あけ|プレス|ストーン|ベラ|フタ|キャップ|ハンドル|ノズル|ポンプ|ワゴン|テーブル|グッズ|チャーム|ポスター|server|poacher|crate|pail|carafe|canister|cruet|platter|tumbler|flask|lid|pump|nozzle|tester|baller|huller|ricer|reamer|sharpener|sealer|separator|spreader|turner|lifter|carrier|protector|sleeve|charm|magnet|poster|ornament|costume'],
  ['seedling', 365, 'pantry', null, 'seedling', '苗|の種|の土|栽培セット|栽培キット|seedling|タネ|の木|の枝'],
];
