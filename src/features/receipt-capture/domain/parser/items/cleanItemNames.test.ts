import {cleanItemNames} from './cleanItemNames';

describe('cleanItemNames', () => {
  it.each([
    '1100軽* 大根',
    '344大根',
    '外8 0012 大根',
    '◆大根',
    '内*大根',
    '大根 4901234567894',
  ])('cleans %s', label => {
    expect(cleanItemNames([label])).toEqual(['大根']);
  });

  it.each([
    '100%りんご',
    '3色だんご',
    '500ml 天然水',
    '軽井沢ビール',
    '内祝ギフト',
  ])('leaves %s unchanged', label => {
    expect(cleanItemNames([label])).toEqual([label]);
  });

  it('terminates on a long run of digits inside a name', () => {
    const label = `品${'1'.repeat(150)}番`;

    expect(cleanItemNames([label])).toEqual([label]);
  });

  it('removes a letter that starts most names', () => {
    expect(cleanItemNames(['Fピーマン', 'Fトウフ', 'ラップ'])).toEqual([
      'ピーマン',
      'トウフ',
      'ラップ',
    ]);
  });
});
