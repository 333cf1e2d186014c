import {createLookupKey} from './lookupKey';

const QUALIFIER_SUFFIXES = [
  '味|風味|風|フレーバー|仕立て|仕立|仕込み|仕込|の香り|香る|エキス',
  '入り|入|付き|付|添え|使用|不使用|配合|フリー|ゼロ',
  '用|専用|向け|に合う|にあう|によく合う|にかける|のための|で作る|で作った',
  '産|色|柄|屋|屋さん',
  'flavor|flavored|flavour|flavoured|scent|scented|free',
];

// Each of these contains a keyword that it must hide (山梨, スライス), or is
// commonly attached to a short keyword whose edge it marks (ミニ in ミニパン).
const NEUTRAL_WORDS = [
  'の|お|ミニ|プチ|カット|スライス|パック|セット|ミックス|ブロック|ハーフ|ビッグ',
  'ソフト|フレッシュ|プレミアム|ジャンボ|ベビー|ホール|ロング|ボイル|ブランド',
  'なま|むき|きざみ|おろし|あらびき|ゆで|こくさん|ゆうき|とくよう|やわらか|うす',
  'しろ|くろ|あか|あお|べに|ぎん|あま|から|ほのかに|たっぷり|こだわり|おいしい',
  '味付|味付け|味わい|解凍|果肉|肉厚|赤肉|青肉|減塩|無塩|有塩|塩分|無糖|微糖',
  '山梨|魚沼|魚津|米国|南米|北米|欧米|久留米|登米|牛久|清水|ジャパン|チリ産',
  'ペットボトル|紙パック|バラ売り|バラ売|ノンフライ|ノンオイル|皮付き|骨付き',
  '電子レンジ|フライパンで|レンジで|アイランド|フランス産|サイズ|タイプ|タイ産',
  'なが|きぬ|まる|こつぶ|農薬|デラックス|リラックス|プリンス|エンジョイ|大皿',
  'タイムセール|タイムサービス|カレーシチュー用|シチューカレー用|カレー煮込み用',
  '有機|火入れ|後入れ|1ケース|2ケース|ケース販売|ケース売り',
  'ポットパイ|スポット|スタンダード|スタンドパック|バランス|ブラック|種なし|もちもち|素焼き',
  'ロースト|ヘアルーム|ハンドメイド|ブラウン|ブラッド|ブラジル|スタイル|手仕込み',
  '大さじ|小さじ|大匙|小匙|骨取り|骨とり|釣り|種子島|人形町|牧草飼育|エンジェル|曲がり',
];

function createKeySet(lines: string[]): Set<string> {
  return new Set(lines.flatMap(line => line.split('|')).map(createLookupKey));
}

/** The keyword before one of these describes the product: いちご味, カレー用. */
export const QUALIFIER_SUFFIX_KEYS = createKeySet(QUALIFIER_SUFFIXES);

/** Words that are tokens of a name although they have no rule. */
export const STOP_WORD_KEYS = createKeySet([
  ...QUALIFIER_SUFFIXES,
  ...NEUTRAL_WORDS,
]);
