import {removeWhitespace} from '../normalizeLines';
import type {Row} from '../rows/row';

/** Recognizers confuse these with each other. */
const ASTERISK_MARKS = ['※', '*', 'X', 'x'];
/** `F` precedes food names at OK, and `E` follows food prices at Costco. */
const LETTER_MARKS = ['軽', 'F', 'E'];

/** Matches `◆」は軽減` in `「◆」は軽減税率対象商品です`. */
const REDUCED_TAX_LEGEND_PATTERN =
  /([※*#★☆◆◇●○◎■□▲△A-Z])[」\])"']?(?:印|マーク)?(?:は|:|の.{0,8}?)?、?軽減/;
/** Matches `*印はセルフメディケーション税制対象`. */
const MEDICINE_LEGEND_PATTERN = /([※*])[」\])"']?(?:印|マーク)?は、?セルフメ/;

function listDeclaredMarks(rows: Row[], legendPattern: RegExp): string[] {
  return rows.flatMap(
    row => legendPattern.exec(removeWhitespace(row.text))?.[1] ?? [],
  );
}

/** Returns the characters that mark an item as taxed at the reduced rate on this receipt. */
export function findReducedTaxMarks(rows: Row[]): Set<string> {
  const medicineMarks = listDeclaredMarks(rows, MEDICINE_LEGEND_PATTERN);
  const usualMarks = [...ASTERISK_MARKS, ...LETTER_MARKS].filter(
    mark => !medicineMarks.includes(mark),
  );
  return new Set([
    ...usualMarks,
    ...listDeclaredMarks(rows, REDUCED_TAX_LEGEND_PATTERN),
  ]);
}
