import {normalizeLines} from './normalizeLines';

const normalizeLine = text => normalizeLines({text, lines: []})[0].text;

describe('normalizeLines', () => {
  it.each([
    ['full-width and half-width forms', 'ﾚｼﾞ袋　￥１，０００', 'レジ袋 ¥1,000'],
    ['a separate voicing mark', 'ト゛ーナツ', 'ドーナツ'],
    ['a backslash for the yen sign', '合計 \\580', '合計 ¥580'],
    ['F for the yen sign', 'お釣り F420', 'お釣り ¥420'],
    ['a space after the comma', '¥1, 580', '¥1,580'],
    ['a period for the comma', '¥1.580', '¥1,580'],
    ['O for zero', '¥1O5', '¥105'],
    ['l for one', '¥l,580', '¥1,580'],
    ['double-width digits', '¥1, 5 8 0', '¥1580'],
    ['a triangle for the minus sign', '値引 ▲50', '値引 -50'],
    ['a space after every character', '低 脂 肪 牛 乳 ¥198', '低脂肪牛乳 ¥198'],
  ])('repairs %s', (_description, text, expected) => {
    expect(normalizeLine(text)).toBe(expected);
  });

  it.each(['コーラ 1.500L', 'CO2ボンベ', 'コーヒー250', 'おいしい豆腐 絹ごし'])(
    'leaves %s unchanged',
    text => {
      expect(normalizeLine(text)).toBe(text);
    },
  );
});
