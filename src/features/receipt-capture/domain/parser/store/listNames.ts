import {removeWhitespace} from '../normalizeLines';
import {isContactText} from '../rows/metadata';
import type {Row} from '../rows/row';

const MIN_LETTER_RATIO = 0.7;

/** Matches `株式会社` and `(有)`. */
export const COMPANY_PATTERN = /(?:株式|有限|合同)会社|\([株有]\)/;
/** Matches ` TEL03-1234-5678` after a name. */
const PHONE_SUFFIX_PATTERN = /\(?(?:(?<![A-Z])TEL|電話|☎|0\d{1,4}-\d).*$/i;
/** Matches `** ` and ` **` in `** さくら屋 **`, and `発行者:`. */
const DECORATION_PATTERN =
  /^(?:発行者|加盟店名?|店名|事業者名?)[ :]*|^[^\dA-Za-zぁ-ヺ一-鿿]+|[^\dA-Za-zÀ-ÿぁ-ヺー一-鿿]+$/g;
/** Matches `毎日をもっと楽しく` and `手打ちそばの店`. */
const SLOGAN_PATTERN =
  /[を、。!]|毎度|ようこそ|^(?:since|welcome|thank)|アプリ|会員|(?:のお?店|専門店|屋さん|様)$/i;
/** Matches `年中無休` and `ポイント5倍デー`. */
const NOTICE_PATTERN =
  /案内|お知らせ|問い?合|定休|店休|無休|営業(?!所)|曜日|毎[週月]|開催|キャンペーン|セール$|デー$|いただき|皆様|お客様|とともに|出前|宴会|予約|^OPEN/i;
/** Matches the street number in `Shibuya 1-2-3`. */
const STREET_NUMBER_PATTERN = /\d-\d+-\d/;
/** Matches `A`, `あ` and `店`. */
const LETTER_PATTERN = /[A-Za-zÀ-ÿぁ-ヿ一-鿿々]/g;

function cleanName(text: string): string {
  return text
    .replace(PHONE_SUFFIX_PATTERN, '')
    .replace(COMPANY_PATTERN, '')
    .replace(DECORATION_PATTERN, '');
}

export function isNameLike(name: string): boolean {
  const letterCount = name.match(LETTER_PATTERN)?.length ?? 0;
  return (
    letterCount >= 2 &&
    letterCount >= removeWhitespace(name).length * MIN_LETTER_RATIO &&
    !isContactText(name) &&
    !STREET_NUMBER_PATTERN.test(name)
  );
}

/** The texts among `rows` that could be the name of a store or a branch. */
export function listNames(rows: Row[]): string[] {
  return rows
    .filter(row => row.kind === 'text' || isContactText(row.text))
    .filter(
      row => !SLOGAN_PATTERN.test(row.text) && !NOTICE_PATTERN.test(row.text),
    )
    .map(row => cleanName(row.text))
    .filter(isNameLike);
}

export function findFirstNameIndex(rows: Row[]): number {
  return rows.findIndex(row => listNames([row]).length > 0);
}
