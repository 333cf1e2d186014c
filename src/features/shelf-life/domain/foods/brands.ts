import type {FoodRow} from '../foodTable';

// prettier-ignore
export const SNACK_BRANDS: FoodRow[] = [
  ['potatoSnackBrand', 120, 'pantry', null, 'fries', 'じゃがりこ|じゃがビー|じゃがポックル|堅あげポテト|ピザポテト|サッポロポテト|プライドポテト|チップスター|プリングルズ|カラムーチョ|すっぱムーチョ|わさビーフ|オーザック|ポテロング|ポテコ|Jagarico|Jagabee|Pringles'],
  ['cornSnackBrand', 120, 'pantry', null, 'popcorn', 'うまい棒|とんがりコーン|キャラメルコーン|キャベツ太郎|ドンタコス|ドリトス|チートス|ポリンキー|エアリアル|おっとっと|ベビースター|かっぱえびせん|おさつスナック|チーザ|Umaibo|Doritos|Cheetos'],
  ['riceCrackerBrand', 120, 'pantry', null, 'riceCracker', '柿の種|かきのたね|柿ピー|ハッピーターン|歌舞伎揚|雪の宿|ばかうけ|ぽたぽた焼|ソフトサラダ|ぼんち揚|まがりせんべい|チーズおかき|Kaki no Tane'],
  ['chocolateBrand', 240, 'pantry', null, 'chocolate', 'ポッキー|プリッツ|トッポ|キットカット|きのこの山|たけのこの里|コアラのマーチ|パイの実|アルフォート|ブラックサンダー|チョコボール|チロルチョコ|クランキー|ガーナミルク|メルティーキッス|アポロ|小枝|紗々|ガルボ|スニッカーズ|Pocky|Pretz|KitKat|Snickers'],
  ['cookieBrand', 180, 'pantry', null, 'cookie', "カントリーマアム|オレオ|ビスコ|ルマンド|リッツ|ルヴァン|ムーンライト|たべっ子どうぶつ|ホームパイ|源氏パイ|チョコパイ|エンゼルパイ|うなぎパイ|エリーゼ|バームロール|ホワイトロリータ|白い恋人|Country Ma'am|Oreo|Ritz"],
  ['candyBrand', 270, 'pantry', null, 'candy', 'ハイチュウ|ぷっちょ|ミルキー|果汁グミ|ピュレグミ|フェットチーネグミ|ハリボー|メントス|ミンティア|フリスク|クロレッツ|チュッパチャプス|Hi-Chew|Haribo|Mentos'],
  ['nutritionBarBrand', 240, 'pantry', null, 'chocolate', 'カロリーメイト|ソイジョイ|一本満足|1本満足|クリーム玄米ブラン|Calorie Mate|Soyjoy'],
  ['dessertBrand', 180, 'pantry', null, 'custard', '蒟蒻畑|フルーチェ|Konnyaku Batake'],
];

// prettier-ignore
export const ICE_CREAM_BRANDS: FoodRow[] = [
  ['iceCreamBrand', 180, 'freezer', 180, 'iceCream', 'ハーゲンダッツ|ガリガリ君|雪見だいふく|雪見大福|スーパーカップ|エッセル|あずきバー|チョコモナカジャンボ|モナカジャンボ|モナ王|ジャイアントコーン|パピコ|クーリッシュ|アイスの実|ピノ|パルム|レディーボーデン|スイカバー|Haagen-Dazs|Häagen-Dazs|Parm|MOW'],
];

// prettier-ignore
export const INSTANT_FOOD_BRANDS: FoodRow[] = [
  ['cupNoodleBrand', 150, 'pantry', null, 'noodles', 'カップヌードル|シーフードヌードル|どん兵衛|どんべえ|赤いきつね|緑のたぬき|ペヤング|一平ちゃん|麺づくり|麺職人|ごつ盛り|ブタメン|Cup Noodle|U.F.O.'],
  ['instantNoodleBrand', 180, 'pantry', null, 'noodles', 'サッポロ一番|チキンラーメン|出前一丁|チャルメラ|マルちゃん正麺|正麺|ラ王|うまかっちゃん|中華三昧|辛ラーメン|Sapporo Ichiban'],
  ['mealKitBrand', 365, 'pantry', null, 'curry', 'クックドゥ|うちのごはん|プチッと鍋|バーモント|ジャワカレー|こくまろ|ゴールデンカレー|カレーマルシェ|カレーメシ|青の洞窟|クノール|Cook Do|Knorr'],
];

// prettier-ignore
export const BREAD_BRANDS: FoodRow[] = [
  ['filledBreadBrand', 3, 'pantry', null, 'sandwich', 'ランチパック|スナックサンド|ナイススティック|Lunch Pack'],
];

// prettier-ignore
export const DRINK_BRANDS: FoodRow[] = [
  ['teaBrand', 240, 'pantry', null, 'tea', 'おーいお茶|綾鷹|伊右衛門|生茶|爽健美茶|十六茶|午後の紅茶|紅茶花伝|リプトン|Oi Ocha|Lipton'],
  ['waterBrand', 365, 'pantry', null, 'water', 'いろはす|エビアン|ボルヴィック|クリスタルガイザー|ペリエ|I Lohas|Evian|Perrier'],
  ['softDrinkBrand', 180, 'pantry', null, 'softDrink', 'カルピス|ファンタ|スプライト|三ツ矢|ウィルキンソン|CCレモン|キレートレモン|キリンレモン|オランジーナ|なっちゃん|ドデカミン|デカビタ|ドクターペッパー|Calpis|Fanta|Sprite|Qoo'],
  ['sportsDrinkBrand', 270, 'pantry', null, 'softDrink', 'ポカリスエット|ポカリ|アクエリアス|グリーンダカラ|ソルティライチ|オロナミン|リポビタン|レッドブル|モンスターエナジー|Pocari Sweat|Aquarius|Red Bull|Gatorade|Dakara|OS-1'],
  ['vegetableJuiceBrand', 120, 'pantry', null, 'juice', '野菜生活|野菜一日これ一本|1日分の野菜|一日分の野菜|充実野菜|Yasai Seikatsu'],
  ['coffeeBrand', 300, 'pantry', null, 'coffee', 'ネスカフェ|ゴールドブレンド|ブレンディ|ジョージア|クラフトボス|ボス|ワンダ|Nescafe|Blendy|Boss|Wonda'],
  ['beerBrand', 240, 'pantry', null, 'beer', 'スーパードライ|一番搾り生|キリン一番搾り|プレミアムモルツ|プレモル|黒ラベル|ヱビス|金麦|本麒麟|淡麗|のどごし生|クリアアサヒ|麦とホップ|スタイルフリー|オールフリー|ドライゼロ|Super Dry|Heineken'],
  ['chuhaiBrand', 300, 'pantry', null, 'beer', '氷結|ほろよい|ストロングゼロ|檸檬堂|本搾り|Hyoketsu'],
  ['liquorBrand', 540, 'pantry', null, 'sake', '黒霧島|いいちこ|鏡月|角瓶|ブラックニッカ|ジムビーム|Kuro Kirishima'],
];
