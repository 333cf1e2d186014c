import {parseReceipt} from '../../parseReceipt';

const parseRows = (...rows) =>
  parseReceipt({text: rows.join('\n'), lines: []}, '2027-01-31');

const listPaidAmounts = (...rows) =>
  parseRows(...rows).lines.map(line => line.paidAmount);
const hasReducedTaxMark = (...rows) =>
  parseRows(...rows).lines[0].hasReducedTaxMark;

describe('paid amounts', () => {
  it('equal the prices when tax is included', () => {
    expect(
      listPaidAmounts('パン ¥108※', '皿 ¥110', '合計 ¥218', '(内税 ¥18)'),
    ).toEqual([108, 110]);
  });

  it('include added tax at the rate of each item', () => {
    expect(
      listPaidAmounts('パン ¥100※', '皿 ¥100', '外税 ¥18', '合計 ¥218'),
    ).toEqual([108, 110]);
  });

  it('include no tax for an exempt item', () => {
    expect(
      listPaidAmounts('パン 100※', '切手 110非', '外税 ¥8', '合計 ¥218'),
    ).toEqual([108, 110]);
  });

  it('share a discount on the whole receipt', () => {
    expect(
      listPaidAmounts(
        '肉 ¥600',
        '魚 ¥400',
        '小計 ¥1,000',
        '割引 -100',
        '合計 ¥900',
      ),
    ).toEqual([540, 360]);
  });

  it('do not absorb the price of an item that was not read', () => {
    expect(
      listPaidAmounts('パン ¥100※', '小計 ¥1,000', '外税 ¥80', '合計 ¥1,080'),
    ).toEqual([108]);
  });
});

describe('the reduced-tax mark', () => {
  it.each([
    '*パン ¥100',
    'パン *100',
    'パン 100※',
    'パン ¥100軽',
    'パン 軽 ¥100',
  ])('is found in %s', row => {
    expect(hasReducedTaxMark(row)).toBe(true);
  });

  it('may be any symbol that the legend declares', () => {
    expect(hasReducedTaxMark('◆パン ¥100', '「◆」は軽減税率対象商品です')).toBe(
      true,
    );
  });

  it('is not a symbol that the legend gives to medicine', () => {
    expect(
      hasReducedTaxMark(
        '*目薬 ¥500',
        '*印はセルフメディケーション税制対象です',
      ),
    ).toBe(false);
  });

  it('is not the first character of a name', () => {
    expect(hasReducedTaxMark('軽量ハンガー ¥100')).toBe(false);
  });

  it('is implied when the reduced rate covers all the items', () => {
    expect(hasReducedTaxMark('パン 100', '8%対象 ¥100')).toBe(true);
  });
});
