import {sumBy} from '@/utils/collections';
import {formatInteger} from '@/utils/money';

const OPERATORS = ['+', '−', '×', '÷'] as const;

type Operator = (typeof OPERATORS)[number];
type Digits = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '00';
export type CalculatorKey = Digits | Operator | 'backspace' | 'clear';

const MAX_OPERAND_LENGTH = 9;

/** Above the largest amount, so that `×110÷100` can be typed after any amount. */
const MAX_INTERMEDIATE_RESULT = 999_999_999_999;

/** Matches `980` and `220` in `980+220`. */
const OPERAND_PATTERN = /\d+/g;

/** Matches `220` in `980+220`. */
const LAST_OPERAND_PATTERN = /\d+$/;

/** Matches `980` and `−20×3` in `980−20×3`. */
const TERM_PATTERN = /−?\d+([×÷]\d+)*/g;

/** Matches `20` and `×3` in `−20×3`. */
const FACTOR_PATTERN = /([×÷]?)(\d+)/g;

export function isOperator(text: string): text is Operator {
  return OPERATORS.some(operator => operator === text);
}

function evaluateTerm(term: string): number {
  let value = term.startsWith('−') ? -1 : 1;
  for (const [, operator, digits] of term.matchAll(FACTOR_PATTERN)) {
    value = operator === '÷' ? value / Number(digits) : value * Number(digits);
  }
  return value;
}

/**
 * Multiplies and divides first, ignores a trailing operator, and rounds half a yen up.
 * Returns null for an empty expression.
 */
export function evaluateExpression(expression: string): number | null {
  const terms = expression.match(TERM_PATTERN);
  if (!terms) return null;
  // toFixed removes the floating-point error that would round an exact half down.
  return Math.round(Number(sumBy(terms, evaluateTerm).toFixed(6)));
}

function appendOperator(expression: string, operator: Operator): string {
  if (expression === '') return '';
  const hasTrailingOperator = isOperator(expression.slice(-1));
  return (
    (hasTrailingOperator ? expression.slice(0, -1) : expression) + operator
  );
}

/** No operand starts with zero, which also rules out division by zero. */
function appendDigit(expression: string, digit: string): string {
  const operand = expression.match(LAST_OPERAND_PATTERN)?.[0] ?? '';
  if (operand === '' && digit === '0') return expression;
  if (operand.length >= MAX_OPERAND_LENGTH) return expression;
  const result = evaluateExpression(expression + digit) ?? 0;
  return Math.abs(result) > MAX_INTERMEDIATE_RESULT
    ? expression
    : expression + digit;
}

/** The expression after a key press. A key that cannot apply changes nothing. */
export function applyKey(expression: string, key: CalculatorKey): string {
  if (key === 'clear') return '';
  if (key === 'backspace') return expression.slice(0, -1);
  if (isOperator(key)) return appendOperator(expression, key);
  return [...key].reduce(appendDigit, expression);
}

/** `1980+220` becomes `1,980 + 220`. Returns null when `expression` has no operator. */
export function formatCalculation(expression: string): string | null {
  if (![...expression].some(isOperator)) return null;
  return expression
    .replace(OPERAND_PATTERN, digits => ` ${formatInteger(Number(digits))} `)
    .trim();
}
