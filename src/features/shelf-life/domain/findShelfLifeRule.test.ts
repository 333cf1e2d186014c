import fc from 'fast-check';
import {BUILT_IN_SHELF_LIFE_RULES} from './builtInRules';
import {findShelfLifeRule} from './findShelfLifeRule';

function findRule(name) {
  return findShelfLifeRule(name, BUILT_IN_SHELF_LIFE_RULES);
}

function buildUserRule(keyword) {
  return {
    ...findRule('milk'),
    keyword,
    foodId: keyword,
    builtIn: false,
    isUserEdited: true,
  };
}

describe('spellings', () => {
  it.each([
    ['milk', 7],
    ['tofu', 5],
    ['egg', 14],
    ['minced meat', 2],
    ['carrot', 21],
  ])('gives %s %i days', (name, days) => {
    expect(findRule(name).days).toBe(days);
  });

  it.each(['たまご', 'タマゴ', 'ﾀﾏｺﾞ', '卵 10個入', 'ＥＧＧ'])(
    'reads %s as egg',
    name => {
      expect(findRule(name).foodId).toBe('egg');
    },
  );

  it.each([
    ['ﾖ-ｸﾞﾙﾄ', 'yogurt'],
    ['ｷﾔﾍﾞﾂ1/2', 'cabbage'],
    ['ﾌﾞﾀﾊﾞﾗｽﾗｲｽ', 'porkBelly'],
    ['若鶏 モモ', 'chickenThigh'],
  ])('reads the receipt spelling %s as %s', (name, foodId) => {
    expect(findRule(name).foodId).toBe(foodId);
  });

  it.each([
    ['Large Eggs', 'egg'],
    ['tomatoes', 'tomato'],
    ['strawberries', 'strawberry'],
    ['bay leaves', 'bayLeaf'],
  ])('reads the plural %s as %s', (name, foodId) => {
    expect(findRule(name).foodId).toBe(foodId);
  });

  it('does not read eggplant as egg', () => {
    expect(findRule('eggplant').foodId).toBe('eggplant');
  });

  it.each(['hammock', 'パンフレット', 'スプリング', '米寿', '山梨'])(
    'finds no keyword inside %s',
    name => {
      expect(findRule(name)).toBeNull();
    },
  );

  it.each(['', '  ', '***', '123'])('finds nothing in "%s"', name => {
    expect(findRule(name)).toBeNull();
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), name => {
        expect(() => findRule(name)).not.toThrow();
      }),
      {seed: 1},
    );
  });
});

describe('several keywords', () => {
  it('prefers the longest', () => {
    expect(findRule('ブロッコリー トマト').foodId).toBe('broccoli');
  });

  it('prefers the later one on a tie', () => {
    expect(findRule('レタス トマト').foodId).toBe('tomato');
  });

  it.each([
    ['いちごジャム', 'jam'],
    ['チョコレートケーキ', 'cake'],
    ['チョコレートのケーキ', 'cake'],
    ['chocolate cake', 'cake'],
    ['ごぼう茶', 'otherTea'],
    ['麻婆豆腐の素', 'seasoningMix'],
  ])('reads the compound %s as %s', (name, foodId) => {
    expect(findRule(name).foodId).toBe(foodId);
  });

  it.each([
    ['ヨーグルト ブルーベリー', 'yogurt'],
    ['ラーメン しょうゆ', 'ramen'],
    ['グミ ヨーグルト味', 'gummy'],
    ['カップヌードルカレー', 'cupNoodleBrand'],
    ['豚バラ ねぎ塩', 'porkBelly'],
    ['鶏もも バジルソース', 'chickenThigh'],
    ['おにぎり ツナマヨネーズ', 'riceBall'],
  ])('ignores the flavour in %s', (name, foodId) => {
    expect(findRule(name).foodId).toBe(foodId);
  });

  it('ignores the dish that a cut is meant for', () => {
    expect(findRule('豚肉 カレー用').foodId).toBe('pork');
  });

  it('ignores the maker when the product is known', () => {
    expect(findRule('カゴメ トマト').foodId).toBe('tomato');
  });

  it('falls back to the maker when the product is unknown', () => {
    expect(findRule('カルビー 新商品').foodId).toBe('otherSweets');
  });

  it.each([
    '牛乳石鹸',
    'フライパン',
    'パンツ',
    'シャンプー ピーチ',
    '猫缶 まぐろ',
    '冷凍保存袋',
    'バターナイフ',
    'tea towel',
  ])('marks %s as non-food', name => {
    expect(findRule(name).isFood).toBe(false);
  });

  it.each(['餅つき機', 'ゆで卵器', 'ヨーグルトメーカー', 'salad spinner'])(
    'marks the equipment %s as non-food',
    name => {
      expect(findRule(name).isFood).toBe(false);
    },
  );

  it.each(['有機トマト', '無農薬レモン', 'プリンスメロン', 'ビール 1ケース'])(
    'ignores the non-food keyword inside %s',
    name => {
      expect(findRule(name).isFood).toBe(true);
    },
  );
});

describe('storage', () => {
  it.each(['冷凍 鶏もも肉', '鶏もも肉(冷凍)', 'frozen chicken thighs'])(
    'puts %s in the freezer',
    name => {
      expect(findRule(name)).toMatchObject({
        foodId: 'chickenThigh',
        location: 'freezer',
        days: 90,
      });
    },
  );

  it('puts an unknown frozen product in the freezer', () => {
    expect(findRule('冷凍 新商品').location).toBe('freezer');
  });

  it('keeps thawed food in the fridge', () => {
    expect(findRule('解凍えび')).toMatchObject({location: 'fridge', days: 2});
  });

  it.each([
    ['さば味噌煮缶', 730],
    ['ドライマンゴー', 180],
  ])('gives the preserved food %s %i days', (name, days) => {
    expect(findRule(name)).toMatchObject({location: 'pantry', days});
  });

  it('reads canned beer as beer', () => {
    expect(findRule('缶ビール').foodId).toBe('beer');
  });

  it.each([
    ['豚頬', 3],
    ['牛ザブトン', 3],
    ['ワニ肉', 2],
    ['マンボウ切身 甘塩', 2],
  ])('gives the unlisted cut %s %i days', (name, days) => {
    expect(findRule(name)).toMatchObject({location: 'fridge', days});
  });
});

describe('user rules', () => {
  it.each(['牛乳', '冷凍 鶏もも肉', 'ストロー クッキー'])(
    'returns the rule for the whole name %s as stored',
    name => {
      const userRule = buildUserRule(name);

      expect(
        findShelfLifeRule(name, [...BUILT_IN_SHELF_LIFE_RULES, userRule]),
      ).toBe(userRule);
    },
  );

  it('finds a user keyword inside a longer name', () => {
    const userRule = buildUserRule('ちこりん');

    expect(findShelfLifeRule('国産チコリン 2個', [userRule])).toBe(userRule);
  });
});
