/**
 * National and large regional chains, separated by commas. Spellings of one
 * chain are separated by `|`, the preferred one first.
 */
const CHAIN_LISTS = [
  // Convenience stores
  'セブン-イレブン|7-ELEVEN|SEVEN-ELEVEN, FamilyMart|ファミリーマート',
  'ローソンストア100|LAWSON STORE 100, LAWSON|ローソン, ミニストップ|MINISTOP',
  'デイリーヤマザキ|Daily YAMAZAKI, セイコーマート|Seicomart',
  'NewDays|ニューデイズ, ポプラ',
  // Supermarkets
  'イオンスタイル|AEON STYLE, マックスバリュ|MaxValu, まいばすけっと',
  'ザ・ビッグ, ダイエー|daiei, KOHYO, ピーコックストア',
  'イトーヨーカドー|Ito Yokado, ヨークベニマル, ヨークマート, ヨークフーズ',
  '西友|SEIYU, ライフ|ライフコーポレーション, サミット|サミットストア',
  'オーケー|オーケーストア, マルエツ|maruetsu|マルエツプチ, ヤオコー|YAOKO',
  'いなげや, ベルク|Belc, ベルクス, ベイシア|Beisia, カスミ|KASUMI',
  'ロピア|LOPIA, 業務スーパー, 成城石井, 紀ノ国屋, 東急ストア|Tokyu Store',
  '東武ストア, 京王ストア, 京急ストア, Odakyu OX, そうてつローゼン, オオゼキ',
  'コモディイイダ, 三和, 肉のハナマサ, アピタ|APITA, ピアゴ|PIAGO',
  'バロー|valor, 平和堂, フレンドマート, 万代, 関西スーパー',
  '阪急OASIS|阪急オアシス, イズミヤ, オークワ, スーパー玉出, サンディ',
  'ラ・ムー, ゆめタウン, ゆめマート, マルナカ, ハローズ, ハローデイ, サンリブ',
  'サニー, サンエー, トライアル|TRIAL, コープさっぽろ, コープこうべ',
  'コープみらい, コストコ|COSTCO, カルディ|KALDI|カルディコーヒーファーム',
  'ドン・キホーテ, スーパーアークス, ビッグハウス, ラルズ, 東光ストア, ダイイチ',
  'ヤマザワ, ウジエスーパー, みやぎ生協, リオン・ドール, 原信, ウオロク, アルビス',
  'ツルヤ|TSURUYA, デリシア, 綿半, オギノ, とりせん, フレッセイ, エコス, たいらや',
  'マミーマート, ヤオヒロ, 文化堂, Olympic, スーパーバリュー',
  'ビッグ・エー|Big-A, アコレ, クイーンズ伊勢丹, 明治屋, 北野エース, 三徳',
  'スーパーアルプス, エイビイ, ユーコープ, しずてつストア, 遠鉄ストア, ヤマナカ',
  'アオキスーパー, カネスエ, ドミー, フレスコ|FRESCO, コノミヤ, マルアイ, マルハチ',
  '近商ストア, サンプラザ, マツゲン, ディオ, 天満屋ストア, フレスタ, エブリイ, 万惣',
  'フジグラン, マルヨシセンター, マルショク, マルキョウ, 西鉄ストア, にしてつストア',
  'ミスターマックス|MrMax, ダイレックス, タイヨー, かねひで, リウボウ, Aコープ',
  // Drugstores
  'マツモトキヨシ|Matsumoto Kiyoshi, ウエルシア|welcia, ツルハドラッグ',
  'サンドラッグ, スギ薬局, スギドラッグ, ココカラファイン',
  'コスモス|ドラッグストアコスモス|ドラッグコスモス',
  'クリエイトSD|クリエイトエス・ディー, クスリのアオキ, カワチ薬品',
  "セイムス|ドラッグセイムス, トモズ|Tomod's, キリン堂, ダイコクドラッグ",
  'サツドラ, ゲンキー|GENKY, ドラッグストアモリ, V・drug',
  'ハックドラッグ, くすりの福太郎, どらっぐぱぱす, セイジョー, ウェルパーク, 薬王堂',
  'ドラッグイレブン, ザグザグ|ZAGZAG, ウォンツ, レデイ薬局, 杏林堂, コクミン',
  // Household goods, clothes and books
  'ダイソー|DAISO, セリア|Seria, キャンドゥ|Can Do, ワッツ|Watts, 3COINS',
  '無印良品|MUJI, ニトリ|NITORI, IKEA|イケア, カインズ|CAINZ',
  'コーナン|ホームセンターコーナン, コメリ, ビバホーム, ナフコ',
  'ケーヨーデイツー, ジョイフル本田, DCM, ロフト|LOFT, ハンズ',
  'ユニクロ|UNIQLO, ジーユー, しまむら, 西松屋, ワークマン, ヨドバシカメラ',
  'ビックカメラ, ヤマダデンキ|ヤマダ電機, ケーズデンキ, エディオン|EDION',
  '紀伊國屋書店, TSUTAYA, BOOKOFF|ブックオフ',
  'ロイヤルホームセンター, ホーマック, ユニディ, 島忠, グッデイ, ハンズマン, ノジマ',
  'ジョーシン|Joshin, アカチャンホンポ, ABC-MART, ジュンク堂書店, 有隣堂, くまざわ書店',
  // Restaurants and cafes
  "マクドナルド|McDonald's, モスバーガー|MOS BURGER",
  'ケンタッキーフライドチキン|KFC, バーガーキング|BURGER KING',
  'ミスタードーナツ|mister Donut, スターバックス|STARBUCKS',
  "ドトールコーヒー|DOUTOR, タリーズコーヒー|TULLY'S, コメダ珈琲店",
  'サンマルクカフェ, すき家, 吉野家, 松屋, なか卯, やよい軒, 大戸屋, ガスト',
  "サイゼリヤ, デニーズ|Denny's, ジョナサン, バーミヤン, ロイヤルホスト",
  'びっくりドンキー, スシロー, くら寿司, はま寿司, かっぱ寿司, 丸亀製麺',
  'はなまるうどん, 餃子の王将, 日高屋, リンガーハット, CoCo壱番屋, 鳥貴族',
  'ほっともっと, シャトレーゼ, ほっかほっか亭, オリジン弁当|キッチンオリジン',
  'ココス, ジョイフル|Joyfull, かつや, てんや, 幸楽苑, 大阪王将, サブウェイ|SUBWAY',
  'ベローチェ, プロント|PRONTO, エクセルシオール, ヴィ・ド・フランス|VIE DE FRANCE',
  // Fuel and post
  'ENEOS|エネオス, apollostation, コスモ石油, 日本郵便',
];

export const CHAIN_SPELLINGS: string[][] = CHAIN_LISTS.flatMap(list =>
  list.split(', '),
).map(chain => chain.split('|'));

/** Brands that are also printed above the name of a subsidiary or a tenant. */
export const PARENT_BRAND_SPELLINGS: string[][] = [
  ['イオン', 'AEON'],
  ['コープ', 'CO・OP'],
];
