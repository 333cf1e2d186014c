import type {FoodRow} from '../foodTable';

// prettier-ignore
export const DRINKS: FoodRow[] = [
  ['water', 540, 'pantry', null, 'water', 'ミネラルウォーター|天然水|飲料水|おいしい水|ウォーター|mineral water|bottled water'],
  ['sparklingWater', 180, 'pantry', null, 'water', '炭酸水|たんさんすい|炭酸|たんさん|sparkling water|soda water|tonic water|seltzer'],
  ['soda', 180, 'pantry', null, 'softDrink', 'サイダー|ソーダ|炭酸飲料|ジンジャーエール|ジンジャエール|スカッシュ|soda|cider|ginger ale|soft drink'],
  ['cola', 180, 'pantry', null, 'softDrink', 'コーラ|コカコーラ|ペプシ|cola|coke|pepsi'],
  ['juice', 90, 'pantry', null, 'juice', 'ジュース|果汁|果汁飲料|ネクター|レモネード|juice|lemonade'],
  ['orangeJuice', 30, 'fridge', null, 'juice', 'オレンジジュース|みかんジュース|orange juice'],
  ['vegetableJuice', 120, 'pantry', null, 'juice', '野菜ジュース|トマトジュース|vegetable juice|tomato juice'],
  ['lemonJuice', 180, 'pantry', null, 'lemon', 'レモン果汁|レモン汁|ポッカレモン|lemon juice'],
  ['smoothie', 14, 'fridge', null, 'juice', 'スムージー|smoothie'],
  ['sportsDrink', 240, 'pantry', null, 'softDrink', 'スポーツドリンク|スポーツ飲料|経口補水液|sports drink'],
  ['energyDrink', 365, 'pantry', null, 'softDrink', '栄養ドリンク|エナジードリンク|energy drink'],
  ['jellyDrink', 210, 'pantry', null, 'juice', 'ゼリー飲料|inゼリー|jelly drink'],
  ['greenTea', 240, 'pantry', null, 'tea', 'お茶|おちゃ|緑茶|りょくちゃ|煎茶|日本茶|玉露|番茶|ほうじ茶|ほうじちゃ|玄米茶|茶葉|green tea|sencha|hojicha'],
  ['barleyTea', 270, 'pantry', null, 'tea', '麦茶|むぎ茶|むぎちゃ|barley tea'],
  ['oolongTea', 270, 'pantry', null, 'tea', 'ウーロン茶|烏龍茶|ウーロン|ジャスミン茶|プーアル|oolong tea|jasmine tea'],
  ['blackTea', 365, 'pantry', null, 'tea', '紅茶|こうちゃ|ティーバッグ|ティーバック|ティーパック|アールグレイ|ダージリン|ハーブティー|ルイボス|カモミール|チャイ|tea|tea bag|earl grey|chai|rooibos'],
  ['bottledTea', 180, 'pantry', null, 'tea', 'ミルクティー|レモンティー|ストレートティー|アイスティー|milk tea|iced tea'],
  ['coffee', 270, 'pantry', null, 'coffee', 'コーヒー|珈琲|コーヒー豆|コーヒー粉|アイスコーヒー|ドリップ|エスプレッソ|キリマンジャロ|coffee|espresso|coffee bean'],
  ['latte', 45, 'fridge', null, 'coffee', 'カフェラテ|カフェラッテ|カフェオレ|ラテ|カプチーノ|latte|cafe au lait|cappuccino'],
  ['cocoa', 365, 'pantry', null, 'coffee', 'ココア|ミロ|cocoa|hot chocolate'],
  ['amazake', 120, 'pantry', null, 'sake', '甘酒|あまざけ|あま酒|amazake'],
  ['beer', 240, 'pantry', null, 'beer', 'ビール|生ビール|発泡酒|麦酒|ラガー|ペールエール|ノンアルコール|ノンアル|ホッピー|beer|lager|ale|ipa|stout'],
  ['chuhai', 300, 'pantry', null, 'beer', 'チューハイ|酎ハイ|サワー|ハイボール|カクテル|chuhai|highball|cocktail'],
  ['sake', 300, 'pantry', null, 'sake', '日本酒|清酒|純米|純米酒|吟醸|大吟醸|本醸造|にごり酒|マッコリ|紹興酒|sake'],
  ['shochu', 730, 'pantry', null, 'sake', '焼酎|しょうちゅう|泡盛|shochu|soju'],
  ['wine', 730, 'pantry', null, 'wine', 'ワイン|シャンパン|スパークリング|シャルドネ|カベルネ|メルロー|ボジョレー|シードル|ぶどう酒|wine|champagne|prosecco'],
  ['spirits', 1095, 'pantry', null, 'whisky', 'ウイスキー|ブランデー|バーボン|ウォッカ|ジン|ラム酒|テキーラ|whisky|whiskey|brandy|bourbon|vodka|gin|rum|tequila'],
  ['liqueur', 730, 'pantry', null, 'whisky', '梅酒|うめしゅ|リキュール|果実酒|plum wine|liqueur|umeshu'],
];

/** These win only at the end of a compound: ごぼう茶, not 抹茶プリン. */
// prettier-ignore
export const DRINK_WORDS: FoodRow[] = [
  ['matcha', 180, 'pantry', null, 'tea', '抹茶|まっちゃ|matcha'],
  ['otherTea', 270, 'pantry', null, 'tea', '健康茶|茶|ティー|herbal tea'],
  ['otherAlcohol', 365, 'pantry', null, 'sake', 'お酒|酒|liquor'],
  ['otherDrink', 180, 'pantry', null, 'softDrink', '飲料|飲み物|ドリンク|drink|beverage'],
];
