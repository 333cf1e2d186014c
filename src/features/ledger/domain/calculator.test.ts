import {applyKey, evaluateExpression, formatCalculation} from './calculator';

describe('evaluateExpression', () => {
  it.each([
    ['980+220', 1_200],
    ['1000−80', 920],
    ['198×3', 594],
    ['3000÷4', 750],
    ['100−300', -200],
  ])('evaluates %s', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it('multiplies before it adds or subtracts', () => {
    expect(evaluateExpression('100+200×3−50×2')).toBe(600);
  });

  it.each([
    ['1000÷3', 333],
    ['2000÷3', 667],
  ])('rounds %s to the nearest yen', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it('rounds an exact half up despite floating-point error', () => {
    expect(evaluateExpression('1÷98×49')).toBe(1);
  });

  it('rounds only the final result', () => {
    expect(evaluateExpression('1000÷3×3')).toBe(1_000);
  });

  it('ignores a trailing operator', () => {
    expect(evaluateExpression('980×')).toBe(980);
  });

  it('returns null for an empty expression', () => {
    expect(evaluateExpression('')).toBeNull();
  });
});

describe('applyKey', () => {
  it.each([
    ['appends two zeros', '12', '00', '1200'],
    ['ignores a leading zero', '', '0', ''],
    ['prevents division by zero', '100÷', '0', '100÷'],
    ['ignores a leading operator', '', '−', ''],
    ['replaces a trailing operator', '100+', '×', '100×'],
    ['limits an operand to nine digits', '12345678', '00', '123456780'],
    [
      'limits the result to twelve digits',
      '999999999×999',
      '9',
      '999999999×999',
    ],
    ['removes the last character', '100+', 'backspace', '100'],
    ['clears the expression', '100+2', 'clear', ''],
  ])('%s', (_title, expression, key, expected) => {
    expect(applyKey(expression, key)).toBe(expected);
  });
});

describe('formatCalculation', () => {
  it('groups digits and spaces operators', () => {
    expect(formatCalculation('1980+220×')).toBe('1,980 + 220 ×');
  });

  it('returns null for a plain number', () => {
    expect(formatCalculation('1980')).toBeNull();
  });
});
