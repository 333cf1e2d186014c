export const OKATTE_HEADER =
  'Date,Kind,Amount,Category,Payment method,Account,Purpose,Note';

export const OKATTE_JAPANESE_HEADER =
  '日付,種類,金額,カテゴリ,支払い方法,口座,用途,メモ';

export const ZAIM_HEADER =
  '日付,方法,カテゴリ,カテゴリの内訳,支払元,入金先,品目,メモ,お店,通貨,収入,支出,振替,残高調整,通貨変換前の金額,集計の設定';

export const MONEY_FORWARD_HEADER =
  '計算対象,日付,内容,金額（円）,保有金融機関,大項目,中項目,メモ,振替,ID';

export function encodeLines(...lines) {
  return new Uint8Array(Buffer.from(lines.join('\r\n')));
}
