import type {FoodRow} from '../foodTable';

/** These also name flavours, so they yield to any product: パン チーズ. */
// prettier-ignore
export const DAIRY_AND_EGGS: FoodRow[] = [
  ['milk', 7, 'fridge', null, 'milk', '牛乳|ぎゅうにゅう|ミルク|加工乳|生乳|特濃|milk|buttermilk'],
  ['lowFatMilk', 7, 'fridge', null, 'milk', '低脂肪乳|低脂肪牛乳|無脂肪乳|low-fat milk|skim milk'],
  ['egg', 14, 'fridge', null, 'egg', '卵|たまご|玉子|鶏卵|鶏の卵|生卵|赤玉|エッグ|ヨード卵|鶏のたまご|鶏たまご|鶏の玉子|egg|chicken egg'],
  ['quailEgg', 14, 'fridge', null, 'egg', 'うずらの卵|うずら卵|うずら|quail egg'],
  ['separatedEgg', 2, 'fridge', 30, 'egg', '卵黄|卵白|溶き卵|egg yolk|egg white'],
  ['butter', 90, 'fridge', 180, 'butter', 'バター|butter|ghee'],
  ['cheese', 60, 'fridge', 60, 'cheese', 'チーズ|プロセスチーズ|cheese'],
  ['cream', 14, 'fridge', 30, 'milk', '生クリーム|クリーム|純生クリーム|cream|heavy cream|half and half'],
];

// prettier-ignore
export const DAIRY_AND_EGG_PRODUCTS: FoodRow[] = [
  ['yogurt', 14, 'fridge', 30, 'bowl', 'ヨーグルト|ヨーグル|ブルガリア|ビヒダス|ナチュレ|ダノン|ソフール|ガセリ菌|ヨーグ|牧場の朝|yogurt|yoghurt|R-1|LG21|YG'],
  ['greekYogurt', 14, 'fridge', 30, 'bowl', 'ギリシャヨーグルト|パルテノ|オイコス|greek yogurt'],
  ['yogurtDrink', 14, 'fridge', null, 'milk', '飲むヨーグルト|のむヨーグルト|ヨーグルトドリンク|ジョア|ラッシー|yogurt drink|kefir'],
  ['probioticDrink', 14, 'fridge', null, 'milk', '乳酸菌飲料|ヤクルト|ピルクル|ラブレ|マミー|ミルミル|probiotic drink|yakult'],
  ['flavoredMilk', 10, 'fridge', null, 'milk', 'コーヒー牛乳|乳飲料|いちご牛乳|フルーツ牛乳|いちごオレ|バナナオレ|フルーツオレ|抹茶オレ|雪印コーヒー|flavored milk|chocolate milk'],
  ['longLifeMilk', 60, 'pantry', null, 'milk', 'ロングライフ牛乳|LL牛乳|long-life milk'],
  ['slicedCheese', 90, 'fridge', null, 'cheese', 'スライスチーズ|とろけるスライス|sliced cheese|cheese slice'],
  ['shreddedCheese', 30, 'fridge', 60, 'cheese', 'ピザ用チーズ|ピザチーズ|とろけるチーズ|シュレッドチーズ|ミックスチーズ|シュレッド|shredded cheese'],
  ['portionCheese', 90, 'fridge', null, 'cheese', 'ベビーチーズ|6Pチーズ|キャンディチーズ|portion cheese|QBB'],
  ['stringCheese', 60, 'fridge', null, 'cheese', 'さけるチーズ|ストリングチーズ|string cheese'],
  ['smokedCheese', 90, 'fridge', null, 'cheese', 'スモークチーズ|smoked cheese'],
  ['creamCheese', 45, 'fridge', 60, 'cheese', 'クリームチーズ|フィラデルフィア|cream cheese|kiri'],
  ['camembert', 45, 'fridge', 60, 'cheese', 'カマンベール|カマンベールチーズ|ブリーチーズ|camembert|brie'],
  ['mozzarella', 14, 'fridge', 30, 'cheese', 'モッツァレラ|モッツァレラチーズ|モツァレラ|ブッラータ|mozzarella'],
  ['freshCheese', 14, 'fridge', null, 'cheese', 'カッテージチーズ|cottage cheese'],
  ['mascarpone', 21, 'fridge', null, 'cheese', 'マスカルポーネ|mascarpone'],
  ['ricotta', 14, 'fridge', null, 'cheese', 'リコッタ|ricotta'],
  ['feta', 30, 'fridge', null, 'cheese', 'フェタチーズ|feta'],
  ['agedCheese', 60, 'fridge', 60, 'cheese', 'チェダーチーズ|チェダー|エメンタール|グリュイエール|ミモレット|ラクレット|パルミジャーノ|cheddar|gruyere'],
  ['gouda', 60, 'fridge', 60, 'cheese', 'ゴーダチーズ|ゴーダ|gouda'],
  ['blueCheese', 30, 'fridge', 60, 'cheese', 'ブルーチーズ|ゴルゴンゾーラ|blue cheese|gorgonzola'],
  ['gratedCheese', 180, 'pantry', null, 'cheese', '粉チーズ|パルメザン|parmesan|grated cheese'],
  ['margarine', 120, 'fridge', null, 'butter', 'マーガリン|ネオソフト|ファットスプレッド|ラーマ|コーンソフト|margarine'],
  ['whippedCream', 21, 'fridge', 30, 'milk', 'ホイップクリーム|ホイップ|whipped cream|whipping cream'],
  ['sourCream', 21, 'fridge', null, 'milk', 'サワークリーム|sour cream'],
  ['coffeeCreamer', 60, 'pantry', null, 'milk', 'コーヒーフレッシュ|コーヒーミルク|スジャータ|メロディアン|coffee creamer|creamer'],
  ['condensedMilk', 270, 'pantry', null, 'milk', '練乳|れん乳|コンデンスミルク|エバミルク|condensed milk|evaporated milk'],
  ['milkPowder', 365, 'pantry', null, 'milk', 'スキムミルク|脱脂粉乳|クリープ|マリーム|milk powder|powdered milk'],
  ['babyFormula', 365, 'pantry', null, 'babyBottle', '粉ミルク|液体ミルク|ほほえみ|はぐくみ|baby formula|infant formula'],
  ['boiledEgg', 5, 'fridge', null, 'egg', 'ゆで卵|ゆでたまご|ゆで玉子|茹で卵|半熟卵|boiled egg'],
  ['seasonedEgg', 7, 'fridge', null, 'egg', '味付け卵|煮卵|煮たまご|煮玉子|味玉|味付たまご|味付玉子|seasoned egg'],
  ['hotSpringEgg', 10, 'fridge', null, 'egg', '温泉卵|温泉たまご|温泉玉子|温玉|onsen egg'],
  ['eggTofu', 14, 'fridge', null, 'custard', '玉子豆腐|卵豆腐|たまご豆腐|たまごとうふ|たまごどうふ|玉子とうふ|玉子どうふ|egg tofu'],
  ['chawanmushi', 14, 'fridge', null, 'custard', '茶碗蒸し|茶碗蒸|茶わんむし|茶わん蒸し|ちゃわんむし|chawanmushi'],
];
