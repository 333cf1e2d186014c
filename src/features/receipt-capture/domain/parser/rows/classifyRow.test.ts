import {classifyRow} from './classifyRow';

const EXAMPLES_BY_KIND = {
  total: [
    '合 計 ¥500',
    '合計/ 7点 ¥500',
    'お買上計 ¥500',
    '小計+税 ¥500',
    '合計(税込) 500円',
    '計 500',
    'Total 500',
  ],
  subtotal: ['小 計 ¥500', '割引前合計 ¥500', 'Subtotal 500'],
  taxBase: ['(8%対象 ¥500)', '外税10%対象額 ¥500'],
  tax: ['外税計 ¥40', '(税合計 ¥40)', '外8% ¥40'],
  tendered: ['お預り合計 ¥1,000', '現計 ¥1,000'],
  change: ['お 釣 ¥500', '釣銭 500'],
  payment: ['WAON支払 ¥500', 'クレジット取扱合計 ¥500'],
  discount: ['値引 -50', '20%引 ¥50', 'まとめ買い -50'],
  quantity: ['2コX単148 ¥296', '(@100 × 2個)', '@198x 2', '2ロX単148'],
  reference: ['WAON残高 ¥5,000', '累計ポイント 1,200'],
  metadata: [
    '会計機 9',
    'レジ 171',
    'TEL 03-1234-5678',
    '伝票番号 12345',
    '台東区上野1-2-3',
    '18:20',
  ],
  note: ['合計点数 11点', '※印は軽減税率対象商品', 'JAN 4901234567894'],
  price: ['¥1,580', '198※'],
  text: [
    '電子体温計 ¥1,980',
    'レジ袋 5',
    'テーブルロール 128',
    '赤パプリカ 158',
    'にじます 300',
    '釣り糸 100',
    'ポイントメイク落とし 500',
    '北海道産 市田柿 498',
  ],
};

describe('classifyRow', () => {
  describe.each(Object.entries(EXAMPLES_BY_KIND))('kind %s', (kind, texts) => {
    it.each(texts)('includes %s', text => {
      expect(classifyRow(text).kind).toBe(kind);
    });
  });

  it.each([
    ['そば *537', 537],
    ['皿 ¥200外', 200],
    ['合計1580円', 1580],
    ['迎車料金 +400円', 400],
    ['¥2,241-', 2241],
    ['クーポン 300-', -300],
    ['値引 -¥50', -50],
  ])('reads the amount of %s', (text, amount) => {
    expect(classifyRow(text).price.amount).toBe(amount);
  });

  it.each([
    '天然水 500ml',
    '部門 001',
    '会員 ****1234',
    '合計 18P',
    '合計 ¥10,000,000',
  ])('finds no price in %s', text => {
    expect(classifyRow(text).price).toBeNull();
  });
});
