import {parseReceipt} from '../../parseReceipt';

const parseRows = (...rows) =>
  parseReceipt({text: rows.join('\n'), lines: []}, '2027-01-31');

const listNames = (...rows) => parseRows(...rows).lines.map(line => line.text);

describe('the item section', () => {
  it('starts below the date', () => {
    expect(listNames('さくら屋 21', '2027/1/25', '牛乳 198')).toEqual(['牛乳']);
  });

  it('ends at the total', () => {
    expect(listNames('牛乳 ¥198', '合計 ¥198', '明日の特売 卵 ¥98')).toEqual([
      '牛乳',
    ]);
  });

  it('may come after the total', () => {
    expect(listNames('領収証', '合計 ¥448', '牛乳 ¥198', '卵 ¥250')).toEqual([
      '牛乳',
      '卵',
    ]);
  });

  it('omits the unpriced parts of a set meal', () => {
    expect(
      listNames('朝食セット ¥600', 'トースト', '紅茶', '合計 ¥600'),
    ).toEqual(['朝食セット']);
  });
});

describe('quantities', () => {
  it.each([
    ['with the price, below the name', ['牛乳', '2コX単198 ¥396']],
    ['below the priced name', ['牛乳 396', '(2個 X 単198)']],
    ['above the priced name', ['2個 @198', '牛乳 ¥396']],
    ['below the unit price', ['牛乳 ¥198', '2個 ¥396']],
    ['without their product', ['牛乳', '@198x 2']],
    ['after a barcode', ['牛乳', '4901234567894 2 ¥396']],
    ['between the name and the price', ['牛乳 @198 ×2 ¥396']],
    ['as a count after the name', ['牛乳 2点 ¥396']],
  ])('are read %s', (_description, rows) => {
    expect(parseRows(...rows).lines).toMatchObject([
      {text: '牛乳', amount: 396, quantity: 2},
    ]);
  });

  it('are read from a column that every item has', () => {
    expect(parseRows('生ビール 3 ¥1,650', '枝豆 1 ¥380').lines).toMatchObject([
      {text: '生ビール', quantity: 3},
      {text: '枝豆', quantity: 1},
    ]);
  });

  it('are not taken from a pack size', () => {
    expect(parseRows('たまご 10個 ¥250').lines).toMatchObject([
      {text: 'たまご 10個', quantity: 1},
    ]);
  });

  it('are 1 for goods sold by volume', () => {
    expect(parseRows('レギュラー', '30.00L @170 ¥5,100').lines).toMatchObject([
      {amount: 5100, quantity: 1},
    ]);
  });
});

describe('discounts', () => {
  it.each([
    ['on one row', ['値引 -100']],
    ['without a minus sign', ['20%引 ¥100']],
    ['split over three lines', ['割引', '20%', '-100']],
    ['with a quantity row', ['値引 20%', '2コ×単-50 -100']],
    ['twice', ['値引 -70', '会員割引 -30']],
  ])('lower the item above when printed %s', (_description, rows) => {
    expect(parseRows('豚こま ¥500', ...rows).lines).toMatchObject([
      {amount: 500, discount: 100, paidAmount: 400},
    ]);
  });

  it('are not counted again from their sum', () => {
    expect(
      parseRows('豚こま ¥500', '値引 -100', '値引合計 -100').lines,
    ).toMatchObject([{discount: 100}]);
  });
});
