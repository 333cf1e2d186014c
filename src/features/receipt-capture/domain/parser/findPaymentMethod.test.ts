import {findPaymentMethod} from './findPaymentMethod';
import {classifyRow} from './rows/classifyRow';

const findMethod = (...texts) => findPaymentMethod(texts.map(classifyRow));

describe('findPaymentMethod', () => {
  it.each([
    ['お預り ¥1,000', 'cash'],
    ['クレジット ¥500', 'card'],
    ['VISA ¥500', 'card'],
    ['クレジットカード売上票', 'card'],
    ['交通系IC ¥500', 'eMoney'],
    ['iD支払 ¥500', 'eMoney'],
    ['PayPay ¥500', 'eMoney'],
    ['JCBギフトカード ¥1,000', null],
    ['合計 ¥500', null],
  ])('reads %s as %s', (text, expected) => {
    expect(findMethod(text)).toBe(expected);
  });

  it('ignores a brand in an advertisement', () => {
    expect(findMethod('PayPayが使えます', 'WAON POINT 会員募集中')).toBeNull();
  });

  it('ignores a method with an amount of zero', () => {
    expect(findMethod('クレジット ¥0', '現金 ¥500')).toBe('cash');
  });

  it('takes the larger part of a split payment', () => {
    expect(findMethod('WAON支払 ¥100', 'お預り ¥1,000', 'お釣り ¥200')).toBe(
      'cash',
    );
  });
});
