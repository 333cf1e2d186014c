import {convertEraYear} from '../../../../utils/convertEraYear';
import {
  addDaysToDate,
  buildIsoDate,
  type IsoDate,
} from '../../../../utils/dates';
import {normalizeText} from '../../../../utils/normalizeText';

export const DATE_ORDERS = ['yearFirst', 'dayFirst', 'monthFirst'] as const;

/** The date that a text means in each field order, or null where that order is impossible. */
type DateReadings = Record<(typeof DATE_ORDERS)[number], IsoDate | null>;

/** Matches `(月)` in `2026/1/5(月)` and `monday, ` in `monday, january 5, 2026`. */
const WEEKDAY_PATTERN =
  /\s*\(\D+\)|\s*[日月火水木金土]曜日?|^(sun|mon|tue|wed|thu|fri|sat)[a-z]*,?\s+/;

/** Matches ` 9:30` in `2026/1/5 9:30` and ` 午後3時04分` in `2026/1/5 午後3時04分`. */
const LOCAL_TIME_PATTERN =
  /[,\st]+(午[前後]\s*)?\d{1,2}[:時][\d:.分秒]+\s*([ap]m|\+09:?00)?$/;

/** Matches `t00:00:00z`. A later UTC time may be on another day in Japan. */
const UTC_MIDNIGHT_PATTERN = /[\st]+00:00:00(\.0+)?(z|\+00:?00)$/;

/** Matches `2026/1/5`, `2026年1月5日` and `05.01.26`. */
const NUMERIC_PATTERN =
  /^(\d{1,4})\s*[-/.年]\s*(\d{1,2})\s*[-/.月]\s*(\d{1,4})日?$/;

/** Matches `20260105`. */
const COMPACT_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;

/** Matches `令和8` in `令和8年1月5日` and `h31` in `h31.4.30`. */
const ERA_YEAR_PATTERN = /^(令和|r|平成|h)\s*(\d{1,2}|元)(?=[-/.年])/;

/** Matches `5 jan 2026` and `5-jan-26`. */
const DAY_MONTH_NAME_PATTERN =
  /^(\d{1,2})[-\s]([a-z]{3})[a-z]*\.?,?[-\s](\d+)$/;

/** Matches `january 5, 2026`. */
const MONTH_NAME_DAY_PATTERN = /^([a-z]+)\.? (\d{1,2}),? (\d+)$/;

/** Matches `46027`, a spreadsheet's day count for 2026-01-05. */
const SERIAL_PATTERN = /^[3-5]\d{4}(\.\d+)?$/;
const SERIAL_EPOCH: IsoDate = '1899-12-30';

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);

/** A two-digit `year` is in this century. */
function buildDate(year: string, month: string, day: string): IsoDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  if (fullYear.length !== 4 || day.length > 2) return null;
  return buildIsoDate(Number(fullYear), Number(month), Number(day));
}

function readOrderIndependentDate(text: string): IsoDate | null {
  if (SERIAL_PATTERN.test(text))
    return addDaysToDate(SERIAL_EPOCH, Math.floor(Number(text)));
  const dayFirstText = text.replace(MONTH_NAME_DAY_PATTERN, '$2 $1 $3');
  const [, day = '', monthName = '', year = ''] =
    DAY_MONTH_NAME_PATTERN.exec(dayFirstText) ?? [];
  return buildDate(year, String(MONTH_NAMES.indexOf(monthName) + 1), day);
}

export function listDateReadings(value: string): DateReadings {
  const text = normalizeText(value)
    .replace(WEEKDAY_PATTERN, '')
    .replace(LOCAL_TIME_PATTERN, '')
    .replace(UTC_MIDNIGHT_PATTERN, '')
    .replace(ERA_YEAR_PATTERN, (_match, era: string, eraYear: string) =>
      String(convertEraYear(era, eraYear)),
    )
    .replace(COMPACT_PATTERN, '$1-$2-$3');

  const [, first, second, third] = NUMERIC_PATTERN.exec(text) ?? [];
  if (!first || !second || !third) {
    const date = readOrderIndependentDate(text);
    return {yearFirst: date, dayFirst: date, monthFirst: date};
  }
  const yearFirst = buildDate(first, second, third);
  if (first.length === 4 || text.includes('年')) {
    return {yearFirst, dayFirst: yearFirst, monthFirst: yearFirst};
  }
  return {
    yearFirst,
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
  };
}
