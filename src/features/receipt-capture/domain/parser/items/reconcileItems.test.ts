import {parseReceipt} from '../../parseReceipt';

const parseRows = (...rows) =>
  parseReceipt({text: rows.join('\n'), lines: []}, '2027-01-31');

const listAmounts = (...rows) =>
  parseRows(...rows).lines.map(line => line.amount);

describe('reconciling the items', () => {
  it('removes a yen sign that was read as 4', () => {
    expect(listAmounts('牛肉 ¥980', '豆腐 488', '小計 ¥1,068')).toEqual([
      980, 88,
    ]);
  });

  it('drops a subtotal whose label was misread', () => {
    expect(
      listAmounts(
        '牛乳 ¥198',
        '卵 ¥250',
        '刀ヽ言 ¥448',
        '合計 ¥448',
        '現金 ¥448',
      ),
    ).toEqual([198, 250]);
  });

  it('drops a total whose label was misread', () => {
    expect(listAmounts('牛乳 ¥198', '卵 ¥250', '飼言寺 ¥448')).toEqual([
      198, 250,
    ]);
  });

  it('drops a misread total that repeats the only item', () => {
    expect(
      listAmounts('牛乳 ¥198', '飼言寺 ¥198', 'お預り ¥200', 'お釣り ¥2'),
    ).toEqual([198]);
  });

  it('reads prices whose tax marks were misread', () => {
    expect(
      listAmounts('袋 3', 'プリン 150経', '緑茶 100経', '小計 ¥253'),
    ).toEqual([3, 150, 100]);
  });

  it('drops a number that the subtotal does not include', () => {
    expect(listAmounts('売場 12', '牛乳 ¥198', '小計 ¥198')).toEqual([198]);
  });

  it('calculates the only unreadable price', () => {
    expect(listAmounts('牛乳 ¥198', '卵', '豆腐 ¥88', '小計 ¥536')).toEqual([
      198, 250, 88,
    ]);
  });

  it('guesses nothing when two prices are unreadable', () => {
    expect(listAmounts('牛乳 ¥198', '卵', '豆腐', '小計 ¥536')).toEqual([198]);
  });

  it('keeps the items when the subtotal was misread', () => {
    expect(
      listAmounts('牛乳 ¥198', '卵 ¥250', '小計 ¥48', '合計 ¥483'),
    ).toEqual([198, 250]);
  });

  it('keeps a discount that the subtotal does not include', () => {
    const {lines} = parseRows(
      '弁当 ¥500',
      '値引 -100',
      '商品合計 ¥500',
      '8%対象 ¥400',
    );

    expect(lines).toMatchObject([{discount: 100, paidAmount: 400}]);
  });

  it('ignores a discount that the price already includes', () => {
    expect(
      parseRows('弁当 ¥400', '(値引 -100)', '小計 ¥400').lines,
    ).toMatchObject([{discount: 0, paidAmount: 400}]);
  });
});
