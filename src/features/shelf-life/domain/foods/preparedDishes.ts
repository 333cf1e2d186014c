import type {FoodRow} from '../foodTable';

// prettier-ignore
export const PREPARED_DISHES: FoodRow[] = [
  ['bento', 1, 'fridge', null, 'bento', '弁当|べんとう|幕の内|のり弁|御膳|定食|bento|boxed lunch'],
  ['riceBall', 1, 'fridge', 30, 'riceBall', 'おにぎり|おむすび|お握り|むすび|rice ball|onigiri'],
  ['sushi', 1, 'fridge', null, 'sushi', '寿司|すし|鮨|ずし|にぎり|握り|いなり|稲荷|助六|太巻|細巻|中巻|手巻|鉄火巻|かっぱ巻|納豆巻|サラダ巻|のり巻|海苔巻|恵方巻|キンパ|sushi'],
  ['riceBowl', 1, 'fridge', null, 'rice', '丼|どんぶり|牛丼|親子丼|カツ丼|天丼|海鮮丼|うな重|かつ重|ビビンバ|ロコモコ|rice bowl|donburi'],
  ['cookedRice', 2, 'fridge', 30, 'rice', 'ごはん|ご飯|御飯|ライス|赤飯|おこわ|釜飯|釜めし|ちまき|cooked rice|steamed rice'],
  ['friedRice', 2, 'fridge', 30, 'rice', 'チャーハン|炒飯|焼き飯|焼飯|焼きめし|焼めし|ピラフ|オムライス|チキンライス|パエリア|リゾット|ドライカレー|タコライス|fried rice|pilaf|risotto|paella'],
  ['curryRice', 2, 'fridge', 30, 'curry', 'カレーライス|カツカレー|ハヤシライス|手作りカレー|カレーの残り|残りのカレー|curry rice|leftover curry'],
  ['sandwich', 1, 'fridge', null, 'sandwich', 'サンドイッチ|サンドウィッチ|ミックスサンド|たまごサンド|玉子サンド|ハムサンド|カツサンド|ツナサンド|レタスサンド|野菜サンド|フルーツサンド|チキンサンド|ホットサンド|ラップサンド|ブリトー|タコス|sandwich|burrito|taco'],
  ['hamburger', 1, 'fridge', null, 'hamburger', 'ハンバーガー|バーガー|ホットドッグ|アメリカンドッグ|hamburger|burger|hot dog'],
  ['salad', 2, 'fridge', null, 'salad', 'サラダ|コールスロー|生春巻|生春巻き|salad|coleslaw'],
  ['potatoSalad', 3, 'fridge', null, 'salad', 'ポテトサラダ|ポテサラ|マカロニサラダ|ごぼうサラダ|potato salad'],
  ['friedChicken', 2, 'fridge', 30, 'poultry', '唐揚げ|唐揚|から揚げ|から揚|からあげ|竜田揚|フライドチキン|チキン南蛮|とり天|ザンギ|油淋鶏|ファミチキ|ななチキ|fried chicken|karaage'],
  ['yakitori', 2, 'fridge', 30, 'poultry', '焼き鳥|焼鳥|やきとり|焼きとり|焼とり|焼き鳥たれ|焼鳥たれ|ねぎま|つくね|串焼|もも串|ローストチキン|yakitori|roast chicken|rotisserie chicken'],
  ['cutlet', 2, 'fridge', 30, 'meat', 'とんかつ|豚カツ|カツ|カツレツ|ヒレカツ|ロースカツ|チキンカツ|メンチ|メンチカツ|串カツ|cutlet|tonkatsu|katsu'],
  ['croquette', 2, 'fridge', 30, 'potato', 'コロッケ|croquette'],
  ['friedSeafood', 2, 'fridge', 30, 'friedShrimp', 'フライ|エビフライ|アジフライ|カキフライ|フリッター|揚げ物|揚物|fried seafood'],
  ['tempura', 2, 'fridge', 21, 'friedShrimp', '天ぷら|てんぷら|天麩羅|天婦羅|かき揚げ|かき揚|かきあげ|えび天|海老天|いか天|ちくわ天|磯辺揚|tempura'],
  ['friedPotato', 2, 'fridge', 30, 'fries', 'フライドポテト|ポテトフライ|ハッシュドポテト|ハッシュポテト|ジャーマンポテト|french fries|fries|hash brown'],
  ['hamburgSteak', 4, 'fridge', 30, 'meat', 'ハンバーグ|ロールキャベツ|ミートローフ|肉詰め|hamburg steak|meatloaf'],
  ['gyoza', 7, 'fridge', 30, 'dumpling', '餃子|ぎょうざ|ギョーザ|ぎょうさ|ワンタン|小籠包|gyoza|dumpling|wonton'],
  ['shumai', 7, 'fridge', 30, 'dumpling', 'しゅうまい|シューマイ|焼売|シウマイ|shumai'],
  ['springRoll', 3, 'fridge', 30, 'dumpling', '春巻き|春巻|はるまき|spring roll|egg roll'],
  ['steamedBun', 7, 'fridge', 30, 'dumpling', '肉まん|にくまん|豚まん|あんまん|ピザまん|カレーまん|中華まん|steamed bun|pork bun'],
  ['pizza', 7, 'fridge', 30, 'pizza', 'ピザ|ピッツァ|マルゲリータ|pizza'],
  ['gratin', 2, 'fridge', 30, 'pan', 'グラタン|ドリア|ラザニア|キッシュ|gratin|lasagna|quiche|casserole'],
  ['pastaDish', 2, 'fridge', 30, 'spaghetti', 'ナポリタン|カルボナーラ|ペペロンチーノ|ボロネーゼ|明太子パスタ|たらこパスタ|冷製パスタ|napolitan|carbonara'],
  ['noodleDish', 1, 'fridge', null, 'noodles', 'ざるそば|ざるうどん|焼きうどん|焼うどん|ぶっかけうどん|とろろそば|zaru soba'],
  ['okonomiyaki', 2, 'fridge', 30, 'pancakes', 'お好み焼き|お好み焼|おこのみやき|チヂミ|もんじゃ|okonomiyaki'],
  ['takoyaki', 2, 'fridge', 30, 'octopus', 'たこ焼き|たこ焼|たこやき|takoyaki'],
  ['omelette', 3, 'fridge', 14, 'friedEgg', '卵焼き|卵焼|玉子焼|玉子焼き|たまご焼|たまごやき|厚焼き玉子|厚焼玉子|厚焼きたまご|厚焼き卵|だし巻|出汁巻|オムレツ|目玉焼き|かに玉|omelette|omelet|tamagoyaki|scrambled egg'],
  ['simmeredDish', 3, 'fridge', 30, 'stew', '煮物|にもの|肉じゃが|筑前煮|ひじき煮|きんぴら|金平|角煮|もつ煮|煮魚|煮付|煮つけ|煮浸し|ぶり大根|simmered dish'],
  ['dressedDish', 3, 'fridge', null, 'salad', '和え物|おひたし|お浸し|白和え|ごま和え|胡麻和え|酢の物|なます|ナムル|マリネ|カルパッチョ|フムス|dressed vegetable|hummus|guacamole'],
  ['stirFry', 2, 'fridge', 21, 'pan', '炒め物|野菜炒め|酢豚|回鍋肉|ホイコーロー|青椒肉絲|チンジャオロース|八宝菜|エビチリ|エビマヨ|麻婆豆腐|マーボー豆腐|麻婆茄子|レバニラ|チャンプルー|チャプチェ|stir fry'],
  ['grilledDish', 2, 'fridge', 21, 'pan', '焼き魚|焼魚|塩焼|生姜焼|しょうが焼|西京焼|grilled fish'],
  ['oden', 10, 'fridge', null, 'oden', 'おでん|oden'],
  ['stew', 3, 'fridge', 30, 'stew', 'シチュー|ポトフ|豚汁|けんちん汁|すき焼き|すき焼|すきやき|寄せ鍋|もつ鍋|キムチ鍋|鍋セット|stew|sukiyaki|hot pot'],
  ['bakedSweetPotato', 3, 'fridge', 30, 'sweetPotato', '焼き芋|焼芋|焼きいも|焼いも|やきいも|大学芋|大学いも|baked sweet potato'],
  ['deliDish', 2, 'fridge', 30, 'plate', '惣菜|総菜|そうざい|おかず|オードブル|おせち|作り置き|残り物|揚げ出し豆腐|deli dish|leftover|takeout'],
];

/** These win only at the end of a compound: かぼちゃ煮, not 素焼きアーモンド. */
// prettier-ignore
export const COOKING_WORDS: FoodRow[] = [
  ['cookedDish', 3, 'fridge', 30, 'pan', '調理済みの料理|焼き|焼|煮|煮込み|揚げ|揚|あげ|炒め|炒|和え|あえ|蒸し|蒲焼|かば焼|照り焼き|てりやき|南蛮漬け|南蛮漬|あんかけ|ソテー|グリル|ムニエル|cooked dish|grilled|fried|cooked'],
];
