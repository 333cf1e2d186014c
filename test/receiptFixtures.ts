/** Three foods and one household item, with tax included. */
export const GROCERY_RECEIPT = [
  'スーパーこもれび',
  '2027年1月18日 18:05',
  '牛乳 ¥238',
  'たまご ¥268',
  'にんじん ¥158',
  '台所用洗剤 ¥398',
  '合計 ¥1,062',
].join('\n');

export function toRecognizedText(text) {
  return {text, lines: text.split('\n').map(line => ({text: line}))};
}

/** The given columns of every row, in insertion order. */
export function selectRows(database, table, columns) {
  return database.selectFrom(table).select(columns).orderBy('rowid').execute();
}
