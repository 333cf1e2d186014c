import {findPurchaseDate} from './findPurchaseDate';

const findDate = (...rows) => findPurchaseDate(rows, '2027-01-31');

describe('findPurchaseDate', () => {
  it.each([
    '2027/01/25',
    '2027/ 1/25(月) 12:21',
    '2027年 1月25日',
    '2027-01-25',
    '2027.1.25',
    '令和9年1月25日',
    'R9.1.25',
    '9年1月25日',
    '27/01/25',
    '27-01-25 12:21',
    '01/25/2027',
    '01/25/27',
    'Jan 25, 2027',
    '20270125 12:21',
    '2027午 1A25B',
    '1月25日(月)',
  ])('reads %s', text => {
    expect(findDate(text)).toBe('2027-01-25');
  });

  it('reads the first year of an era', () => {
    expect(findDate('令和元年5月1日')).toBe('2019-05-01');
  });

  it('reads a Heisei year', () => {
    expect(findDate('平成31年4月30日')).toBe('2019-04-30');
  });

  it('puts a date without a year in the past', () => {
    expect(findDate('12月30日 10:00')).toBe('2026-12-30');
  });

  it.each([
    ['a day that does not exist', '2026/02/30'],
    ['a date over a year ahead', '2028/02/01'],
    ['an expiry', 'クーポン有効期限 2027/01/20'],
    ['a campaign period', '2027/1/1~2027/1/20'],
    ['a phone number', '0120-12-3456'],
    ['an address', '本町27-01-25'],
  ])('ignores %s', (_description, text) => {
    expect(findDate(text)).toBeNull();
  });

  it('ignores a date below an expiry label', () => {
    expect(findDate('有効期限', '2027/01/30', '2027/01/25')).toBe('2027-01-25');
  });

  it('prefers a date with a time', () => {
    expect(findDate('2027/01/10 新装開店', '2027/01/25 12:21')).toBe(
      '2027-01-25',
    );
  });

  it('prefers a date that its weekday does not contradict', () => {
    expect(findDate('2027/01/26(月) 12:21', 'お取扱日 2027/01/25')).toBe(
      '2027-01-25',
    );
  });
});
