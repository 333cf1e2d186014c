import type {FoodRow} from '../foodTable';

// prettier-ignore
export const DRINKS: FoodRow[] = [
  ['water', 540, 'pantry', null, 'water', 'ミネラルウォーター|天然水|飲料水|おいしい水|ウォーター|ミネラルウ|mineral water|bottled water|てんねんすい'],
  ['sparklingWater', 180, 'pantry', null, 'water', '炭酸水|たんさんすい|炭酸|たんさん|sparkling water|soda water|tonic water|seltzer|トニックウォーター|la croix|club soda'],
  ['soda', 180, 'pantry', null, 'softDrink', 'サイダー|ソーダ|炭酸飲料|スカッシュ|soda|cider|soft drink|ルートビア|root beer|ガラナ|シャンメリー|ひやしあめ'],
  ['gingerAle', 180, 'pantry', null, 'softDrink', 'ジンジャーエール|ジンジャエール|ginger ale'],
  ['cola', 180, 'pantry', null, 'softDrink', 'コーラ|コカコーラ|ペプシ|cola|coke|pepsi'],
  ['juice', 90, 'pantry', null, 'juice', 'ジュース|果汁|果汁飲料|ネクター|レモネード|トロピカーナ|ウェルチ|ミニッツメイド|バヤリース|juice|lemonade|coconut water'],
  ['appleJuice', 90, 'pantry', null, 'juice', 'りんごジュース|アップルジュース|apple juice'],
  ['orangeJuice', 30, 'fridge', null, 'juice', 'オレンジジュース|みかんジュース|orange juice'],
  ['vegetableJuice', 120, 'pantry', null, 'juice', '野菜ジュース|vegetable juice'],
  ['tomatoJuice', 180, 'pantry', null, 'juice', 'トマトジュース|tomato juice'],
  ['lemonJuice', 180, 'pantry', null, 'lemon', 'レモン果汁|レモン汁|ポッカレモン|lemon juice'],
  ['smoothie', 14, 'fridge', null, 'juice', 'スムージー|smoothie'],
  ['sportsDrink', 240, 'pantry', null, 'softDrink', 'スポーツドリンク|スポーツ飲料|経口補水液|sports drink'],
  ['energyDrink', 365, 'pantry', null, 'softDrink', '栄養ドリンク|エナジードリンク|energy drink'],
  ['jellyDrink', 210, 'pantry', null, 'juice', 'ゼリー飲料|inゼリー|jelly drink'],
  ['greenTea', 240, 'pantry', null, 'tea', 'お茶|おちゃ|緑茶|りょくちゃ|煎茶|日本茶|玉露|番茶|茶葉|green tea|sencha|せんちゃ|ばんちゃ|ぎょくろ'],
  ['hojicha', 270, 'pantry', null, 'tea', 'ほうじ茶|ほうじちゃ|焙じ茶|hojicha'],
  ['genmaicha', 270, 'pantry', null, 'tea', '玄米茶|genmaicha|げんまいちゃ'],
  ['barleyTea', 270, 'pantry', null, 'tea', '麦茶|むぎ茶|むぎちゃ|barley tea'],
  ['oolongTea', 270, 'pantry', null, 'tea', 'ウーロン茶|烏龍茶|ウーロン|プーアル|oolong tea|烏龍|鉄観音|oolong'],
  ['jasmineTea', 270, 'pantry', null, 'tea', 'ジャスミン茶|ジャスミンティー|さんぴん茶|jasmine tea'],
  ['blackTea', 365, 'pantry', null, 'tea', '紅茶|こうちゃ|ティーバッグ|ティーバック|ティーパック|アールグレイ|ダージリン|ハーブティー|カモミール|チャイ|tea|tea bag|earl grey|chai|アッサム|セイロン|ニルギリ|キームン|オレンジペコ|イングリッシュブレックファスト|darjeeling|chamomile'],
  ['rooibos', 365, 'pantry', null, 'tea', 'ルイボスティー|ルイボス|rooibos'],
  ['gingerTea', 365, 'pantry', null, 'tea', 'しょうが湯|生姜湯|ginger tea'],
  ['bottledTea', 180, 'pantry', null, 'tea', 'ミルクティー|レモンティー|ストレートティー|アイスティー|milk tea|iced tea'],
  ['coffee', 270, 'pantry', null, 'coffee', 'コーヒー|珈琲|コーヒー豆|コーヒー粉|アイスコーヒー|ドリップ|エスプレッソ|キリマンジャロ|coffee|espresso|coffee bean|デカフェ|マンデリン|ブルーマウンテン|グアテマラ|コールドブリュー|深煎り|decaf|cold brew|k-cup|dark roast|medium roast'],
  ['instantCoffee', 540, 'pantry', null, 'coffee', 'インスタントコーヒー|スティックコーヒー|instant coffee'],
  ['latte', 45, 'fridge', null, 'coffee', 'カフェラテ|カフェラッテ|カフェオレ|ラテ|カプチーノ|マウントレーニア|latte|cafe au lait|cappuccino'],
  ['cocoa', 365, 'pantry', null, 'coffee', 'ココア|ミロ|cocoa|hot chocolate'],
  ['amazake', 120, 'pantry', null, 'sake', '甘酒|あまざけ|あま酒|amazake'],
  ['beer', 240, 'pantry', null, 'beer', 'ビール|生ビール|麦酒|ラガー|ペールエール|ホッピー|beer|lager|ale|ipa|stout|ピルスナー|スタウト|ヴァイツェン|pilsner'],
  ['lowMaltBeer', 240, 'pantry', null, 'beer', '発泡酒|low-malt beer|はっぽうしゅ|新ジャンル'],
  ['alcoholFreeBeer', 240, 'pantry', null, 'beer', 'ノンアルコールビール|ノンアルコール|ノンアル|alcohol-free beer'],
  ['chuhai', 300, 'pantry', null, 'beer', 'チューハイ|酎ハイ|サワー|カクテル|chuhai|cocktail|ジントニック|モヒート|カシスオレンジ|モスコミュール|ウーロンハイ|緑茶ハイ|mojito|margarita'],
  ['highball', 300, 'pantry', null, 'beer', 'ハイボール|highball|角ハイ'],
  ['sake', 300, 'pantry', null, 'sake', '日本酒|清酒|純米|純米酒|吟醸|大吟醸|本醸造|にごり酒|鬼ころし|白鶴|月桂冠|松竹梅|菊正宗|黄桜|八海山|獺祭|ワンカップ|sake|久保田|上善如水|剣菱|大関|沢の鶴|どぶろく|にほんしゅ|せいしゅ|じゅんまい|ぎんじょう'],
  ['makgeolli', 90, 'pantry', null, 'sake', 'マッコリ|makgeolli'],
  ['shaoxingWine', 730, 'pantry', null, 'sake', '紹興酒|shaoxing wine'],
  ['shochu', 730, 'pantry', null, 'sake', '焼酎|しょうちゅう|shochu|soju|ホワイトリカー'],
  ['awamori', 1095, 'pantry', null, 'sake', '泡盛|awamori|あわもり'],
  ['wine', 730, 'pantry', null, 'wine', 'ワイン|スパークリング|シードル|ぶどう酒|wine|ベルモット|サングリア|シェリー|マデイラ|マルサラ|ロゼ|vermouth|sangria|sherry|marsala|rosé'],
  ['redWine', 730, 'pantry', null, 'wine', '赤ワイン|カベルネ|メルロー|ボジョレー|ピノノワール|フルボディ|ミディアムボディ|red wine|シラーズ|キャンティ|ボルドー|ブルゴーニュ|マルベック|merlot|cabernet|pinot noir|shiraz|malbec|chianti'],
  ['whiteWine', 540, 'pantry', null, 'wine', '白ワイン|シャルドネ|ソーヴィニヨン|white wine|リースリング|シャブリ|chardonnay|pinot grigio|sauvignon blanc|riesling'],
  ['sparklingWine', 540, 'pantry', null, 'wine', 'スパークリングワイン|シャンパン|sparkling wine|champagne|prosecco|プロセッコ|スプマンテ|カヴァ|シャンパーニュ'],
  ['spirits', 1095, 'pantry', null, 'whisky', 'ウイスキー|バーボン|テキーラ|whisky|whiskey|bourbon|tequila|スコッチ|シングルモルト|scotch whisky|mezcal'],
  ['brandy', 1095, 'pantry', null, 'whisky', 'ブランデー|brandy|コニャック|カルヴァドス|グラッパ|cognac'],
  ['vodka', 1095, 'pantry', null, 'whisky', 'ウォッカ|vodka'],
  ['gin', 1095, 'pantry', null, 'whisky', 'ジン|gin'],
  ['rum', 1095, 'pantry', null, 'whisky', 'ラム酒|rum|カシャッサ'],
  ['liqueur', 730, 'pantry', null, 'whisky', '梅酒|うめしゅ|リキュール|果実酒|自家製梅酒|plum wine|liqueur|umeshu|キルシュ|コアントロー|カンパリ|グランマルニエ|キュラソー|カルーア|アマレット|アペロール|ベイリーズ|リモンチェッロ|杏露酒|kirsch|cointreau|campari|amaretto|kahlua|triple sec|bitters|アブサン|アクアビット'],
];

/** These win only at the end of a compound: ごぼう茶, not 抹茶プリン. */
// prettier-ignore
export const DRINK_WORDS: FoodRow[] = [
  ['matcha', 180, 'pantry', null, 'tea', '抹茶|まっちゃ|matcha'],
  ['otherTea', 270, 'pantry', null, 'tea', '健康茶|茶|ティー|そば茶|昆布茶|黒豆茶|コーン茶|herbal tea|めかぶ茶'],
  ['otherAlcohol', 365, 'pantry', null, 'sake', 'お酒|酒|liquor'],
  ['otherDrink', 180, 'pantry', null, 'softDrink', '飲料|飲み物|ドリンク|drink|beverage'],
];

// prettier-ignore
export const GENERIC_DRINKS: FoodRow[] = [
  ['plainWater', 540, 'pantry', null, 'water', '水|お水|みず|water|お湯|熱湯|ぬるま湯|冷水'],
  ['otherBeverage', 270, 'pantry', null, 'softDrink', '飲料メーカー|サントリー|アサヒ|キリン|サッポロ|伊藤園|ダイドー|一番搾り|のどごし|エビス|ブレンド|モカ|beverage maker|UCC|タリーズ|ドトール|スターバックス|ポッカ|サンガリア|チェリオ|一番絞り|Starbucks'],
];
