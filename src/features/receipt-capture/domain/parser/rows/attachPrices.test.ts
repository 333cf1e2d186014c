import {attachPrices} from './attachPrices';
import {classifyRow} from './classifyRow';

function getAmountsByLabel(...texts) {
  const rows = attachPrices(texts.map(classifyRow)).filter(
    row => row.price && row.label,
  );
  return Object.fromEntries(rows.map(row => [row.label, row.price.amount]));
}

describe('attachPrices', () => {
  it('gives a price to the label above it', () => {
    expect(getAmountsByLabel('さくら屋', '牛乳', '¥198', '卵', '¥250')).toEqual(
      {牛乳: 198, 卵: 250},
    );
  });

  it('pairs a block of labels with the block of prices after it', () => {
    expect(
      getAmountsByLabel('牛乳', '卵', '合計', '¥198', '¥250', '¥448'),
    ).toEqual({牛乳: 198, 卵: 250, 合計: 448});
  });

  it('skips the heading and the footer in a block of labels', () => {
    const labels = ['さくら屋', '牛乳', '卵', '合計', '年中無休'];

    expect(getAmountsByLabel(...labels, '¥198', '¥250', '¥448')).toEqual({
      牛乳: 198,
      卵: 250,
      合計: 448,
    });
  });

  it('pairs labels and prices that are interleaved unevenly', () => {
    expect(
      getAmountsByLabel('牛乳', '卵', '¥198', '豆腐', '¥250', '¥88'),
    ).toEqual({牛乳: 198, 卵: 250, 豆腐: 88});
  });

  it('keeps a number in the name when a price follows', () => {
    expect(getAmountsByLabel('生ハム 180', '¥980')).toEqual({
      '生ハム 180': 980,
    });
  });

  it('gives no price to text above the date', () => {
    expect(getAmountsByLabel('さくら屋', '2027/1/25 10:00', '¥448')).toEqual(
      {},
    );
  });
});
