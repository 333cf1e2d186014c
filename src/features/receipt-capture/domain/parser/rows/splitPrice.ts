import {MAX_AMOUNT, type Price} from './row';

/** Matches `-¥50` in `値引 -¥50`, and `¥200外` in `皿 ¥200外`. */
const YEN_PRICE_PATTERN = /((?<!-)-?¥ ?-?)(\d[\d,]*)(\D{0,6}| \d{1,3}[点個])$/;
/** Matches `*537` in `そば *537`, and `198※` in `牛乳 198※`. */
const SEPARATE_PRICE_PATTERN =
  /([*※] ?-?|(?:^| |(?<=\D:))(?:[-+] ?)?)(\d[\d,]*)((?: ?(?:[円※*軽内外非除込税★☆◆◇●#()|.」-]|[XxTEA]$|yen|JPY)){0,5})$/;
/** Matches `1580` in `合計1580`. */
const ADJOINING_PRICE_PATTERN =
  /(?<=[ぁ-ヿ一-鿿)\]%]|TOTAL)(-?)(\d[\d,]+)([円※*軽内外)]{0,3})$/i;
/** Matches `1,580` and `1580`, but not the code `0158`. */
const AMOUNT_DIGITS_PATTERN = /^(?:0|[1-9]\d*|[1-9]\d{0,3}(?:,\d{3})+),?$/;
/** Matches the card number `****1234`. */
const MASKED_NUMBER_PATTERN = /[*※]{2} ?\d{3,4}$/;
/** Matches `¥` in `¥-`. */
const SIGN_PATTERN = /[-¥ ]/g;
/** Matches `4602`, a misreading of `¥602`. */
const YEN_SIGN_AS_DIGIT_PATTERN = /^[41]([1-9]\d*)$/;

interface LabelAndPrice {
  label: string;
  price: Price | null;
}

/** Splits a row into its label and the price at its end. */
export function splitPrice(text: string): LabelAndPrice {
  const match =
    YEN_PRICE_PATTERN.exec(text) ??
    SEPARATE_PRICE_PATTERN.exec(text) ??
    ADJOINING_PRICE_PATTERN.exec(text);
  if (!match || MASKED_NUMBER_PATTERN.test(text)) {
    return {label: text, price: null};
  }

  const [, prefix = '', digits = '', suffix = ''] = match;
  const absoluteAmount = Number(digits.replaceAll(',', ''));
  if (!AMOUNT_DIGITS_PATTERN.test(digits) || absoluteAmount > MAX_AMOUNT) {
    return {label: text, price: null};
  }

  const hasYenSign = prefix.includes('¥') || suffix.includes('円');
  // `300-` is a deduction, but the dash in `¥300-` only closes a formal amount.
  const isNegative =
    prefix.includes('-') || (suffix.startsWith('-') && !hasYenSign);
  const marks = (prefix + suffix).replace(SIGN_PATTERN, '');
  return {
    label: text.slice(0, match.index).trim(),
    price: {
      amount: isNegative ? -absoluteAmount : absoluteAmount,
      hasYenSign,
      isBareNumber:
        !hasYenSign && !isNegative && !digits.includes(',') && marks === '',
      marks,
    },
  };
}

/** Returns the amount that `price` has if its first digit is a misread `¥`, or null if it cannot be. */
export function getAmountWithoutMisreadYenSign(price: Price): number | null {
  if (price.hasYenSign) return null;
  const digits = YEN_SIGN_AS_DIGIT_PATTERN.exec(String(price.amount))?.[1];
  return digits ? Number(digits) : null;
}
