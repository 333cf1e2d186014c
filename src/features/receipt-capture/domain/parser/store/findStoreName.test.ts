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

  it.each(['野菜 果物', '国産和牛・自家製コロッケ', 'スーパーマーケット'])(
    'is not the description %s',
    text => {
      expect(findStoreName('まるよし', text)).toBe('まるよし');
    },
  );

  it('can resemble a description when it is the only name', () => {
    expect(findStoreName('新鮮館まるよし', '本町店')).toBe('新鮮館まるよし');
  });

  it.each(['年中無休', '年末年始の営業のご案内'])(
    'is not the notice %s',
    text => {
      expect(findStoreName('まるよし', text)).toBe('まるよし');
    },
  );

  it.each(['イトーヨーカドー本町店内', 'ルミネ立川 8F'])(
    'is the tenant in %s',
    text => {
      expect(findStoreName('まるよし', text)).toBe('まるよし');
    },
  );

  it('is not a romanized address', () => {
    expect(findStoreName('Cafe Lumiere', 'Tokyo Shibuya 1-2-3')).toBe(
      'Cafe Lumiere',
    );
  });

  it('is the issuer above the address at the bottom', () => {
    expect(
      findStoreName(
        '領収書',
        '合計 ¥5,500',
        '花よし 本町店',
        '台東区上野1-2-3',
      ),
    ).toBe('花よし');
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
