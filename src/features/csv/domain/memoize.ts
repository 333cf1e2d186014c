/** Dates, keywords and names repeat over thousands of rows, and Unicode normalization is slow. */
export function memoizeByText<Value>(
  compute: (text: string) => Value,
): (text: string) => Value {
  const values = new Map<string, Value>();
  return text => {
    const value = values.get(text) ?? compute(text);
    values.set(text, value);
    return value;
  };
}
