import {regroupFragments} from './regroupFragments';

describe('regroupFragments', () => {
  it.each([
    ['合', '計'],
    ['割引', '20%'],
    ['小計', '4点'],
    ['@198x', '2'],
    ['点数', '3'],
    ['¥198', '軽'],
  ])('joins %s and %s', (first, second) => {
    expect(regroupFragments([first, second])).toEqual([`${first} ${second}`]);
  });

  it('splits a row with two labelled amounts', () => {
    expect(regroupFragments(['合計 ¥1,580 (内税 ¥117)'])).toEqual([
      '合計 ¥1,580',
      '(内税 ¥117)',
    ]);
  });
});
