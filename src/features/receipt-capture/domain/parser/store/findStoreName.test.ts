import {parseReceipt} from '../../parseReceipt';

const parseRows = (...rows) =>
  parseReceipt({text: rows.join('\n'), lines: []}, '2027-01-31');

const findStoreName = (...rows) => parseRows(...rows).storeName;

describe('the store name', () => {
  it('is a known chain without its branch', () => {
    expect(findStoreName('毎日安い!', 'マルエツ本町店')).toBe('マルエツ');
  });

  it('is the chain rather than its parent brand', () => {
    expect(findStoreName('AEON', 'マックスバリュ本町店')).toBe(
      'マックスバリュ',
    );
  });

  it('survives misread voicing marks', () => {
    expect(findStoreName('セプンーイレフン')).toBe('セブン-イレブン');
  });

  it('is not a chain that occurs inside another word', () => {
    expect(findStoreName('ドライフラワー花音', '03-1234-5678')).toBe(
      'ドライフラワー花音',
    );
  });

  it('is not a chain that an item names', () => {
    expect(findStoreName('吉野家 冷凍牛丼 ¥398', '合計 ¥398')).toBeNull();
  });

  it('is the name nearest to the address', () => {
    expect(findStoreName('炭火焼と地酒', 'たぬき', '台東区上野1-2-3')).toBe(
      'たぬき',
    );
  });

  it('excludes the branch and the phone number', () => {
    expect(findStoreName('さくら屋 本町店 TEL03-1234-5678')).toBe('さくら屋');
  });

  it('comes from the footer when the heading has only a branch', () => {
    expect(
      findStoreName('本町店', '合計 ¥500', 'ヤオコーのアプリでお得に'),
    ).toBe('ヤオコー');
  });

  it('is a chain whose logo was partly misread', () => {
    expect(findStoreName('STARBVCKS', '本町店')).toBe('STARBUCKS');
  });

  it('is not a tagline', () => {
    expect(findStoreName('手打ちそばの店', 'やぶ久')).toBe('やぶ久');
  });

  it('is not the romanized form below the name', () => {
    expect(findStoreName('さくら屋', 'sakuraya')).toBe('さくら屋');
  });

  it('joins a logo that spans two rows', () => {
    expect(findStoreName('HAPPY', 'マート')).toBe('HAPPY マート');
  });

  it('is the name that the footer prints before the branch', () => {
    expect(findStoreName('本町店', '合計 ¥500', 'さくら屋 本町店')).toBe(
      'さくら屋',
    );
  });

  it('is the issuing company when the heading has no name', () => {
    expect(findStoreName('領収書', '合計 ¥5,500', '有限会社 花よし')).toBe(
      '花よし',
    );
  });
});
