import {removeWhitespace} from '../normalizeLines';
import {LABEL_RULES, SENTENCE_PATTERN} from './labelPatterns';
import {isMetadataText} from './metadata';
import type {Price, Row, RowKind} from './row';
import {splitPrice} from './splitPrice';

/** Matches `【` and `】` in `【合計】`. */
const SURROUNDING_SYMBOLS_PATTERN =
  /^[^\dA-Zぁ-ヺ一-鿿]+|[^\dA-Zぁ-ヺー一-鿿%]+$/g;
/** Matches `/7点` in `合計/7点`. */
const ITEM_COUNT_PATTERN = /(?<=計)[/(]?\d+[点個品]\)?$/;
/** Matches `点数3` in `点数3合計`. */
const LEADING_COUNT_PATTERN = /^.*[点品]数:?\d+[点個]?(?=[合小]計)/;
/** Matches each of `単`, `98`, `×` and `個` in `単98×2個`. */
const QUANTITY_TOKEN_PATTERN =
  /単価?|数量|当た?り|[\d\s,.:@¥x×*※_()/=●軽内外円引個コヶ点本枚通杯皿lg-]/gi;
/** Matches `2個`, `@98` and `2 98`. */
const QUANTITY_SIGN_PATTERN =
  /\d ?(?:[個コヶ点本枚通杯皿x×@●]|g当)|(?:[@単x×]|単価|数量)[ :¥]*\d|(?:^| )\d\d? ¥?[\d,]+$|^¥?[\d,]+ \d\d?$/i;
/** Matches `@198x`, which lacks its second factor. */
const OPEN_PRODUCT_PATTERN = /(?:[x×@単]|単価|数量):?$/i;
/** Matches `卵` and `UFO`, but not `P-1 (内)`. */
const WORD_PATTERN = /[A-Za-z].*[A-Za-z]|(?![内外軽])[ぁ-ヺ一-鿿]/;
/** Matches `(商品代 ¥560)`. */
const PARENTHESIZED_PATTERN = /^\([^)]*\)?$/;
/** Matches `JAN 4901234567894`. */
const PRODUCT_CODE_PATTERN =
  /^(?:[A-Z]{0,3}|(?:JAN|商品)コード|品番)[ :#]*\d[\d-]{5,} ?[A-Z]{0,3}$/;
/** Matches `で` in `スマホで支払`. */
const PARTICLE_PATTERN = /[をはでが!]/;
/** Matches `毎日安い!`. */
const EXCLAMATION_PATTERN = /[!。]$/;

/** Returns the form of `label` that the label patterns expect. */
export function toLabelKey(label: string): string {
  return removeWhitespace(label)
    .toUpperCase()
    .replace(LEADING_COUNT_PATTERN, '')
    .replace(ITEM_COUNT_PATTERN, '')
    .replace(SURROUNDING_SYMBOLS_PATTERN, '');
}

/** One other character is allowed as a misreading, unless it is a name such as `卵`. */
function isQuantityLabel(label: string): boolean {
  if (!QUANTITY_SIGN_PATTERN.test(label)) return false;
  const remainder = label.replace(QUANTITY_TOKEN_PATTERN, '');
  return remainder.length <= 1 && !WORD_PATTERN.test(label.charAt(0));
}

function findKindByKeyword(labelKey: string): RowKind | undefined {
  return LABEL_RULES.find(([pattern]) => pattern.test(labelKey))?.[1];
}

function getKindByShape(
  text: string,
  label: string,
  price: Price | null,
): RowKind {
  if (isQuantityLabel(label)) return 'quantity';
  if (!WORD_PATTERN.test(label) || PRODUCT_CODE_PATTERN.test(label)) {
    return price ? 'price' : 'note';
  }
  if (price && price.amount < 0) return 'discount';
  if (PARENTHESIZED_PATTERN.test(text))
    return price || !text.endsWith(')') ? 'reference' : 'note';
  return 'text';
}

function getKind(text: string, label: string, price: Price | null): RowKind {
  const labelKey = toLabelKey(label);
  const hasDefinitePrice = price !== null && !price.isBareNumber;
  if (!hasDefinitePrice) {
    if (isMetadataText(text)) return 'metadata';
    if (SENTENCE_PATTERN.test(labelKey) || EXCLAMATION_PATTERN.test(text))
      return 'note';
  }
  // `金額` labels the amount of a card slip, but `金額 253` can name an open-price item.
  if (labelKey === '金額' && !price?.isBareNumber) return 'payment';
  const keywordKind = findKindByKeyword(labelKey);
  if (!keywordKind) return getKindByShape(text, label, price);
  // Advertisements mention discounts, points and payment brands too.
  return !price && PARTICLE_PATTERN.test(label) ? 'note' : keywordKind;
}

export function classifyRow(text: string): Row {
  const {label, price} = splitPrice(text);
  // The last number of `@198x 2` is a factor, not the price of the row.
  if (OPEN_PRODUCT_PATTERN.test(label) && isQuantityLabel(text)) {
    return {kind: 'quantity', text, label: text, price: null};
  }
  return {kind: getKind(text, label, price), text, label, price};
}
