import type {FoodRow} from '../foodTable';

// prettier-ignore
export const BREAD: FoodRow[] = [
  ['slicedBread', 4, 'pantry', 30, 'bread', '食パン|しょくぱん|超熟|ダブルソフト|ロイヤルブレッド|本仕込|超芳醇|トースト|6枚切|8枚切|5枚切|4枚切|sliced bread|toast|loaf|sandwich bread'],
  ['bread', 4, 'pantry', 30, 'bread', 'パン|ブレッド|ブランパン|コッペ|コッペパン|bread'],
  ['breadRoll', 4, 'pantry', 30, 'bread', 'ロールパン|バターロール|レーズンロール|テーブルロール|黒糖ロール|バンズ|bread roll|dinner roll|bun'],
  ['baguette', 2, 'pantry', 30, 'baguette', 'フランスパン|バゲット|バタール|カンパーニュ|フォカッチャ|チャバタ|baguette|sourdough|focaccia|ciabatta'],
  ['croissant', 3, 'pantry', 30, 'croissant', 'クロワッサン|デニッシュ|ブリオッシュ|シナモンロール|croissant|danish|pastry|brioche|cinnamon roll'],
  ['bagel', 4, 'pantry', 30, 'bagel', 'ベーグル|bagel'],
  ['englishMuffin', 5, 'pantry', 30, 'bread', 'イングリッシュマフィン|english muffin'],
  ['sweetBun', 3, 'pantry', 30, 'bread', '菓子パン|あんパン|メロンパン|クリームパン|ジャムパン|チョコパン|コロネ|蒸しパン|蒸しケーキ|スナックパン|サンミー|sweet bun'],
  ['savoryBun', 2, 'pantry', 30, 'bread', '惣菜パン|総菜パン|調理パン|カレーパン|焼きそばパン|ピザパン|ウインナーロール|まるごとソーセージ|ピロシキ|savory bun'],
  ['flatbread', 10, 'fridge', 30, 'bread', 'ナン|トルティーヤ|ピタパン|ピザ生地|ピザクラスト|naan|tortilla|pita|flatbread|pizza dough'],
  ['doughnut', 3, 'pantry', 30, 'doughnut', 'ドーナツ|ドーナッツ|チュロス|オールドファッション|サーターアンダギー|doughnut|donut'],
  ['muffin', 4, 'pantry', 30, 'cake', 'マフィン|スコーン|muffin|scone'],
  ['pancakes', 4, 'fridge', 30, 'pancakes', 'ホットケーキ|パンケーキ|ワッフル|フレンチトースト|pancake|waffle'],
];
