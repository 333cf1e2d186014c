import {parseReceipt} from '../../parseReceipt';

const parseRows = (...rows) =>
  parseReceipt({text: rows.join('\n'), lines: []}, '2027-01-31');

describe('the total', () => {
  it('is the labelled amount rather than the largest', () => {
    expect(
      parseRows('合計 ¥580', 'お預り ¥10,000', 'お釣り ¥9,420').total,
    ).toBe(580);
  });

  it('is the largest amount when no label is readable', () => {
    expect(parseRows('牛乳 ¥198', '牛肉 ¥980', 'パン ¥150').total).toBe(980);
  });

  it('is never an identifier, a balance or the tendered cash', () => {
    expect(
      parseRows('牛肉 ¥980', 'お預り ¥5,000', '残高 ¥8,000', '伝票番号 123456')
        .total,
    ).toBe(980);
  });

  it('is tendered cash minus change when its row is unreadable', () => {
    expect(parseRows('お預り ¥1,000', 'お釣り ¥420').total).toBe(580);
  });

  it('is the subtotal plus added tax when its row is unreadable', () => {
    expect(parseRows('小計 ¥1,000', '外税8% ¥80').total).toBe(1080);
  });

  it('sums subtotals that are printed per tax rate', () => {
    expect(
      parseRows(
        '小計(税抜8%) ¥500',
        '消費税等(8%) ¥40',
        '小計(税抜10%) ¥200',
        '消費税等(10%) ¥20',
      ).total,
    ).toBe(760);
  });

  it('is the payment when a tax row is unreadable too', () => {
    expect(parseRows('小計 ¥1,000', 'クレジット ¥1,080').total).toBe(1080);
  });

  it('is corrected when the other figures agree against it', () => {
    expect(
      parseRows('小計 ¥1,496', '合計 ¥1,495', 'お預り ¥2,000', 'お釣り ¥504')
        .total,
    ).toBe(1496);
  });

  it('loses a yen sign that was read as 4', () => {
    expect(parseRows('小計 ¥602', '合計 4602').total).toBe(602);
  });

  it('keeps a leading 4 that nothing contradicts', () => {
    expect(parseRows('合計 4602').total).toBe(4602);
  });

  it('includes the part that was paid with points', () => {
    expect(
      parseRows(
        '米 ¥2,000',
        '合計 ¥2,000',
        'ポイント利用 ¥500',
        'お預り ¥2,000',
        'お釣り ¥500',
      ).total,
    ).toBe(2000);
  });
});

describe('confidence in the total', () => {
  it('is high when the items confirm it', () => {
    expect(
      parseRows('牛乳 ¥198', '卵 ¥250', '合計 ¥448').isTotalConfident,
    ).toBe(true);
  });

  it('is low when the subtotal contradicts it', () => {
    expect(parseRows('小計 ¥448', '合計 ¥443').isTotalConfident).toBe(false);
  });

  it('is low for the largest amount', () => {
    expect(parseRows('牛乳 ¥198', '牛肉 ¥980').isTotalConfident).toBe(false);
  });
});
