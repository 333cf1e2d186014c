// These patterns apply to a label in upper case, without whitespace and
// without the symbols around it. Character classes such as `[ポボホ]` cover
// glyphs that recognizers confuse.
import type {RowKind} from './row';

/** Matches `ご来店ありがとうございます`, but not the fish `にじます`. */
export const SENTENCE_PATTERN =
  /です|[しりいれきけえねげめ]ま[すし]|ませ|[下だ]さい|ありがと|有難|募集|検索|実施中/;
/** Matches `※印は軽減税率対象商品` and `割引除外`. */
const LEGEND_PATTERN =
  /(?:印|マーク)は|は軽減|税制対象|[値割]引(?:除外|対象外)/;
/** Matches `お買上点数`. */
const COUNT_PATTERN =
  /[点品客人通個枚]数|数量合?計|合計数量|^ITEMS|TOTAL(?:ITEMS|QTY)/;
/** Matches `値引合計`, which repeats the discounts above it. */
const SAVINGS_PATTERN =
  /[値割]引き?額?(?:合?計|総額)|[値割]引後(?:価格|金額)?$|通常価格|^定価|お得額|SAVINGS/;
/** Matches `小計+税` and `合計(税込)`, which would otherwise be a subtotal and a tax. */
const TAX_INCLUSIVE_TOTAL_PATTERN =
  /^小計\+税|^税込み?\)?(?:お買上げ?)?(?:合?計|金?額|総額)|^(?:総?合計|お会計|ご?請求|領収)金?額?\(?(?:消費)?税込|^TOTAL\(?(?:TAX)?INCL/;
/** Matches `小計` and `割引前合計`. */
const SUBTOTAL_PATTERN =
  /[小少][計言]|SUB-?TOTAL|[値割]引前|^(?:税抜き?|本体|商品)(?:金額|価格)?(?:合?計|金?額|代金?$)|^合計\(?税抜/;
/** Matches `シール割引` and `20%引`, but not the item `半額弁当`. */
const DISCOUNT_PATTERN =
  /[値割][引弓]|値下|[%円]引|(?:[%円]OFF|半額|ク[ー一][ポボ]ン(?:利用)?)$|^(?:DISCOUNT|COUPON|CPN)/;
/** Matches `今回ポイント` and `WAON残高`, but not the item `ポイントメイク落とし`. */
const BALANCE_PATTERN =
  /[ポボホ]イン[トド卜](?:カード|(?![ァ-ヶ]))|POINTS?(?![A-Z])|残[高額]|累計|積立|^(?:現金)?チャージ金?額|入金額/;
/** Matches `8%対象額` and `10%税込額`. */
const TAX_BASE_PATTERN =
  /(?:[%税率\d]対[象貌]|%対)(?!.*(?:消費税|税額))|対象計|対.金?額|課税(?:合?計|額|対象)|%\)?(?:税[込抜]|合?計)|タイショウ/;
/** Matches `外税8%` and `内消費税等`. */
const TAX_PATTERN =
  /[消肖]費税|費税等|^.{0,4}[内外]税(?![ァ-ヶ])|税(?:額|合?計|率|等)|^(?:うち)?税金?\d?$|%\)?税|^[A-Z]?[内外税]\d+%?$|^(?:SALES|TOTAL)?TAX(?!I)/;
/** Matches `お釣り`, but not the item `釣り糸`. */
const CHANGE_PATTERN =
  /^.?お[釣鈎的]|釣り?銭|^釣り?$|^お?つり$|^オツリ$|^CHANGE(?:DUE)?$/;
/** Matches `WAON支払` and `交通系IC`. */
export const E_MONEY_PATTERN =
  /電子マネ|交通系|WAON|NANACO|SUICA|PASMO|ICOCA|MANACA|TOICA|NIMOCA|SUGOCA|KITACA|MAJICA|LACUCA|(?<![A-Z])(?:EDY|ID)(?:$|支払|決済|売上|利用)|PAY(?![A-Z])|[ペベ]イ(?:$|支払|決済)|D払|(?:コード|QR)(?:決済|支払)|プリペイド|プリカ(?<!パプリカ)|マネー(?:$|支払)/;
/** Matches `クレジット` and `信計`. */
export const CARD_PATTERN =
  /[クタ]レ[ジシ]ー?[ッツ]ト|^クレ(?:計|カ)?$|デビット|^信用?計|^カード(?:$|計|支?払|決済|売上|利用)|^(?:CREDIT|DEBIT|VISA|MASTERCARD|JCB|AMEX|DINERS|CARD$)/;
/** Matches `JCBギフトカード`. */
export const VOUCHER_PATTERN = /商品券|ギフト(?:カード|券)|金券|買物券/;
/** Matches `お預り` and `現計`. */
const TENDERED_PATTERN =
  /預|^お[頂項]り|あずかり|アズカリ|^現金(?:$|お?支?払|合?計|売上)|^現計|^CASH(?![A-Z])|TENDER/;
/** Matches `支払合計` and `ご利用金額`. */
const PAYMENT_PATTERN =
  /支払(?![方区回])|(?:利用|決済|取引|売上)金?額|^PAYMENT/;
/** Matches `合計` and `お買上計`, but not `会計機` or the item `体温計`. */
const TOTAL_PATTERN =
  /[合台含舎]計|^合[言討汁十]|総[計額]|^計$|^ゴウケイ|買い?上げ?(?:計|金?額|高)|^[お御]?会計金?額?$|(?:請求|領収)金?額|^ご請求$|料金計|^(?:GRAND)?T[O0]TAL(?:AMOUNT|DUE|PRICE|JPY)?$|^AMOUNTDUE/;

/** The first match decides, so `税合計` is a tax and `お預り合計` is tendered cash. */
export const LABEL_RULES: [pattern: RegExp, kind: RowKind][] = [
  [LEGEND_PATTERN, 'note'],
  [COUNT_PATTERN, 'note'],
  [SAVINGS_PATTERN, 'reference'],
  [TAX_INCLUSIVE_TOTAL_PATTERN, 'total'],
  [SUBTOTAL_PATTERN, 'subtotal'],
  [DISCOUNT_PATTERN, 'discount'],
  [BALANCE_PATTERN, 'reference'],
  [TAX_BASE_PATTERN, 'taxBase'],
  [TAX_PATTERN, 'tax'],
  [CHANGE_PATTERN, 'change'],
  [E_MONEY_PATTERN, 'payment'],
  [CARD_PATTERN, 'payment'],
  [TENDERED_PATTERN, 'tendered'],
  [PAYMENT_PATTERN, 'payment'],
  [TOTAL_PATTERN, 'total'],
];
