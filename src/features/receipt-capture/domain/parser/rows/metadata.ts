import {removeWhitespace} from '../normalizeLines';

/** Matches `TEL:03` and `03-1234-5678`. */
const PHONE_PATTERN =
  /(?<![A-Z])(?:TEL|FAX)(?![A-Z])|電話|☎|0\d{1,4}[-)]\d{1,4}-\d{3,4}/i;
/** Matches `東京都千代田区` and `台東区上野6-9-20`, but not the item `北海道産 市田柿`. */
const ADDRESS_PATTERN =
  /〒|^(?:東京都|北海道|京都府|大阪府|[一-鿿]{2,3}県)[^産]{1,5}[市区郡]|[市区町村].*\d[-ー]\d|丁目(?!.?店)|番地/;
/** Matches `領収証` and the column heading `品名 数量 金額`. */
const TITLE_PATTERN =
  /領収|レシート|明細|(?:売上|買上げ?|会計|伝)票|計算書|納品書|客(?:様|さま)控|^RECEIPT|品名.*(?:数量|単価|金額)/i;
/** Matches `レジ0709` and `責No123`, but not the item `レジ袋`. */
const IDENTIFIER_PATTERN =
  /番号|通番|(?:取引|取扱|支払|商品)(?:区分|内容)|カード会社|T\d{13}|担当|[責係][:;.\dN任員]|^\W*(?:責|NO[.:-]?\d|#\d+$)|(?:レジ|店舗?|取引?|端末|テーブル|卓|POS|会員|登録|ス)(?:NO|コード|[#:;]|\d+(?![\dぁ-ヿ]))|^(?:レジ|テーブル)$|(?:会計|精算|登録)[機券]|\d名様?$|販売員|スタッフ(?![ァ-ヶ])|様$|^但し|キャッシャ|チェッカー|HTTP|WWW\./i;
/** Matches `2026年6月` and `19:33`. */
const DATE_OR_TIME_PATTERN =
  /[\d元]年\d+月|\d+月\d+日|\d[/.]\d\d?[/.]\d|\d{4}-\d\d-\d\d|\d:\d\d|\d時\d+分|営業時間/;

/** Whether `text` holds an address or a phone number. */
export function isContactText(text: string): boolean {
  const compactText = removeWhitespace(text);
  return PHONE_PATTERN.test(compactText) || ADDRESS_PATTERN.test(compactText);
}

export function isMetadataText(text: string): boolean {
  const compactText = removeWhitespace(text);
  return (
    TITLE_PATTERN.test(compactText) ||
    IDENTIFIER_PATTERN.test(compactText) ||
    DATE_OR_TIME_PATTERN.test(compactText) ||
    isContactText(compactText)
  );
}
