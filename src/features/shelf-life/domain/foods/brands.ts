import type {FoodRow} from '../foodTable';

// prettier-ignore
export const SNACK_BRANDS: FoodRow[] = [
  ['potatoSnackBrand', 120, 'pantry', null, 'fries', 'じゃがりこ|じゃがビー|じゃがポックル|ピザポテト|サッポロポテト|プライドポテト|わさビーフ|オーザック|ポテロング|ポテコ|Jagarico|Jagabee|おさつどきっ'],
  ['chipStar', 240, 'pantry', null, 'fries', 'チップスター|プリングルズ|Chip Star|Pringles'],
  ['kataagePotato', 120, 'pantry', null, 'fries', '堅あげポテト|Kataage Potato'],
  ['karamucho', 120, 'pantry', null, 'fries', 'カラムーチョ|すっぱムーチョ|Karamucho'],
  ['cornSnackBrand', 120, 'pantry', null, 'popcorn', 'うまい棒|とんがりコーン|キャラメルコーン|キャベツ太郎|ドンタコス|ドリトス|チートス|ポリンキー|エアリアル|おっとっと|おさつスナック|チーザ|Umaibo|Doritos|Cheetos|スコーンバーベキュー|マイクポップコーン|ベジたべる|どうぶつビスケット|蒲焼さん太郎|ビッグカツ|クラッツ|カールチーズ|カールうすあじ'],
  ['kappaEbisen', 120, 'pantry', null, 'popcorn', 'かっぱえびせん|Kappa Ebisen'],
  ['babyStar', 150, 'pantry', null, 'popcorn', 'ベビースター|Baby Star'],
  ['riceCrackerBrand', 120, 'pantry', null, 'riceCracker', '柿の種|かきのたね|柿ピー|歌舞伎揚|雪の宿|ばかうけ|ぽたぽた焼|ソフトサラダ|ぼんち揚|まがりせんべい|チーズおかき|Kaki no Tane|ピケエイト|サラダホープ|チーズアーモンド|ぱりんこ|味しらべ|ふんわり名人|味ごのみ'],
  ['happyTurn', 120, 'pantry', null, 'riceCracker', 'ハッピーターン|Happy Turn'],
  ['chocolateBrand', 240, 'pantry', null, 'chocolate', 'ポッキー|トッポ|コアラのマーチ|パイの実|アルフォート|ブラックサンダー|チョコボール|チロルチョコ|クランキー|ガーナミルク|メルティーキッス|アポロ|小枝|紗々|ガルボ|スニッカーズ|ダース|メルティキッス|Pocky|Snickers|チョコあ〜んぱん|マーブルチョコ|ゴディバ|リンツ|キャラメルクランチ|カプリコ|ビックリマン|ブランチュール|クランチチョコ|Twix|M&M|Hershey|ラミーチョコ|バッカス|チョコレート効果|ぷくぷくたい'],
  ['kitKat', 240, 'pantry', null, 'chocolate', 'キットカット|KitKat'],
  ['pretz', 240, 'pantry', null, 'chocolate', 'プリッツ|Pretz'],
  ['kinokoNoYama', 240, 'pantry', null, 'chocolate', 'きのこの山|Kinoko no Yama'],
  ['takenokoNoSato', 240, 'pantry', null, 'chocolate', 'たけのこの里|Takenoko no Sato'],
  ['cookieBrand', 180, 'pantry', null, 'cookie', "カントリーマアム|ビスコ|ルマンド|リッツ|ルヴァン|ムーンライト|たべっ子どうぶつ|ホームパイ|源氏パイ|うなぎパイ|エリーゼ|バームロール|ホワイトロリータ|白い恋人|マリービスケット|プチシリーズ|Country Ma'am|Ritz|鳩サブレー|ココナッツサブレ|チップスアホイ|アスパラガスビスケット|ハーベスト|シルベーヌ|パックンチョ|しるこサンド|森永マリー|森永チョイス"],
  ['oreo', 240, 'pantry', null, 'cookie', 'オレオ|Oreo'],
  ['chocoPie', 150, 'pantry', null, 'cookie', 'チョコパイ|エンゼルパイ|Choco Pie'],
  ['candyBrand', 270, 'pantry', null, 'candy', 'ハイチュウ|ぷっちょ|ミルキー|果汁グミ|ピュレグミ|フェットチーネグミ|ハリボー|メントス|ミンティア|フリスク|クロレッツ|チュッパチャプス|コロロ|男梅|都こんぶ|Hi-Chew|Haribo|Mentos|ねるねるねるね|シゲキックス|忍者めし|タフグミ|カンデミーナ|ポイフル|サクマドロップス|パインアメ|ボンタンアメ|ヨーグレット|ハイレモン|ブラックブラック|リカルデント|龍角散のど飴|龍角散ののどすっきり飴|小梅ちゃん|キシリッシュ|ヴェルタース|純露|キュービィロップ'],
  ['nutritionBarBrand', 240, 'pantry', null, 'chocolate', 'カロリーメイト|ソイジョイ|一本満足|1本満足|クリーム玄米ブラン|Calorie Mate|Soyjoy'],
  ['dessertBrand', 180, 'pantry', null, 'custard', '蒟蒻畑|フルーチェ|Konnyaku Batake|ゼリエース|シャービック|プリンエル'],
];

// prettier-ignore
export const ICE_CREAM_BRANDS: FoodRow[] = [
  ['iceCreamBrand', 180, 'freezer', 180, 'iceCream', 'ハーゲンダッツ|スーパーカップ|エッセル|あずきバー|チョコモナカジャンボ|モナカジャンボ|モナ王|ジャイアントコーン|パピコ|クーリッシュ|アイスの実|ピノ|パルム|レディーボーデン|スイカバー|白くま|爽|Haagen-Dazs|Häagen-Dazs|Parm|MOW|パナップ|ビエネッタ|サクレ|ブラックモンブラン|チョコモナカ|ガツンとみかん|ホームランバー|牧場しぼり|ザクリッチ'],
  ['garigariKun', 180, 'freezer', 180, 'iceCream', 'ガリガリ君|Garigari-kun'],
  ['yukimiDaifuku', 180, 'freezer', 180, 'iceCream', '雪見だいふく|雪見大福|Yukimi Daifuku'],
];

// prettier-ignore
export const INSTANT_FOOD_BRANDS: FoodRow[] = [
  ['cupNoodleBrand', 150, 'pantry', null, 'noodles', 'カップヌードル|シーフードヌードル|赤いきつね|緑のたぬき|一平ちゃん|麺づくり|麺職人|ごつ盛り|ブタメン|Cup Noodle|U.F.O.'],
  ['donbei', 150, 'pantry', null, 'noodles', 'どん兵衛|どんべえ|Donbei'],
  ['peyoung', 150, 'pantry', null, 'noodles', 'ペヤング|Peyoung'],
  ['instantNoodleBrand', 180, 'pantry', null, 'noodles', 'サッポロ一番|出前一丁|チャルメラ|マルちゃん正麺|正麺|ラ王|うまかっちゃん|中華三昧|辛ラーメン|Sapporo Ichiban'],
  ['chickenRamen', 180, 'pantry', null, 'noodles', 'チキンラーメン|Chikin Ramen'],
  ['mealKitBrand', 365, 'pantry', null, 'curry', 'クックドゥ|うちのごはん|プチッと鍋|カレーマルシェ|カレーメシ|青の洞窟|Cook Do'],
  ['curryRouxBrand', 450, 'pantry', null, 'curry', 'バーモントカレー|バーモント|ジャワカレー|こくまろ|ゴールデンカレー|Vermont Curry|ディナーカレー|とろけるカレー|とろけるシチュー|熟カレー|ZEPPIN'],
  ['knorr', 365, 'pantry', null, 'curry', 'クノール|Knorr'],
];

// prettier-ignore
export const BREAD_BRANDS: FoodRow[] = [
  ['filledBreadBrand', 3, 'pantry', null, 'sandwich', 'ランチパック|スナックサンド|ナイススティック|Lunch Pack'],
];

// prettier-ignore
export const DRINK_BRANDS: FoodRow[] = [
  ['teaBrand', 240, 'pantry', null, 'tea', 'おーいお茶|綾鷹|伊右衛門|生茶|爽健美茶|十六茶|リプトン|やかんの麦茶|特茶|ヘルシア|Oi Ocha|Lipton|ジャワティ'],
  ['afternoonTea', 240, 'pantry', null, 'tea', '午後の紅茶|紅茶花伝|Gogo no Kocha'],
  ['waterBrand', 365, 'pantry', null, 'water', 'いろはす|エビアン|ボルヴィック|クリスタルガイザー|ペリエ|I Lohas|Evian|Perrier'],
  ['softDrinkBrand', 180, 'pantry', null, 'softDrink', 'カルピス|スプライト|ウィルキンソン|CCレモン|キレートレモン|キリンレモン|オランジーナ|なっちゃん|ドデカミン|デカビタ|ドクターペッパー|Calpis|Sprite|Qoo|ライフガード|リアルゴールド|マウンテンデュー|メッツ|スコール|デカビタC|ビックル|ぐんぐんグルト|Dr Pepper|Mountain Dew|7up|リボンシトロン|リボンナポリン|純水りんご|純水みかん'],
  ['fanta', 180, 'pantry', null, 'softDrink', 'ファンタ|Fanta'],
  ['mitsuyaCider', 180, 'pantry', null, 'softDrink', '三ツ矢サイダー|三ツ矢|Mitsuya Cider'],
  ['sportsDrinkBrand', 270, 'pantry', null, 'softDrink', 'ポカリスエット|ポカリ|アクエリアス|グリーンダカラ|ソルティライチ|Pocari Sweat|Aquarius|Gatorade|Dakara|OS-1'],
  ['energyDrinkBrand', 365, 'pantry', null, 'softDrink', 'レッドブル|モンスターエナジー|オロナミン|リポビタン|ウコンの力|Red Bull|リポD'],
  ['vegetableJuiceBrand', 120, 'pantry', null, 'juice', '野菜生活|野菜一日これ一本|1日分の野菜|一日分の野菜|充実野菜|Yasai Seikatsu'],
  ['coffeeBrand', 300, 'pantry', null, 'coffee', 'ネスカフェ|ゴールドブレンド|ブレンディ|ジョージア|クラフトボス|ボス|ワンダ|Nescafe|Blendy|Boss|Wonda|エメラルドマウンテン|キリンファイア|ファイアワンデイ|ドルチェグスト|ネスプレッソ'],
  ['beerBrand', 240, 'pantry', null, 'beer', 'スーパードライ|一番搾り生|キリン一番搾り|プレミアムモルツ|プレモル|黒ラベル|ヱビス|金麦|本麒麟|淡麗|のどごし生|クリアアサヒ|麦とホップ|スタイルフリー|オールフリー|ドライゼロ|Super Dry|Heineken|よなよなエール|バドワイザー|ハイネケン|ギネス|コロナエキストラ|ヒューガルデン|マルエフ|晴れ風|ハートランド|水曜日のネコ|Budweiser|Guinness|グリーンラベル|Bud Light|Coors'],
  ['chuhaiBrand', 300, 'pantry', null, 'beer', '氷結|ほろよい|ストロングゼロ|檸檬堂|本搾り|贅沢搾り|こだわり酒場|麒麟特製|鬼レモン|男梅サワー|ほろよいリプトン|カルピスサワー|のんある気分|翠ジンソーダ|Hyoketsu|タコハイ'],
  ['liquorBrand', 540, 'pantry', null, 'sake', '黒霧島|いいちこ|鏡月|角瓶|ブラックニッカ|ジムビーム|Kuro Kirishima|チャミスル|ジンロ|二階堂|赤霧島|白霧島|ジャックダニエル|スミノフ|大五郎|キンミヤ'],
];
